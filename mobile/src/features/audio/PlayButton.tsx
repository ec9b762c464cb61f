import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, IconButton, type ControlVariant } from '@/components';
import { useRecordSignal } from '@/features/activity';
import { useReportSaveFailure } from '@/hooks/useReportSaveFailure';
import { useLanguage } from '@/i18n';
import { formatReference, type VerseKey } from '@/quran';

import { useAudio, usePlaybackState } from './audioContext';
import { isActive } from './playback/playbackState';

interface PlayButtonProps {
  verseKey: VerseKey;
  variant?: ControlVariant;
  hasLabel?: boolean;
  /** Goes on to the following verses. */
  isContinuous?: boolean;
}

export function PlayButton(props: PlayButtonProps): ReactElement {
  const { verseKey, variant = 'secondary', hasLabel, isContinuous } = props;
  const { t } = useTranslation();
  const { playback } = useAudio();
  const recordSignal = useRecordSignal();
  const reportSaveFailure = useReportSaveFailure();
  const reference = formatReference(verseKey, useLanguage().code);
  const showsPause = usePlaybackState(
    (state) => state.track?.verseKey === verseKey && isActive(state),
  );

  function handlePress(): void {
    const state = playback.getState();
    const isUnderway = isActive(state) || state.positionSeconds > 0;
    if (state.track?.verseKey === verseKey && isUnderway) return playback.togglePlayback();

    // Someone who is memorising keeps the repetition when moving to another verse.
    const requestedMode = isContinuous ? 'continuous' : 'single';
    playback.play(verseKey, state.mode === 'repeatVerse' ? state.mode : requestedMode);
    recordSignal({ verseKey, signalType: 'listen' }).catch(reportSaveFailure);
  }

  const buttonProps = {
    icon: showsPause ? 'pause' : 'play',
    variant,
    onPress: handlePress,
    testID: `play-${verseKey}`,
  } as const;

  return hasLabel ? (
    <Button isCompact label={t(showsPause ? 'audio.pause' : 'audio.listen')} {...buttonProps} />
  ) : (
    <IconButton
      label={showsPause ? t('audio.pause') : t('audio.playVerse', { reference })}
      {...buttonProps}
    />
  );
}
