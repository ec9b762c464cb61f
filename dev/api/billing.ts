import type { Entitlement, Usage } from '@/api/generated';

import { respondWithJson, type StandInRoutes } from './responses';

const NO_ENTITLEMENT: Entitlement = {
  isSubscriber: false,
  productId: null,
  store: null,
  expiresAt: null,
  willRenew: false,
  state: 'none',
};

function buildCannedUsage(): Usage {
  const resetsAt = new Date(Date.now() + 5 * 3_600_000).toISOString();
  return { date: resetsAt.slice(0, 10), aiCalls: 3, dailyLimit: 10, isSubscriber: false, resetsAt };
}

export const billingRoutes: StandInRoutes = {
  'GET /usage': () => respondWithJson(buildCannedUsage()),
  'GET /purchase/entitlement': () => respondWithJson(NO_ENTITLEMENT),
};
