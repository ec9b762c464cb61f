import { useRouter } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AppText, Icon, IconButton, Row, Touchable } from '@/components';
import { findVerseKey, getVerseIndex, splitVerseKey, type VerseKey } from '@/quran';
import { MIN_TARGET_SIZE, spacing } from '@/theme';

import { useOpenReader } from '../useOpenReader';

/** Steps in place, so Back leaves Verse detail however many verses were read. */
export function VerseNavigation({ verseKey }: { verseKey: VerseKey }): ReactElement {
  const { t } = useTranslation();
  const router = useRouter();
  const openReader = useOpenReader();
  const previousKey = findVerseKey(getVerseIndex(verseKey) - 1);
  const nextKey = findVerseKey(getVerseIndex(verseKey) + 1);

  return (
    <Row>
      <IconButton
        icon="chevron-left"
        label={t('verseDetail.previous')}
        isDisabled={!previousKey}
        onPress={() => router.setParams({ verseKey: previousKey })}
        testID="previous-verse"
      />
      {/* Unlike a Button, this limits its font scale: the bar is fixed and takes the verse's space. */}
      <Touchable
        role="button"
        onPress={() => openReader(splitVerseKey(verseKey))}
        style={styles.readButton}
        testID="read-in-surah"
      >
        <Icon name="book-open" size={18} />
        <AppText variant="smallStrong" align="center" maxFontSizeMultiplier={1.3}>
          {t('verseDetail.readInSurah')}
        </AppText>
      </Touchable>
      <IconButton
        icon="chevron-right"
        label={t('verseDetail.next')}
        isDisabled={!nextKey}
        onPress={() => router.setParams({ verseKey: nextKey })}
        testID="next-verse"
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  readButton: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    minHeight: MIN_TARGET_SIZE,
  },
});
