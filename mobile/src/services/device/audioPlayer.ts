import { createVideoPlayer, type VideoPlayer } from 'expo-video';

import { audioOutput } from '../../../modules/audio-output';
import type { AudioPlayer, AudioPlayerEvent } from '../audioPlayer';

const PROGRESS_INTERVAL_SECONDS = 0.25;

function createNativePlayer(reportEvent: (event: AudioPlayerEvent) => void): VideoPlayer {
  const player = createVideoPlayer(null);
  player.staysActiveInBackground = true;
  player.audioMixingMode = 'doNotMix';
  player.preservesPitch = true;
  player.addListener('playingChange', ({ isPlaying }) =>
    reportEvent({ type: 'playingChange', isPlaying }),
  );
  player.addListener('timeUpdate', ({ currentTime }) =>
    reportEvent({
      type: 'progress',
      positionSeconds: currentTime,
      durationSeconds: player.duration,
    }),
  );
  player.addListener('playToEnd', () => reportEvent({ type: 'end' }));
  player.addListener('statusChange', ({ status }) => {
    if (status === 'error') reportEvent({ type: 'error' });
  });
  audioOutput?.addListener('onDisconnect', () => player.pause());
  return player;
}

export function createDeviceAudioPlayer(): AudioPlayer {
  const listeners = new Set<(event: AudioPlayerEvent) => void>();
  // Created at the first load, so that startup neither pays for it nor takes the audio session.
  let player: VideoPlayer | undefined;

  return {
    async load({ uri, title, artist }) {
      player ??= createNativePlayer((event) => listeners.forEach((listener) => listener(event)));
      player.timeUpdateEventInterval = PROGRESS_INTERVAL_SECONDS;
      player.showNowPlayingNotification = true;
      await player.replaceAsync({ uri, metadata: { title, artist } });
    },

    async unload() {
      if (!player) return;
      player.pause();
      player.timeUpdateEventInterval = 0;
      player.showNowPlayingNotification = false;
      await player.replaceAsync(null);
    },

    play(speed) {
      if (!player) return;
      // On iOS, setting the rate starts playback, so it is never set on a paused player.
      player.playbackRate = speed;
      player.play();
    },

    pause: () => player?.pause(),

    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}
