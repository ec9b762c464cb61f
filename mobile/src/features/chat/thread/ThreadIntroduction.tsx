import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';

import { Column } from '@/components';
import { useProfile } from '@/features/profile';
import { VerseCard } from '@/features/verse';
import type { VerseKey } from '@/quran';
import { SCREEN_MARGIN, spacing, useTheme } from '@/theme';

import { GuideGreeting } from '../GuideGreeting';
import { selectStarterQuestions } from '../starterQuestions';
import { SuggestedQuestions } from '../SuggestedQuestions';

interface ThreadIntroductionProps {
  verseKey?: VerseKey;
  onAsk(text: string): Promise<unknown>;
}

export function ThreadIntroduction({ verseKey, onAsk }: ThreadIntroductionProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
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
        <Column justify="center" style={styles.greeting}>
          <GuideGreeting markColor={colors.gold} />
        </Column>
      )}
      <SuggestedQuestions questions={questions} onAsk={onAsk} />
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, gap: spacing.xxl, padding: SCREEN_MARGIN },
  greeting: { flexGrow: 1, paddingHorizontal: spacing.lg },
});
