import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { describeError, hasErrorCode } from '@/api/errors';
import { AppText, Column, Notice } from '@/components';
import { CrisisNotice } from '@/features/safety';
import { useIsOnline } from '@/hooks/useIsOnline';
import { inferLanguage } from '@/lib/inferLanguage';
import { formatReference } from '@/quran';
import { createStyles, radius, spacing } from '@/theme';

import { AnswerActions } from './AnswerActions';
import { AnswerView } from './AnswerView';
import { isInProgress, type Exchange } from '../exchanges';
import type { Message } from '../records';
import { useGuide } from '../useGuide';

function QuestionBubble({ question }: { question: Message }): ReactElement {
  const styles = useStyles();
  const { language, citedVerseKeys, text } = question;
  return (
    <Column gap="none" style={styles.bubble} testID="question">
      {citedVerseKeys.map((key) => (
        <AppText key={key} variant="captionStrong" color="onAccent" language={language}>
          {formatReference(key, language)}
        </AppText>
      ))}
      <AppText selectable color="onAccent" language={inferLanguage(text, language)}>
        {text}
      </AppText>
    </Column>
  );
}

interface ExchangeViewProps {
  exchange: Exchange;
  /** Only the latest exchange can be retried or continued. */
  isLatest: boolean;
}

export function ExchangeView({ exchange, isLatest }: ExchangeViewProps): ReactElement {
  const { question, answer, error } = exchange;
  const { t } = useTranslation();
  const { requestAnswer } = useGuide();
  const canAct = useIsOnline() && isLatest;
  const hasFailed = !answer || answer.status === 'error';
  const isStopped = answer?.status === 'done' && answer.category === null;
  const isOverQuota = hasErrorCode(error, 'quota_exceeded');
  const retryLabel = t(isOverQuota ? 'chat.seeOptions' : 'common.retry');
  const retry = canAct ? { label: retryLabel, onPress: () => requestAnswer(question) } : undefined;

  return (
    <Column gap="lg">
      <QuestionBubble question={question} />
      {answer && (answer.text !== '' || answer.status === 'sending') && (
        <Column gap="sm">
          <AnswerView answer={answer} />
          {!isInProgress(answer) && (
            <AnswerActions answer={answer} canContinue={canAct && answer.category === 'guidance'} />
          )}
        </Column>
      )}
      {(hasFailed || isStopped) && <CrisisNotice text={question.text} />}
      {hasFailed && (
        <Notice
          isError={!isOverQuota}
          icon={isOverQuota ? 'clock' : undefined}
          message={error ? describeError(error, t) : t('chat.unanswered')}
          action={retry}
          testID="answer-failure"
        />
      )}
      {isStopped && (
        <Notice icon="stop-circle" message={t('chat.stopped')} action={retry} testID="stopped" />
      )}
    </Column>
  );
}

const useStyles = createStyles((colors) => ({
  bubble: {
    alignSelf: 'flex-end',
    maxWidth: '86%',
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderRadius: radius.card,
    borderBottomEndRadius: spacing.sm,
    backgroundColor: colors.accent,
  },
}));
