import type { Plan } from '@/services/billing';

export const FREE_DAILY_LIMIT = 10;
export const SUBSCRIBER_DAILY_LIMIT = 200;

/** Returns the saving against twelve monthly payments in whole percent, rounded down, or null. */
export function computeYearlySaving(plans: Plan[]): number | null {
  const monthly = plans.find(({ period }) => period === 'month');
  const yearly = plans.find(({ period }) => period === 'year');
  if (!monthly || !yearly) return null;
  const percent = Math.floor(100 * (1 - yearly.price / (12 * monthly.price)));
  return percent > 0 ? percent : null;
}
