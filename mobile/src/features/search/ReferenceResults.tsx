import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components';
import { useLanguage } from '@/i18n';
import { getSurah, getSurahNames, splitVerseKey, SURAHS, type Reference } from '@/quran';

import { ResultList } from './ResultList';
import { SurahLink } from './SurahLink';

const SURAH_PREVIEW_VERSE_COUNT = 7;

function listVerseKeys(reference: Reference): string[] {
  if (reference.kind === 'verses') return reference.verseKeys;
  if (reference.kind !== 'surah') return [];
  const length = Math.min(getSurah(reference.surahNumber).verseCount, SURAH_PREVIEW_VERSE_COUNT);
  return Array.from({ length }, (_, index) => `${reference.surahNumber}:${index + 1}`);
}

interface ReferenceResultsProps {
  reference: Reference;
  onClear(): void;
}

export function ReferenceResults({ reference, onClear }: ReferenceResultsProps): ReactElement {
  const { t } = useTranslation();
  const { code } = useLanguage();
  const verseKeys = listVerseKeys(reference);
  const [firstVerseKey] = verseKeys;

  if (firstVerseKey) {
    const matches = verseKeys.map((verseKey) => ({ verseKey, matchedWords: [] }));
    return (
      <ResultList matches={matches} showsWholeVerses>
        <SurahLink surahNumber={splitVerseKey(firstVerseKey).surah} />
      </ResultList>
    );
  }

  const message =
    reference.kind === 'unknownVerse'
      ? t('search.lastVerse', {
          name: getSurahNames(reference.surahNumber, code).name,
          ayah: getSurah(reference.surahNumber).verseCount,
        })
      : t('search.lastSurah', { total: SURAHS.length });
  return (
    <ResultList>
      <EmptyState
        icon="hash"
        title={t('search.noSuchVerse')}
        message={message}
        action={{ label: t('search.startOver'), onPress: onClear }}
        testID="search-no-such-verse"
      />
    </ResultList>
  );
}
