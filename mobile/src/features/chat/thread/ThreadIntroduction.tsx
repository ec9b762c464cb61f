import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';

import { EmptyState } from '@/components';
import { useProfile } from '@/features/profile';
import { VerseCard } from '@/features/verse';
import type { VerseKey } from '@/quran';
import { SCREEN_MARGIN, spacing } from '@/theme';

import { selectStarterQuestions } from '../starterQuestions';
import { SuggestedQuestions } from '../SuggestedQuestions';

interface ThreadIntroductionProps {
  verseKey?: VerseKey;
  onAsk(text: string): Promise<unknown>;
}

export function ThreadIntroduction({ verseKey, onAsk }: ThreadIntroductionProps): ReactElement {
  const { t } = useTranslation();
  const { topics, uiLanguage } = useProfile();
  const questions = verseKey
    ? [t('chat.verseQuestion')]
    : selectStarterQuestions(topics, uiLanguage, 0);

  return (
    <ScrollView
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
      testID="thread-introduction"
    >
      {verseKey ? (
        <VerseCard verseKey={verseKey} />
      ) : (
        <EmptyState
          icon="message-circle"
          title={t('chat.welcomeTitle')}
          message={t('chat.welcomeMessage')}
        />
      )}
      <SuggestedQuestions questions={questions} onAsk={onAsk} />
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, gap: spacing.lg, padding: SCREEN_MARGIN },
});
