import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';

import { Column, Screen, ScreenHeader } from '@/components';
import { PlayerBar } from '@/features/audio';
import { AskAboutVerseButton } from '@/features/chat';
import { ExplainButton, RelatedVerses } from '@/features/commentary';
import { VerseNotFoundScreen } from '@/features/verse';
import { useLanguage } from '@/i18n';
import { getSurah, getSurahNames, isVerseKey, splitVerseKey } from '@/quran';
import { createStyles, SCREEN_MARGIN, spacing } from '@/theme';

import { VerseHero } from './VerseHero';
import { VerseNavigation } from './VerseNavigation';

export function VerseDetailScreen(): ReactElement {
  const { t } = useTranslation();
  const { code } = useLanguage();
  const styles = useStyles();
  const { verseKey } = useLocalSearchParams<{ verseKey: string }>();
  if (!isVerseKey(verseKey)) return <VerseNotFoundScreen />;

  const { surah, ayah } = splitVerseKey(verseKey);
  const header = (
    <ScreenHeader
      title={getSurahNames(surah, code).name}
      subtitle={t('verseDetail.position', { ayah, total: getSurah(surah).verseCount })}
    />
  );

  return (
    <Screen isScrollable={false} header={header} testID="verse-detail-screen">
      {/* The key returns each verse to its top. */}
      <ScrollView key={verseKey} contentContainerStyle={styles.content}>
        <VerseHero verseKey={verseKey} />
        <Column gap="sm">
          <ExplainButton verseKey={verseKey} variant="secondary" />
          <AskAboutVerseButton verseKey={verseKey} />
        </Column>
        <RelatedVerses verseKey={verseKey} />
      </ScrollView>
      <PlayerBar />
      <View style={styles.navigation}>
        <VerseNavigation verseKey={verseKey} />
      </View>
    </Screen>
  );
}

const useStyles = createStyles((colors) => ({
  content: { gap: spacing.xxl, padding: SCREEN_MARGIN, paddingTop: spacing.md },
  navigation: {
    paddingHorizontal: SCREEN_MARGIN,
    paddingVertical: spacing.sm,
    borderTopWidth: 1,
    borderTopColor: colors.border,
  },
}));
