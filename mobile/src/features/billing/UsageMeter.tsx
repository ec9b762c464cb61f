import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { describeError } from '@/api/errors';
import { AppText, Column, ProgressBar, Row, SkeletonLines, Tag } from '@/components';
import { spacing } from '@/theme';

import { countRemainingCalls, useDescribeRenewal, useUsage } from './usage';

function UsageDetails(): ReactElement {
  const { t } = useTranslation();
  const { data: usage, error } = useUsage();
  const describeRenewal = useDescribeRenewal();

  if (!usage && !error) return <SkeletonLines />;
  if (!usage) {
    return (
      <AppText variant="small" color="secondaryText">
        {describeError(error, t)}
      </AppText>
    );
  }
  const remaining = countRemainingCalls(usage);
  const label = t('billing.remaining', { remaining, limit: usage.dailyLimit });
  return (
    <>
      <Row justify="space-between" align="flex-start">
        <Column fill>
          <AppText variant="bodyStrong">{label}</AppText>
        </Column>
        <Tag
          label={t(usage.isSubscriber ? 'billing.plusPlan' : 'billing.freePlan')}
          background={usage.isSubscriber ? 'highlight' : 'band'}
        />
      </Row>
      <ProgressBar progress={remaining / usage.dailyLimit} label={label} />
      <AppText variant="caption" color="secondaryText">
        {describeRenewal(usage)}
      </AppText>
    </>
  );
}

export function UsageMeter(): ReactElement {
  return (
    <Column gap="sm" style={{ padding: spacing.lg }} testID="usage-meter">
      <UsageDetails />
    </Column>
  );
}
