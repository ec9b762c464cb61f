import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText, Icon, Section, Touchable } from '@/components';
import { useIsOnline } from '@/hooks/useIsOnline';
import { createStyles, radius, spacing } from '@/theme';

interface SuggestedQuestionsProps {
  questions: string[];
  onAsk(text: string): Promise<unknown>;
}

export function SuggestedQuestions({ questions, onAsk }: SuggestedQuestionsProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const isOnline = useIsOnline();
  const asking = useMutation({ mutationFn: (text: string) => onAsk(text) });

  return (
    <Section label={t('chat.suggestions')}>
      {questions.map((question) => (
        <Touchable
          key={question}
          role="button"
          disabled={!isOnline || asking.isPending}
          onPress={() => asking.mutate(question)}
          style={styles.question}
          testID="suggested-question"
        >
          <Icon name="sparkle" size={14} color="gold" />
          <AppText size={15} style={styles.text}>
            {question}
          </AppText>
          <Icon name="arrow-right" size={16} color="secondaryText" />
        </Touchable>
      ))}
    </Section>
  );
}

const useStyles = createStyles((colors) => ({
  question: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: 54,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderRadius: radius.option,
    backgroundColor: colors.band,
  },
  text: { flex: 1 },
}));
