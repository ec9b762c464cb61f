import { memo, type ReactElement, type ReactNode } from 'react';
import { Text } from 'react-native';

import { AppText, Column } from '@/components';
import { PlayButton } from '@/features/audio';
import { BookmarkButton } from '@/features/bookmarks';
import {
  ArabicText,
  attachPauseSigns,
  TranslationCredit,
  useReadingPreferences,
  VerseCard,
} from '@/features/verse';
import { getArabicText, getTranslation } from '@/quran';
import { createStyles } from '@/theme';

import type { VerseMatch } from './searchResult';
import { buildSnippet, type Snippet } from './snippet';

const MAX_ARABIC_WORD_COUNT = 18;
const MAX_TRANSLATION_WORD_COUNT = 42;

interface ResultCardProps extends VerseMatch {
  /** Shows the whole verse in place of a snippet. */
  isWhole?: boolean;
}

function HighlightedText({ snippet }: { snippet: Snippet }): ReactNode {
  const styles = useStyles();
  return snippet.parts.map(({ text, isMatch }, index) =>
    isMatch ? (
      <Text key={index} style={styles.match} testID="search-match">
        {text}
      </Text>
    ) : (
      attachPauseSigns(text)
    ),
  );
}

function VerseSnippet({ verseKey, matchedWords }: VerseMatch): ReactElement {
  const { translationLanguage: language, isArabicFirst } = useReadingPreferences();
  const arabic = buildSnippet(getArabicText(verseKey), matchedWords, MAX_ARABIC_WORD_COUNT);
  const translationText = getTranslation(verseKey, language);
  const translation = buildSnippet(translationText, matchedWords, MAX_TRANSLATION_WORD_COUNT);
  // A long verse shows its Arabic only where a match says which part is relevant.
  const original = (!arabic.isExcerpt || arabic.hasMatch || language === 'ar') && (
    <ArabicText scale={0.8}>
      <HighlightedText snippet={arabic} />
    </ArabicText>
  );

  return (
    <Column gap="sm">
      {isArabicFirst && original}
      <Column gap="xs">
        <AppText size={15} language={language} testID="translation">
          <HighlightedText snippet={translation} />
        </AppText>
        <TranslationCredit language={language} verseKey={verseKey} />
      </Column>
      {!isArabicFirst && original}
    </Column>
  );
}

export const ResultCard = memo(function ResultCard(props: ResultCardProps): ReactElement {
  const { verseKey, matchedWords, isWhole } = props;
  return (
    <VerseCard
      verseKey={verseKey}
      actions={
        <>
          <PlayButton verseKey={verseKey} />
          <BookmarkButton verseKey={verseKey} />
        </>
      }
    >
      {isWhole ? undefined : <VerseSnippet verseKey={verseKey} matchedWords={matchedWords} />}
    </VerseCard>
  );
});

const useStyles = createStyles((colors) => ({
  match: { backgroundColor: colors.highlight },
}));
