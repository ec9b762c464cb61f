import { setStringAsync } from 'expo-clipboard';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Chip, IconButton, Row, useShowToast } from '@/components';
import { ReportButton } from '@/features/reports';

import type { Message } from '../records';
import { useGuide } from '../useGuide';

interface AnswerActionsProps {
  answer: Message;
  canContinue: boolean;
}

export function AnswerActions({ answer, canContinue }: AnswerActionsProps): ReactElement {
  const { t } = useTranslation();
  const { askQuestion } = useGuide();
  const showToast = useShowToast();
  const { conversationId, text } = answer;

  async function copyAnswer(): Promise<void> {
    const isCopied = await setStringAsync(`${text}\n\n${t('common.aiWritten')}`);
    showToast({ message: t(isCopied ? 'chat.copied' : 'errors.unknown') });
  }

  return (
    <Row wrap justify="space-between">
      <Row gap="none">
        <IconButton icon="copy" variant="plain" label={t('chat.copy')} onPress={copyAnswer} />
        <ReportButton text={text} source="chat" />
      </Row>
      {canContinue && (
        <Chip
          icon="sparkle"
          label={t('chat.tellMeMore')}
          onPress={() => askQuestion({ conversationId, text: t('chat.tellMeMore') })}
          testID="tell-me-more"
        />
      )}
    </Row>
  );
}
