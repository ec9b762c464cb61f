export { ReminderScheduler } from './ReminderScheduler';
export { ReminderControls } from './ReminderControls';
