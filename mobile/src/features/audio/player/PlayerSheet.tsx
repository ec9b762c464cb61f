import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import {
  Card,
  IconButton,
  OptionList,
  ProgressBar,
  Row,
  Section,
  SegmentedControl,
  Sheet,
  type IconName,
} from '@/components';
import { useReportSaveFailure } from '@/hooks/useReportSaveFailure';
import { findVerseKey, getVerseIndex } from '@/quran';

import { useAudio, usePlaybackState } from '../audioContext';
import { PlaybackToggle } from './PlaybackToggle';
import { TrackCaption } from './TrackCaption';
import { getProgress } from '../playback/playbackState';
import { SPEEDS, useSaveSpeed, useSpeed } from '../playback/speed';
import type { PlaybackMode, Track } from '../playback/track';

const MODE_OPTIONS: { mode: PlaybackMode; icon: IconName }[] = [
  { mode: 'continuous', icon: 'list' },
  { mode: 'single', icon: 'stop-circle' },
  { mode: 'repeatVerse', icon: 'repeat' },
  { mode: 'repeatSurah', icon: 'refresh-cw' },
];

function Transport({ track }: { track: Track }): ReactElement {
  const { t } = useTranslation();
  const { playback } = useAudio();
  const progress = usePlaybackState(getProgress);
  const previousKey = findVerseKey(getVerseIndex(track.verseKey) - 1);
  const nextKey = findVerseKey(getVerseIndex(track.verseKey) + 1);

  return (
    <Card>
      <Row>
        <TrackCaption track={track} align="center" />
      </Row>
      <ProgressBar progress={progress} label={t('audio.progress')} />
      <Row gap="xxl" justify="center">
        <IconButton
          icon="chevron-left"
          label={t('verseDetail.previous')}
          isDisabled={!previousKey}
          onPress={() => previousKey && playback.play(previousKey, playback.getState().mode)}
          testID="play-previous"
        />
        <PlaybackToggle />
        <IconButton
          icon="chevron-right"
          label={t('verseDetail.next')}
          isDisabled={!nextKey}
          onPress={() => nextKey && playback.play(nextKey, playback.getState().mode)}
          testID="play-next"
        />
      </Row>
    </Card>
  );
}

interface PlayerSheetProps {
  track: Track;
  isVisible: boolean;
  onClose(): void;
}

export function PlayerSheet({ track, ...props }: PlayerSheetProps): ReactElement {
  const { t } = useTranslation();
  const { playback } = useAudio();
  const currentMode = usePlaybackState((state) => state.mode);
  const currentSpeed = useSpeed();
  const saveSpeed = useSaveSpeed();
  const reportSaveFailure = useReportSaveFailure();

  return (
    <Sheet title={t('audio.title')} testID="player-sheet" {...props}>
      <Transport track={track} />
      <Section label={t('audio.speed')}>
        <SegmentedControl
          label={t('audio.speed')}
          options={SPEEDS.map((speed) => ({
            value: speed,
            label: t('audio.speedValue', { speed }),
          }))}
          value={currentSpeed}
          onChange={(speed) => saveSpeed(speed).catch(reportSaveFailure)}
        />
      </Section>
      <Section label={t('audio.afterVerse')}>
        <OptionList
          prefersGrid
          options={MODE_OPTIONS.map(({ mode, icon }) => ({
            value: mode,
            icon,
            label: t(`audio.modes.${mode}`),
            testID: `mode-${mode}`,
          }))}
          selectedValues={[currentMode]}
          onSelect={(mode) => playback.setMode(mode)}
        />
      </Section>
    </Sheet>
  );
}
