import type { PlaybackMode, Track } from './track';

export type PlaybackStatus = 'idle' | 'loading' | 'playing' | 'paused' | 'failed';

export interface PlaybackState {
  status: PlaybackStatus;
  /** Null while `status` is idle. */
  track: Track | null;
  mode: PlaybackMode;
  /** Null until the track's file has arrived. */
  isTestAudio: boolean | null;
  positionSeconds: number;
  /** 0 until the player reports it. */
  durationSeconds: number;
  /** Why `status` is failed. */
  error: unknown;
}

export const IDLE_STATE: PlaybackState = {
  status: 'idle',
  track: null,
  mode: 'single',
  isTestAudio: null,
  positionSeconds: 0,
  durationSeconds: 0,
  error: null,
};

/** Whether the user should be offered Pause. */
export function isActive({ status }: PlaybackState): boolean {
  return status === 'playing' || status === 'loading';
}

/** Returns a number from 0 to 1. */
export function getProgress({ positionSeconds, durationSeconds }: PlaybackState): number {
  return durationSeconds > 0 ? Math.min(1, positionSeconds / durationSeconds) : 0;
}
