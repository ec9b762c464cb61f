import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';

import { AppText, Column, HeroCard, Row, Screen, ScreenHeader, Tag } from '@/components';
import { PlayButton, PlayerBar } from '@/features/audio';
import { BookmarkButton } from '@/features/bookmarks';
import { AskAboutVerseButton } from '@/features/chat';
import { ExplainButton, RelatedVerses } from '@/features/commentary';
import { ShareButton } from '@/features/share';
import { VerseNotFoundScreen, VerseText } from '@/features/verse';
import { useLanguage } from '@/i18n';
import {
  formatVerseKey,
  getArabicText,
  getJuzNumber,
  getSurah,
  getSurahNames,
  isSajdaVerse,
  isVerseKey,
  splitVerseKey,
  type VerseKey,
} from '@/quran';
import { SCREEN_MARGIN, spacing } from '@/theme';

import { CopyButton } from './CopyButton';
import { VerseNavigation } from './VerseNavigation';

// Centred lines are hard to follow in a long paragraph.
const MAX_CENTERED_LENGTH = 260;

function VerseHero({ verseKey }: { verseKey: VerseKey }): ReactElement {
  const { t } = useTranslation();
  const { code } = useLanguage();
  const isCentered = getArabicText(verseKey).length <= MAX_CENTERED_LENGTH;

  return (
    <HeroCard>
      <Row justify="space-between">
        <Row wrap fill>
          <Tag
            background="heroControl"
            label={t('reader.juz', { number: getJuzNumber(verseKey) })}
          />
          {isSajdaVerse(verseKey) && <Tag background="highlight" label={t('reader.sajda')} />}
        </Row>
        <AppText variant="smallStrong">{formatVerseKey(verseKey, code)}</AppText>
      </Row>
      <VerseText verseKey={verseKey} align={isCentered ? 'center' : 'start'} />
      <Row wrap justify="space-between" style={styles.actions}>
        <PlayButton verseKey={verseKey} variant="primary" hasLabel />
        <Row>
          <CopyButton verseKey={verseKey} />
          <BookmarkButton verseKey={verseKey} variant="onHero" />
          <ShareButton verseKey={verseKey} variant="onHero" />
        </Row>
      </Row>
    </HeroCard>
  );
}

export function VerseDetailScreen(): ReactElement {
  const { t } = useTranslation();
  const { code } = useLanguage();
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
          <ExplainButton verseKey={verseKey} />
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

const styles = StyleSheet.create({
  content: { gap: spacing.xxl, padding: SCREEN_MARGIN, paddingTop: spacing.md },
  actions: { paddingTop: spacing.xs },
  navigation: { paddingHorizontal: SCREEN_MARGIN, paddingVertical: spacing.sm },
});
