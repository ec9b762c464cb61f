import { setStringAsync } from 'expo-clipboard';
import { Fragment, memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import {
  AiLabel,
  AppText,
  BrandMark,
  Chip,
  Column,
  IconButton,
  Row,
  SkeletonLines,
  useShowToast,
} from '@/components';
import { PlayButton } from '@/features/audio';
import { ReportButton } from '@/features/reports';
import { useOpenVerse, VerseCard } from '@/features/verse';
import { useLanguage } from '@/i18n';
import { formatCitations, formatVerseKey } from '@/quran';
import { useTheme } from '@/theme';

import { splitAnswer } from './answerBlocks';
import type { Message } from '../records';

function AnswerFooter({ answer }: { answer: Message }): ReactElement {
  const { t } = useTranslation();
  const { code } = useLanguage();
  const openVerse = useOpenVerse();
  const showToast = useShowToast();

  async function copyAnswer(): Promise<void> {
    const isCopied = await setStringAsync(`${answer.text}\n\n${t('common.aiWritten')}`);
    showToast({ message: t(isCopied ? 'chat.copied' : 'errors.unknown') });
  }

  return (
    <Row align="flex-start" gap="none">
      <Row wrap fill>
        {answer.citedVerseKeys.map((key) => (
          <Chip
            key={key}
            icon="book-open"
            label={formatVerseKey(key, code)}
            onPress={() => openVerse(key)}
            testID="cited-verse"
          />
        ))}
      </Row>
      <IconButton icon="copy" variant="plain" label={t('chat.copy')} onPress={copyAnswer} />
      <ReportButton text={answer.text} source="chat" />
    </Row>
  );
}

/** Verse text comes from the corpus: the answer only names keys. */
export const AnswerView = memo(function AnswerView({ answer }: { answer: Message }): ReactElement {
  const { colors } = useTheme();
  const isInProgress = answer.status === 'sending' || answer.status === 'streaming';

  return (
    <Column testID={`answer-${answer.status}`}>
      <Row>
        <BrandMark size={28} color={colors.gold} />
        <AiLabel />
      </Row>
      {splitAnswer(answer.text, answer.citedVerseKeys).map(({ text, verseKeys }, index) => (
        <Fragment key={index}>
          <AppText selectable language={answer.language}>
            {formatCitations(text, answer.language)}
          </AppText>
          {verseKeys.map((key) => (
            <VerseCard key={key} verseKey={key} actions={<PlayButton verseKey={key} />} />
          ))}
        </Fragment>
      ))}
      {isInProgress ? (
        <SkeletonLines lineCount={answer.text ? 1 : 3} />
      ) : (
        <AnswerFooter answer={answer} />
      )}
    </Column>
  );
});
