import type { AudioPlayer, AudioPlayerEvent } from '@/services/audioPlayer';

/** An audio element in the document, where the end-to-end tests can observe and interrupt it. */
export function createPreviewAudioPlayer(): AudioPlayer {
  const audio = document.body.appendChild(new Audio());
  const listeners = new Set<(event: AudioPlayerEvent) => void>();
  const reportEvent = (event: AudioPlayerEvent): void =>
    listeners.forEach((listener) => listener(event));

  audio.onplaying = () => reportEvent({ type: 'playingChange', isPlaying: true });
  audio.onpause = () => reportEvent({ type: 'playingChange', isPlaying: false });
  audio.onended = () => reportEvent({ type: 'end' });
  audio.onerror = () => reportEvent({ type: 'error' });
  audio.ontimeupdate = () =>
    reportEvent({
      type: 'progress',
      positionSeconds: audio.currentTime,
      durationSeconds: audio.duration || 0,
    });

  return {
    async load({ uri }) {
      audio.src = uri;
    },
    async unload() {
      audio.removeAttribute('src');
      audio.load();
    },
    play(speed) {
      audio.playbackRate = speed;
      // Rejects when a pause or another source interrupts the start.
      audio.play().catch(() => reportEvent({ type: 'playingChange', isPlaying: !audio.paused }));
    },
    pause: () => audio.pause(),
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}
