import { useMutation, useQueryClient } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { ApiError, describeError } from '@/api/errors';

import type { PurchaseOutcome } from './purchases';
import { useRefreshSubscription } from './usage';
import { UNFINISHED_TRANSACTIONS_KEY } from './useUnfinishedTransactions';

export interface StoreAction {
  run(action: () => Promise<PurchaseOutcome>): void;
  hasRun: boolean;
  isRunning: boolean;
  isAwaitingStore: boolean;
  /** What to tell the user about the last action. */
  result: { message: string; isError: boolean } | null;
}

/** Runs one purchase or restore at a time, and words its outcome. */
export function useStoreAction(): StoreAction {
  const { t } = useTranslation();
  const queryClient = useQueryClient();
  const refreshSubscription = useRefreshSubscription();
  const {
    mutate,
    data: outcome,
    error,
    isIdle,
    isPending,
  } = useMutation({
    mutationFn: (action: () => Promise<PurchaseOutcome>) => action(),
    onSettled: () => {
      void queryClient.invalidateQueries({ queryKey: UNFINISHED_TRANSACTIONS_KEY });
      return refreshSubscription();
    },
  });

  function describeResult(): StoreAction['result'] {
    if (error) {
      return {
        message: error instanceof ApiError ? describeError(error, t) : t('billing.storeRefused'),
        isError: true,
      };
    }
    return outcome ? { message: t(`billing.outcomes.${outcome}`), isError: false } : null;
  }

  return {
    run: mutate,
    hasRun: !isIdle,
    isRunning: isPending,
    isAwaitingStore: outcome === 'pending' || outcome === 'unconfirmed',
    result: describeResult(),
  };
}
