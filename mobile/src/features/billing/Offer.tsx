import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Column, Notice } from '@/components';
import { useIsOnline } from '@/hooks/useIsOnline';
import { useServices } from '@/services';

import { PlanPicker } from './PlanPicker';
import { StoreLinks } from './StoreLinks';
import type { StoreAction } from './useStoreAction';

/** The plans, or the reason why there are none, above the links that the stores require. */
export function Offer({ storeAction }: { storeAction: StoreAction }): ReactElement {
  const { t } = useTranslation();
  const { billing } = useServices();
  const isOnline = useIsOnline();

  return (
    <Column gap="sm">
      {!billing && <Notice message={t('billing.unavailable')} testID="purchases-unavailable" />}
      {billing && !isOnline && (
        <Notice icon="wifi-off" message={t('billing.offline')} testID="paywall-offline" />
      )}
      {billing && isOnline && <PlanPicker billing={billing} storeAction={storeAction} />}
      <StoreLinks storeAction={storeAction} />
    </Column>
  );
}
