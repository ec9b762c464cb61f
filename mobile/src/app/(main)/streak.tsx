export { StreakScreen as default } from '@/features/library';
