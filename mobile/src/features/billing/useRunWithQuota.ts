import { useQueryClient } from '@tanstack/react-query';
import { router } from 'expo-router';
import { useCallback } from 'react';

import { hasErrorCode } from '@/api/errors';
import { getGetUsageQueryKey, getGetUsageQueryOptions } from '@/api/generated';

import { useInterruptedCalls } from './BillingProvider';

/**
 * Returns a function that runs an AI call. Over quota it opens the paywall, then repeats the call
 * after a purchase, or rejects with the quota error when the paywall is closed.
 */
export function useRunWithQuota(): <Result>(call: () => Promise<Result>) => Promise<Result> {
  const queryClient = useQueryClient();
  const interruptedCalls = useInterruptedCalls();

  return useCallback(
    async (call) => {
      try {
        return await call();
      } catch (error) {
        if (!hasErrorCode(error, 'quota_exceeded')) throw error;
        // The paywall chooses between the sales page and the limit notice by the current usage.
        await queryClient.prefetchQuery({ ...getGetUsageQueryOptions(), staleTime: 0 });
        if (!interruptedCalls.isWaiting) router.navigate('/paywall');
        if (!(await interruptedCalls.waitForPaywall())) throw error;
        return await call();
      } finally {
        void queryClient.invalidateQueries({ queryKey: getGetUsageQueryKey() });
      }
    },
    [queryClient, interruptedCalls],
  );
}
