import { useQueryClient, type UseQueryResult } from '@tanstack/react-query';
import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';

import {
  getGetEntitlementQueryKey,
  getGetUsageQueryKey,
  useGetUsage,
  type Usage,
} from '@/api/generated';
import { useServices } from '@/services';

const USAGE_STALE_TIME_MS = 60_000;
const ONE_HOUR_MS = 3_600_000;

export function countRemainingCalls({ dailyLimit, aiCalls }: Usage): number {
  return Math.max(0, dailyLimit - aiCalls);
}

/** Also fetches again when the allowance renews. */
export function useUsage(): UseQueryResult<Usage> {
  return useGetUsage<Usage>({
    query: {
      staleTime: USAGE_STALE_TIME_MS,
      // The user may return from the store with a resumed subscription.
      refetchOnWindowFocus: 'always',
      refetchInterval: ({ state: { data, dataUpdatedAt } }) =>
        data && Math.max(USAGE_STALE_TIME_MS, Date.parse(data.resetsAt) - dataUpdatedAt),
    },
  });
}

export function useRefreshSubscription(): () => Promise<unknown> {
  const queryClient = useQueryClient();
  return useCallback(
    () =>
      Promise.all(
        [getGetUsageQueryKey(), getGetEntitlementQueryKey()].map(async (queryKey) => {
          // Invalidation alone would share a first request that was sent before the purchase.
          await queryClient.cancelQueries({ queryKey });
          await queryClient.invalidateQueries({ queryKey });
        }),
      ),
    [queryClient],
  );
}

/** Returns the function that says when the allowance renews. */
export function useDescribeRenewal(): (usage: Usage) => string {
  const { t } = useTranslation();
  const { clock } = useServices();

  return ({ resetsAt }) => {
    const hourCount = Math.round((Date.parse(resetsAt) - clock.getNow().getTime()) / ONE_HOUR_MS);
    return hourCount < 1 ? t('billing.renewsSoon') : t('billing.renewsIn', { count: hourCount });
  };
}
