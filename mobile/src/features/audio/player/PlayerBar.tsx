import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Animated, { FadeIn } from 'react-native-reanimated';

import { Icon, IconButton, Row, Tag, Touchable } from '@/components';
import { createStyles, durations, MIN_TARGET_SIZE, radius, shadows, spacing } from '@/theme';

import { useAudio, usePlaybackState } from '../audioContext';
import { PlaybackToggle } from './PlaybackToggle';
import { PlayerSheet } from './PlayerSheet';
import { TrackCaption } from './TrackCaption';
import { getProgress } from '../playback/playbackState';
import { useSpeed } from '../playback/speed';
import type { Track } from '../playback/track';

function ProgressLine(): ReactElement {
  const styles = useStyles();
  const progress = usePlaybackState(getProgress);
  return (
    <View style={styles.progressTrack}>
      <View style={[styles.progressFill, { width: `${progress * 100}%` }]} />
    </View>
  );
}

function LoadedPlayerBar({ track }: { track: Track }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { playback } = useAudio();
  const speed = useSpeed();
  const isRepeating = usePlaybackState(({ mode }) => mode.startsWith('repeat'));
  const hasFailed = usePlaybackState(({ status }) => status === 'failed');
  const [isSheetVisible, setIsSheetVisible] = useState(false);

  return (
    <Animated.View
      entering={FadeIn.duration(durations.fast)}
      style={styles.bar}
      testID="player-bar"
    >
      <Row style={styles.controls}>
        <PlaybackToggle />
        <Touchable
          role="button"
          accessibilityHint={t('audio.openPlayer')}
          onPress={() => setIsSheetVisible(true)}
          style={styles.summary}
          testID="open-player"
        >
          <TrackCaption track={track} />
          {isRepeating && <Icon name="repeat" size={16} color="secondaryText" />}
          {!hasFailed && <Tag background="card" label={t('audio.speedValue', { speed })} />}
        </Touchable>
        <IconButton
          variant="plain"
          icon="x"
          label={t('audio.stop')}
          onPress={() => playback.stop()}
          testID="close-player"
        />
      </Row>
      <ProgressLine />
      <PlayerSheet
        track={track}
        isVisible={isSheetVisible}
        onClose={() => setIsSheetVisible(false)}
      />
    </Animated.View>
  );
}

/** Takes no space while no audio is loaded. It brings its own margins. */
export function PlayerBar(): ReactElement | null {
  const track = usePlaybackState((state) => state.track);
  return track && <LoadedPlayerBar track={track} />;
}

const useStyles = createStyles((colors) => ({
  bar: {
    marginHorizontal: spacing.md,
    marginVertical: spacing.sm,
    borderRadius: radius.card,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.band,
    boxShadow: shadows.card,
  },
  controls: { padding: spacing.sm, paddingBottom: spacing.sm - 2, gap: spacing.xs },
  summary: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: MIN_TARGET_SIZE,
    paddingStart: spacing.sm,
  },
  progressTrack: { height: 2, flexDirection: 'row', marginHorizontal: radius.card },
  progressFill: { borderRadius: radius.round, backgroundColor: colors.gold },
}));
