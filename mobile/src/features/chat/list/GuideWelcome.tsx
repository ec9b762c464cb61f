import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText, BrandMark, Button, Column, HeroCard } from '@/components';

export function GuideWelcome({ onStart }: { onStart(): void }): ReactElement {
  const { t } = useTranslation();
  return (
    <HeroCard testID="guide-welcome">
      <Column align="center" gap="sm">
        <BrandMark size={56} />
        <AppText role="heading" variant="heading" size={20} align="center">
          {t('chat.welcomeTitle')}
        </AppText>
        <AppText variant="small" align="center">
          {t('chat.welcomeMessage')}
        </AppText>
      </Column>
      <Button label={t('chat.start')} onPress={onStart} testID="start-conversation" />
    </HeroCard>
  );
}
