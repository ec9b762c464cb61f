import { useRouter } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, IconButton, Row } from '@/components';
import { findVerseKey, getVerseIndex, splitVerseKey, type VerseKey } from '@/quran';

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
      <Button
        isCompact
        variant="plain"
        icon="book-open"
        label={t('verseDetail.readInSurah')}
        onPress={() => openReader(splitVerseKey(verseKey))}
        style={{ flex: 1 }}
        testID="read-in-surah"
      />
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
