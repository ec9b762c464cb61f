import { useRouter } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState, Screen, ScreenHeader } from '@/components';

/** For a link whose surah or verse number is out of range. */
export function VerseNotFoundScreen(): ReactElement {
  const { t } = useTranslation();
  const router = useRouter();

  return (
    <Screen header={<ScreenHeader title={t('tabs.quran')} />} testID="verse-not-found-screen">
      <EmptyState
        icon="compass"
        title={t('verseDetail.notFoundTitle')}
        message={t('verseDetail.notFoundMessage')}
        action={{
          label: t('verseDetail.notFoundAction'),
          onPress: () => router.dismissTo('/quran'),
        }}
      />
    </Screen>
  );
}
