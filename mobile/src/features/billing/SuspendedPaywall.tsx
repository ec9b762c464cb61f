import { openURL } from 'expo-linking';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, Column, Notice } from '@/components';

import { Benefits } from './Benefits';
import { PaywallLayout } from './PaywallLayout';
import { StoreLinks } from './StoreLinks';
import { useManagementUrl } from './useManagementUrl';
import type { StoreAction } from './useStoreAction';

interface SuspendedPaywallProps {
  state: 'onHold' | 'paused';
  /** Set when the day's quota is spent. */
  exhaustedMessage?: string;
  storeAction: StoreAction;
}

/** Offers no plans, because a purchase could start a second subscription. */
export function SuspendedPaywall({
  state,
  exhaustedMessage,
  storeAction,
}: SuspendedPaywallProps): ReactElement {
  const { t } = useTranslation();
  const managementUrl = useManagementUrl();

  const footer = (
    <Column gap="sm">
      {storeAction.result && <Notice {...storeAction.result} testID="purchase-result" />}
      {managementUrl ? (
        <Button
          icon="external-link"
          label={t('billing.manage')}
          onPress={() => void openURL(managementUrl)}
          testID="manage-subscription"
        />
      ) : (
        <Notice message={t('billing.managedElsewhere')} testID="managed-elsewhere" />
      )}
      <StoreLinks storeAction={storeAction} />
    </Column>
  );

  return (
    <PaywallLayout
      title={t(state === 'paused' ? 'billing.pausedTitle' : 'billing.onHoldTitle')}
      message={t(state === 'paused' ? 'billing.pausedMessage' : 'billing.paymentProblem')}
      footer={footer}
      testID="paywall-suspended"
    >
      {exhaustedMessage && <Notice message={exhaustedMessage} />}
      <Benefits />
    </PaywallLayout>
  );
}
