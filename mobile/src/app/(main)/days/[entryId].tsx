export { PastDayScreen as default } from '@/features/today';
