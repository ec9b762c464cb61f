import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { hasErrorCode } from '@/api/errors';
import { AppText, Column, useAnnouncement } from '@/components';
import { useIsOnline } from '@/hooks/useIsOnline';
import { useLanguage } from '@/i18n';
import type { TextAlignment } from '@/theme';

import { usePlaybackState } from '../audioContext';
import { describeAudioError } from '../describeAudioError';
import { formatArtist, formatTrackTitle } from '../playback/describeTrack';
import type { Track } from '../playback/track';

const MAX_FONT_SCALE = 1.3;

/** The verse, and under it the reciter or the reason why it does not play. */
export function TrackCaption(props: { track: Track; align?: TextAlignment }): ReactElement {
  const { t } = useTranslation();
  const { code } = useLanguage();
  const error = usePlaybackState((state) => state.error);
  const isOffline = !useIsOnline() && hasErrorCode(error, 'unreachable');
  const errorText = isOffline ? t('audio.offline') : describeAudioError(error, t);
  useAnnouncement(error ? errorText : undefined);
  const isTestAudio = usePlaybackState((state) => state.isTestAudio);
  const textProps = { align: props.align, maxFontSizeMultiplier: MAX_FONT_SCALE };

  return (
    <Column gap="none" fill>
      <AppText variant="smallStrong" {...textProps} testID="track-title">
        {formatTrackTitle(props.track, code)}
      </AppText>
      {error ? (
        <AppText role="alert" variant="caption" color="danger" {...textProps} testID="audio-error">
          {errorText}
        </AppText>
      ) : (
        <AppText variant="caption" color="secondaryText" numberOfLines={1} {...textProps}>
          {isTestAudio === null ? t('audio.title') : formatArtist(isTestAudio, code)}
        </AppText>
      )}
    </Column>
  );
}
