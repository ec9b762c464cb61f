import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Column, Row, Tag, Touchable } from '@/components';
import { PlayButton } from '@/features/audio';
import { BookmarkButton } from '@/features/bookmarks';
import { useOpenVerse, useReadingPreferences, VerseText } from '@/features/verse';
import { useLanguage } from '@/i18n';
import {
  findMergedRange,
  formatVerseKey,
  getEdition,
  isSajdaVerse,
  isTranslationIncomplete,
  JUZ_START_KEYS,
  splitVerseKey,
  type VerseKey,
} from '@/quran';
import { createStyles, SCREEN_MARGIN, spacing } from '@/theme';

interface VerseRowProps {
  verseKey: VerseKey;
  isHighlighted: boolean;
}

export const VerseRow = memo(function VerseRow(props: VerseRowProps): ReactElement {
  const { verseKey, isHighlighted } = props;
  const { t } = useTranslation();
  const { code } = useLanguage();
  const styles = useStyles();
  const openVerse = useOpenVerse();
  const { translationLanguage } = useReadingPreferences();
  const juzIndex = JUZ_START_KEYS.indexOf(verseKey);
  const { isTafsir } = getEdition(translationLanguage);
  const mergedRange = findMergedRange(verseKey, translationLanguage);
  // The heading credits the translator. A tafsir, a shared or an incomplete text has its own label.
  const needsCredit =
    isTafsir || mergedRange || isTranslationIncomplete(verseKey, translationLanguage);
  // A tafsir of several verses appears once, after the last of them.
  const isTafsirDeferred =
    isTafsir &&
    mergedRange !== undefined &&
    !mergedRange.endsWith(`-${splitVerseKey(verseKey).ayah}`);
  const tagBackground = isHighlighted ? 'hero' : 'band';

  return (
    <Column
      gap="xs"
      style={[styles.row, isHighlighted && styles.highlighted]}
      testID={`verse-row-${verseKey}`}
    >
      <Row gap="none">
        <Row wrap fill>
          <Tag background={tagBackground} label={formatVerseKey(verseKey, code)} />
          {juzIndex > 0 && (
            <Tag background={tagBackground} label={t('reader.juz', { number: juzIndex + 1 })} />
          )}
          {isSajdaVerse(verseKey) && <Tag background="highlight" label={t('reader.sajda')} />}
        </Row>
        <Row gap="none" style={styles.actions}>
          <PlayButton verseKey={verseKey} variant="plain" isContinuous />
          <BookmarkButton verseKey={verseKey} variant="plain" />
        </Row>
      </Row>
      <Touchable
        role="button"
        accessibilityHint={t('verse.open')}
        onPress={() => openVerse(verseKey)}
        testID={`open-verse-${verseKey}`}
      >
        <VerseText
          verseKey={verseKey}
          isCreditHidden={!needsCredit}
          isTranslationHidden={isTafsirDeferred}
        />
      </Touchable>
    </Column>
  );
});

const useStyles = createStyles((colors) => ({
  row: {
    paddingHorizontal: SCREEN_MARGIN,
    paddingTop: spacing.sm,
    paddingBottom: spacing.xl,
    borderTopWidth: 1,
    borderTopColor: colors.border,
  },
  highlighted: { backgroundColor: colors.band },
  // Aligns the last icon, not its larger touch target, with the margin.
  actions: { marginEnd: -spacing.md },
}));
