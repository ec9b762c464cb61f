import { useLocalSearchParams, useRouter } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';

import { KnowledgeLevel } from '@/api/generated';
import { Column, Screen, ScreenHeader, SegmentedControl } from '@/components';
import { PlayButton, PlayerBar } from '@/features/audio';
import { QuotaHint } from '@/features/billing';
import { useProfile } from '@/features/profile';
import { VerseNotFoundScreen } from '@/features/verse';
import { useLanguage } from '@/i18n';
import { formatReference, isVerseKey, type VerseKey } from '@/quran';
import { SCREEN_MARGIN, spacing } from '@/theme';

import { CommentaryBody } from './CommentaryBody';
import { CommentaryStatus } from './CommentaryStatus';
import { CommentaryVerse } from './CommentaryVerse';
import { useCommentary } from './useCommentary';

const LEVELS = Object.values(KnowledgeLevel);

function VerseCommentary(props: { verseKey: VerseKey; level: KnowledgeLevel }): ReactElement {
  const { verseKey, level } = props;
  const { t } = useTranslation();
  const router = useRouter();
  const { code: language } = useLanguage();
  const state = useCommentary({ verseKey, level, language });
  const header = (
    <ScreenHeader
      title={t('commentary.title')}
      subtitle={formatReference(verseKey, language)}
      actions={<PlayButton verseKey={verseKey} />}
    />
  );

  return (
    <Screen isScrollable={false} header={header} testID="commentary-screen">
      {/* Otherwise it takes the first tap in the report sheet while the keyboard is open. */}
      <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
        <CommentaryVerse verseKey={verseKey} />
        <Column gap="sm">
          <SegmentedControl
            label={t('questions.knowledgeLevel.label')}
            options={LEVELS.map((value) => ({
              value,
              label: t(`questions.knowledgeLevel.options.${value}`),
            }))}
            value={level}
            onChange={(value) => router.setParams({ level: value })}
          />
          <QuotaHint />
        </Column>
        {state.status === 'ready' ? (
          <CommentaryBody verseKey={verseKey} commentary={state.commentary} />
        ) : (
          <CommentaryStatus state={state} />
        )}
      </ScrollView>
      <PlayerBar />
    </Screen>
  );
}

export function CommentaryScreen(): ReactElement {
  const params = useLocalSearchParams<{ verseKey: string; level?: string }>();
  const { knowledgeLevel } = useProfile();
  if (!isVerseKey(params.verseKey)) return <VerseNotFoundScreen />;

  const level = LEVELS.find((value) => value === params.level) ?? knowledgeLevel;
  return <VerseCommentary verseKey={params.verseKey} level={level} />;
}

const styles = StyleSheet.create({
  content: {
    gap: spacing.xxl,
    paddingHorizontal: SCREEN_MARGIN,
    paddingTop: spacing.md,
    paddingBottom: spacing.xxxl,
  },
});
