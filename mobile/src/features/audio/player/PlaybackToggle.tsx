import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton, type IconName } from '@/components';

import { useAudio, usePlaybackState } from '../audioContext';
import type { PlaybackStatus } from '../playback/playbackState';

const CONTROLS = {
  idle: { icon: 'play', labelKey: 'audio.listen' },
  loading: { icon: 'pause', labelKey: 'audio.pause' },
  playing: { icon: 'pause', labelKey: 'audio.pause' },
  paused: { icon: 'play', labelKey: 'audio.listen' },
  failed: { icon: 'rotate-cw', labelKey: 'common.retry' },
} as const satisfies Record<PlaybackStatus, { icon: IconName; labelKey: string }>;

export function PlaybackToggle(): ReactElement {
  const { t } = useTranslation();
  const { playback } = useAudio();
  const status = usePlaybackState((state) => state.status);
  const { icon, labelKey } = CONTROLS[status];

  return (
    <IconButton
      variant="primary"
      icon={icon}
      label={t(labelKey)}
      isLoading={status === 'loading'}
      onPress={() => playback.togglePlayback()}
      testID="toggle-playback"
    />
  );
}
