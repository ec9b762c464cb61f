import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AppText, Column, HeroCard, Row, Skeleton, Tag, Touchable } from '@/components';
import { useOpenVerse, VerseText } from '@/features/verse';
import { useLanguage } from '@/i18n';
import { formatReference, getTopicTexts } from '@/quran';
import { MIN_TARGET_SIZE, radius, spacing } from '@/theme';

import type { Entry } from './entries';
import { ReasonSheet } from './ReasonSheet';
import { VerseHeroActions } from './VerseHeroActions';

export function VerseHero({ entry }: { entry: Entry }): ReactElement {
  const { t } = useTranslation();
  const { code } = useLanguage();
  const openVerse = useOpenVerse();
  const [isReasonOpen, setIsReasonOpen] = useState(false);
  const { verseKey } = entry;

  return (
    <HeroCard style={styles.hero} testID="daily-verse">
      <Row wrap gap="none" justify="space-between" style={styles.heading}>
        <Touchable
          role="button"
          accessibilityHint={t('today.reason.title')}
          onPress={() => setIsReasonOpen(true)}
          style={styles.topic}
          testID="open-reason"
        >
          <Tag
            icon="help-circle"
            background="heroControl"
            label={getTopicTexts(entry.topic, code).name}
          />
        </Touchable>
        <AppText variant="captionStrong" testID="daily-reference">
          {formatReference(verseKey, code)}
        </AppText>
      </Row>
      <Touchable
        role="button"
        accessibilityHint={t('verse.open')}
        onPress={() => openVerse(verseKey)}
        testID="open-verse"
      >
        <VerseText verseKey={verseKey} align="center" />
      </Touchable>
      <VerseHeroActions verseKey={verseKey} />
      <ReasonSheet entry={entry} isVisible={isReasonOpen} onClose={() => setIsReasonOpen(false)} />
    </HeroCard>
  );
}

export function VerseHeroSkeleton(): ReactElement {
  return (
    <HeroCard testID="daily-skeleton">
      <Row justify="space-between">
        <Skeleton color="heroControl" width={96} height={28} borderRadius={radius.round} />
        <Skeleton color="heroControl" width={104} />
      </Row>
      <Column gap="xl" align="center" style={styles.skeletonVerse}>
        <Skeleton color="heroControl" height={28} />
        <Skeleton color="heroControl" height={28} width="70%" />
        <Skeleton color="heroControl" width="90%" />
        <Skeleton color="heroControl" width="60%" />
      </Column>
      <Skeleton
        color="heroControl"
        height={MIN_TARGET_SIZE}
        width="60%"
        borderRadius={radius.round}
      />
    </HeroCard>
  );
}

const styles = StyleSheet.create({
  hero: { gap: spacing.xs, paddingTop: spacing.md, paddingHorizontal: spacing.lg },
  heading: { columnGap: spacing.sm, paddingEnd: spacing.xs },
  topic: { minHeight: MIN_TARGET_SIZE, flexShrink: 1, flexDirection: 'row', alignItems: 'center' },
  skeletonVerse: { paddingVertical: spacing.xl },
});
