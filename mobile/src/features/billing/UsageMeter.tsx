import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { describeError } from '@/api/errors';
import {
  AppText,
  Column,
  Icon,
  IconButton,
  ProgressBar,
  Row,
  SkeletonLines,
  Tag,
} from '@/components';
import { spacing } from '@/theme';

import { countRemainingCalls, useDescribeRenewal, useUsage } from './usage';

function UsageDetails(): ReactElement {
  const { t } = useTranslation();
  const { data: usage, error, refetch } = useUsage();
  const describeRenewal = useDescribeRenewal();

  if (!usage && !error) return <SkeletonLines />;
  if (!usage) {
    return (
      <Row gap="md">
        <Icon name="cloud-off" size={18} color="secondaryText" />
        <Column fill>
          <AppText variant="small" color="secondaryText">
            {describeError(error, t)}
          </AppText>
        </Column>
        <IconButton
          icon="refresh-cw"
          label={t('common.retry')}
          onPress={() => void refetch()}
          testID="retry-usage"
        />
      </Row>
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
