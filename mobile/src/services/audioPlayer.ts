export interface AudioSource {
  uri: string;
  /** Shown on the lock screen. */
  title: string;
  /** Shown on the lock screen. */
  artist: string;
}

export type AudioPlayerEvent =
  /** Also reports a call, unplugged headphones and the lock screen's controls. */
  | { type: 'playingChange'; isPlaying: boolean }
  | { type: 'progress'; positionSeconds: number; durationSeconds: number }
  | { type: 'end' }
  | { type: 'error' };

/** Plays one file at a time, also while the app is in the background. */
export interface AudioPlayer {
  load(source: AudioSource): Promise<void>;
  /** Stops and removes the lock screen's controls. */
  unload(): Promise<void>;
  /** Starts, resumes, or changes the speed of running playback. The pitch is kept. */
  play(speed: number): void;
  pause(): void;
  /** Returns the unsubscribe function. */
  subscribe(listener: (event: AudioPlayerEvent) => void): () => void;
}
