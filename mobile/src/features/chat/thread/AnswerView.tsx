import { Fragment, memo, type ReactElement } from 'react';

import { AiLabel, AppText, BrandMark, Chip, Column, Row, SkeletonLines } from '@/components';
import { PlayButton } from '@/features/audio';
import { useOpenVerse, VerseCard } from '@/features/verse';
import { useLanguage } from '@/i18n';
import { formatCitations, formatVerseKey, type VerseKey } from '@/quran';
import { useTheme } from '@/theme';

import { splitAnswer } from './answerBlocks';
import { isInProgress } from '../exchanges';
import type { Message } from '../records';

function CitedVerses({ verseKeys }: { verseKeys: VerseKey[] }): ReactElement {
  const { code } = useLanguage();
  const openVerse = useOpenVerse();

  return (
    <Row wrap>
      {verseKeys.map((key) => (
        <Chip
          key={key}
          icon="book-open"
          label={formatVerseKey(key, code)}
          onPress={() => openVerse(key)}
          testID="cited-verse"
        />
      ))}
    </Row>
  );
}

/** Verse text comes from the corpus: the answer only names keys. */
export const AnswerView = memo(function AnswerView({ answer }: { answer: Message }): ReactElement {
  const { colors } = useTheme();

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
      {isInProgress(answer) ? (
        <SkeletonLines lineCount={answer.text ? 1 : 3} />
      ) : (
        <CitedVerses verseKeys={answer.citedVerseKeys} />
      )}
    </Column>
  );
});
