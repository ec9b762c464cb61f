export {
  activeDateCollection,
  useActiveDates,
  useDayActivity,
  useRecordActivity,
} from './activeDates';
export { loadEngagementSignals, useRecordSignal } from './signals';
export { computeStreak, type Streak } from './streak';
