import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, HeroCard } from '@/components';
import { spacing } from '@/theme';

import { GuideGreeting } from '../GuideGreeting';

export function GuideWelcome({ onStart }: { onStart(): void }): ReactElement {
  const { t } = useTranslation();
  return (
    <HeroCard style={{ gap: spacing.lg }} testID="guide-welcome">
      <GuideGreeting />
      <Button label={t('chat.start')} onPress={onStart} testID="start-conversation" />
    </HeroCard>
  );
}
