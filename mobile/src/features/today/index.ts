export { dailyEntryCollection } from './entries';
export { PastDayScreen } from './PastDayScreen';
export { PastDaysScreen } from './PastDaysScreen';
export { TodayScreen } from './TodayScreen';
