import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText, BrandMark, Column } from '@/components';

export function GuideGreeting({ markColor }: { markColor?: string }): ReactElement {
  const { t } = useTranslation();
  return (
    <Column align="center" gap="sm">
      <BrandMark size={56} color={markColor} />
      <AppText role="heading" variant="title" size={20} align="center">
        {t('chat.welcomeTitle')}
      </AppText>
      <AppText variant="small" align="center">
        {t('chat.welcomeMessage')}
      </AppText>
    </Column>
  );
}
