import { useEffect, useEffectEvent, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useGetEntitlement } from '@/api/generated';
import { Button } from '@/components';
import { useGoBack } from '@/hooks/useGoBack';
import { playSuccessHaptic } from '@/theme';

import { Benefits } from './Benefits';
import { useInterruptedCalls } from './BillingProvider';
import { Offer } from './Offer';
import { PaywallLayout } from './PaywallLayout';
import { SubscriptionSection } from './SubscriptionSection';
import { SuspendedPaywall } from './SuspendedPaywall';
import { countRemainingCalls, useDescribeRenewal, useUsage } from './usage';
import { useStoreAction } from './useStoreAction';

const SUCCESS_DISPLAY_MS = 2500;

export function PaywallScreen(): ReactElement {
  const { t } = useTranslation();
  const usage = useUsage().data;
  const subscriptionState = useGetEntitlement().data?.state;
  const storeAction = useStoreAction();
  const describeRenewal = useDescribeRenewal();
  const interruptedCalls = useInterruptedCalls();
  const goBack = useGoBack();
  const closePaywall = useEffectEvent(goBack);
  const [wasInterrupted] = useState(interruptedCalls.isWaiting);

  const isExhausted = usage !== undefined && countRemainingCalls(usage) === 0;
  const isUnlocked =
    Boolean(usage?.isSubscriber) && !isExhausted && (wasInterrupted || storeAction.hasRun);

  useEffect(() => () => interruptedCalls.settleCalls(false), [interruptedCalls]);
  useEffect(() => {
    if (!isUnlocked) return;
    playSuccessHaptic();
    interruptedCalls.settleCalls(true);
    if (!wasInterrupted) return;
    const timer = setTimeout(closePaywall, SUCCESS_DISPLAY_MS);
    return () => clearTimeout(timer);
  }, [isUnlocked, wasInterrupted, interruptedCalls]);

  const exhaustedMessage = isExhausted
    ? `${t('billing.exhausted', { limit: usage.dailyLimit })} ${describeRenewal(usage)}`
    : undefined;
  const closeButton = (
    <Button label={t('common.continue')} onPress={goBack} testID="leave-paywall" />
  );

  if (subscriptionState === 'onHold' || subscriptionState === 'paused') {
    return (
      <SuspendedPaywall
        state={subscriptionState}
        exhaustedMessage={exhaustedMessage}
        storeAction={storeAction}
      />
    );
  }
  if (!usage?.isSubscriber) {
    return (
      <PaywallLayout
        title={t(isExhausted ? 'billing.exhaustedTitle' : 'billing.productName')}
        message={exhaustedMessage ?? t('billing.offerMessage')}
        testID="paywall-offer"
      >
        <Benefits />
        <Offer storeAction={storeAction} />
      </PaywallLayout>
    );
  }
  if (exhaustedMessage) {
    return (
      <PaywallLayout
        title={t('billing.limitTitle')}
        message={exhaustedMessage}
        footer={closeButton}
        testID="paywall-limit"
      >
        <Benefits onlyFree />
      </PaywallLayout>
    );
  }
  return (
    <PaywallLayout
      title={t(isUnlocked ? 'billing.successTitle' : 'billing.subscribedTitle')}
      message={t('billing.thanks')}
      footer={closeButton}
      testID={isUnlocked ? 'paywall-success' : 'paywall-subscribed'}
    >
      {isUnlocked ? <Benefits /> : <SubscriptionSection />}
    </PaywallLayout>
  );
}
