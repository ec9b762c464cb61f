import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '@/components';

import { countRemainingCalls, useUsage } from './usage';

export function QuotaHint(): ReactElement | null {
  const { t } = useTranslation();
  const usage = useUsage().data;
  if (!usage) return null;

  return (
    <AppText
      variant="caption"
      color="secondaryText"
      align="center"
      maxFontSizeMultiplier={1.3}
      testID="quota-hint"
    >
      {t('billing.remaining', { remaining: countRemainingCalls(usage), limit: usage.dailyLimit })}
    </AppText>
  );
}
