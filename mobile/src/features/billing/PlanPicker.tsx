import { useQuery } from '@tanstack/react-query';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useGetEntitlement } from '@/api/generated';
import { AppText, Button, Column, Notice, Skeleton } from '@/components';
import type { Billing, Plan } from '@/services/billing';
import { radius } from '@/theme';

import { PLAN_CARD_HEIGHT, PlanCard } from './PlanCard';
import { computeYearlySaving } from './plans';
import { purchasePlan } from './purchases';
import type { StoreAction } from './useStoreAction';

export function PlanPicker({
  billing,
  storeAction,
}: {
  billing: Billing;
  storeAction: StoreAction;
}): ReactElement {
  const { t } = useTranslation();
  const [selectedPeriod, setSelectedPeriod] = useState<Plan['period']>('year');
  const {
    data = [],
    isPending,
    refetch,
  } = useQuery({ queryKey: ['plans'], queryFn: () => billing.getPlans() });
  // Until the entitlement request settles, the user may have a suspended subscription.
  const isEntitlementFetched = useGetEntitlement().isFetched;
  const plans = [...data].sort((first, second) => second.price - first.price);
  const selectedPlan = plans.find(({ period }) => period === selectedPeriod) ?? plans[0];
  const result = storeAction.result && <Notice {...storeAction.result} testID="purchase-result" />;

  if (isPending || !isEntitlementFetched) {
    return (
      <Column accessible role="progressbar" aria-label={t('common.loading')} testID="plans-loading">
        <Skeleton height={PLAN_CARD_HEIGHT} borderRadius={radius.card} />
        <Skeleton height={PLAN_CARD_HEIGHT} borderRadius={radius.card} />
        <Skeleton height={54} borderRadius={radius.round} />
        <Skeleton />
        <Skeleton />
      </Column>
    );
  }
  if (!selectedPlan) {
    return (
      <Column>
        <Notice
          message={t('billing.noPlans')}
          action={{ label: t('common.retry'), onPress: () => void refetch() }}
          testID="no-plans"
        />
        {result}
      </Column>
    );
  }
  return (
    <Column>
      <Column role="radiogroup" aria-label={t('billing.productName')}>
        {plans.map((plan) => (
          <PlanCard
            key={plan.id}
            plan={plan}
            savingPercent={plan.period === 'year' ? computeYearlySaving(plans) : null}
            isSelected={plan === selectedPlan}
            onSelect={() => setSelectedPeriod(plan.period)}
          />
        ))}
      </Column>
      {result}
      <Button
        label={t('billing.subscribe')}
        isLoading={storeAction.isRunning}
        isDisabled={storeAction.isAwaitingStore}
        onPress={() => storeAction.run(() => purchasePlan(billing, selectedPlan.id))}
        testID="subscribe"
      />
      <AppText variant="caption" color="secondaryText" align="center">
        {t(`billing.plans.${selectedPlan.period}.terms`, { price: selectedPlan.localizedPrice })}
      </AppText>
    </Column>
  );
}
