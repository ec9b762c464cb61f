import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { Row } from '@/components';
import { PlayButton } from '@/features/audio';
import { BookmarkButton } from '@/features/bookmarks';
import { ExplainButton } from '@/features/commentary';
import { ShareButton } from '@/features/share';
import type { VerseKey } from '@/quran';
import { spacing } from '@/theme';

// Below this width, in points at the user's font scale, two labels push the icons to a second line.
const MIN_PLAY_LABEL_WIDTH = 375;

/** Where long labels still wrap the row, they fill the first line and the icons centre below. */
export function VerseHeroActions({ verseKey }: { verseKey: VerseKey }): ReactElement {
  const { width, fontScale } = useWindowDimensions();
  const hasPlayLabel = width / fontScale >= MIN_PLAY_LABEL_WIDTH;
  const gap = hasPlayLabel ? 'sm' : 'xs';

  return (
    <Row wrap gap={gap} justify="center" style={styles.actions}>
      <Row wrap gap={gap} style={styles.flexible}>
        <View style={hasPlayLabel && styles.flexible}>
          <PlayButton verseKey={verseKey} variant="primary" hasLabel={hasPlayLabel} />
        </View>
        <View style={styles.flexible}>
          <ExplainButton verseKey={verseKey} variant="onHero" />
        </View>
      </Row>
      <Row gap={gap}>
        <BookmarkButton verseKey={verseKey} variant="onHero" />
        <ShareButton verseKey={verseKey} variant="onHero" />
      </Row>
    </Row>
  );
}

const styles = StyleSheet.create({
  actions: { marginTop: spacing.md },
  flexible: { flexGrow: 1, flexShrink: 1 },
});
