import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText, Column, Icon, Row } from '@/components';

import { FREE_DAILY_LIMIT, SUBSCRIBER_DAILY_LIMIT } from './plans';

export function Benefits({ onlyFree = false }: { onlyFree?: boolean }): ReactElement {
  const { t } = useTranslation();
  const paidBenefits = [
    t('billing.benefits.limit', {
      subscriberLimit: SUBSCRIBER_DAILY_LIMIT,
      freeLimit: FREE_DAILY_LIMIT,
    }),
    t('billing.benefits.uses'),
  ];

  return (
    <Column>
      {[...(onlyFree ? [] : paidBenefits), t('billing.benefits.free')].map((benefit) => (
        <Row key={benefit} gap="md">
          <Icon name="check-circle" color="gold" />
          <AppText size={15}>{benefit}</AppText>
        </Row>
      ))}
    </Column>
  );
}
