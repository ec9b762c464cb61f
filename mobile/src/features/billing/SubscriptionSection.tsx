import { openURL } from 'expo-linking';
import { useRouter } from 'expo-router';
import type { TFunction } from 'i18next';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';

import { useGetEntitlement, type Entitlement } from '@/api/generated';
import { ListGroup, ListRow, Notice, Section } from '@/components';
import { useFormatter, type Formatter } from '@/i18n';
import { toLocalDate } from '@/lib/localDate';
import { useServices } from '@/services';

import { PaymentProblemNotice } from './PaymentProblemNotice';
import { restorePurchases } from './purchases';
import { UsageMeter } from './UsageMeter';
import { useManagementUrl } from './useManagementUrl';
import { useStoreAction } from './useStoreAction';

const MANAGEABLE_STATES: Entitlement['state'][] = ['active', 'gracePeriod', 'onHold', 'paused'];

function describeSubscription(
  entitlement: Entitlement,
  t: TFunction,
  { formatDate }: Formatter,
): string | undefined {
  const { state, expiresAt, willRenew } = entitlement;
  if (state === 'paused') return t('billing.paused');
  if (state !== 'active' || !expiresAt) return undefined;
  const date = formatDate(toLocalDate(new Date(expiresAt)), 'dayMonthYear');
  return t(willRenew ? 'billing.renewsOn' : 'billing.endsOn', { date });
}

export function SubscriptionSection(): ReactElement {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const { billing } = useServices();
  const router = useRouter();
  const storeAction = useStoreAction();
  const entitlement = useGetEntitlement().data;
  const hasSubscription = entitlement && MANAGEABLE_STATES.includes(entitlement.state);
  const planId = entitlement?.productId;
  const managementUrl = useManagementUrl();

  return (
    <Section label={t('billing.sectionTitle')}>
      <PaymentProblemNotice />
      <ListGroup>
        <UsageMeter />
        {hasSubscription ? (
          <ListRow
            icon="sparkle"
            label={t('billing.productName')}
            description={describeSubscription(entitlement, t, formatter)}
            value={t(
              planId?.endsWith('yearly') ? 'billing.plans.year.name' : 'billing.plans.month.name',
            )}
            testID="subscription-status"
          />
        ) : (
          <ListRow
            icon="sparkle"
            label={t('billing.upgrade')}
            onPress={() => router.push('/paywall')}
            testID="open-paywall"
          />
        )}
        {hasSubscription && managementUrl && (
          <ListRow
            icon="external-link"
            label={t('billing.manage')}
            onPress={() => void openURL(managementUrl)}
          />
        )}
        {billing && (
          <ListRow
            icon="rotate-ccw"
            label={t('billing.restorePurchases')}
            accessory={
              storeAction.isRunning ? (
                <ActivityIndicator aria-label={t('common.loading')} />
              ) : undefined
            }
            onPress={
              storeAction.isRunning
                ? undefined
                : () => storeAction.run(() => restorePurchases(billing))
            }
            testID="restore"
          />
        )}
      </ListGroup>
      {storeAction.result && <Notice {...storeAction.result} testID="purchase-result" />}
    </Section>
  );
}
