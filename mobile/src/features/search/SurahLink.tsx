import { useRouter } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ListGroup, ListRow } from '@/components';
import { useLanguage } from '@/i18n';
import { getSurah, getSurahNames } from '@/quran';

export function SurahLink({ surahNumber }: { surahNumber: number }): ReactElement {
  const { t } = useTranslation();
  const router = useRouter();
  const { name } = getSurahNames(surahNumber, useLanguage().code);

  return (
    <ListGroup>
      <ListRow
        icon="book-open"
        label={t('search.readSurah', { name })}
        description={t('search.verseCount', { count: getSurah(surahNumber).verseCount })}
        onPress={() => router.push({ pathname: '/surah/[surahNumber]', params: { surahNumber } })}
        testID="search-surah"
      />
    </ListGroup>
  );
}
