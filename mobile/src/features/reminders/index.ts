export { ReminderScheduler } from './ReminderScheduler';
export { ReminderSection } from './ReminderSection';
export { useRequestReminderPermission } from './useRequestReminderPermission';
