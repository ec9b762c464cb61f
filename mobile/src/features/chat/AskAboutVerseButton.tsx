import { randomUUID } from 'expo-crypto';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components';
import { useIsOnline } from '@/hooks/useIsOnline';
import type { VerseKey } from '@/quran';

import { useOpenConversation } from './useOpenConversation';

export function AskAboutVerseButton({ verseKey }: { verseKey: VerseKey }): ReactElement {
  const { t } = useTranslation();
  const openConversation = useOpenConversation();

  return (
    <Button
      variant="secondary"
      icon="message-circle"
      label={t('chat.askAboutVerse')}
      isDisabled={!useIsOnline()}
      onPress={() => openConversation(randomUUID(), verseKey)}
      testID="ask-about-verse"
    />
  );
}
