import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useGetEntitlement } from '@/api/generated';
import { Notice } from '@/components';

/** Appears while the store retries a failed renewal. */
export function PaymentProblemNotice(): ReactElement | null {
  const { t } = useTranslation();
  const state = useGetEntitlement().data?.state;
  if (state !== 'gracePeriod' && state !== 'onHold') return null;

  return <Notice isError message={t('billing.paymentProblem')} testID="payment-problem" />;
}
