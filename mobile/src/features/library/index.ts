export { LibraryScreen } from './LibraryScreen';
export { StreakScreen } from './StreakScreen';
