import { useQuery, useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';

import { useServices } from '@/services';

import { recordTransactions } from './purchases';
import { useRefreshSubscription } from './usage';

export const UNFINISHED_TRANSACTIONS_KEY = ['unfinished-transactions'];
const RETRY_INTERVAL_MS = 30_000;

/** Records paid transactions at launch, on resume, on reconnection and when the store reports one. */
export function useUnfinishedTransactions(): void {
  const { billing } = useServices();
  const queryClient = useQueryClient();
  const refreshSubscription = useRefreshSubscription();

  useEffect(
    () =>
      billing?.subscribe(
        () => void queryClient.invalidateQueries({ queryKey: UNFINISHED_TRANSACTIONS_KEY }),
      ),
    [billing, queryClient],
  );

  useQuery({
    queryKey: UNFINISHED_TRANSACTIONS_KEY,
    queryFn: async () => {
      const isSubscriber =
        billing !== null &&
        (await recordTransactions(billing, await billing.listUnfinishedTransactions()));
      if (isSubscriber) await refreshSubscription();
      return isSubscriber;
    },
    refetchInterval: ({ state }) => state.status === 'error' && RETRY_INTERVAL_MS,
  });
}
