export { PastDaysScreen as default } from '@/features/today';
