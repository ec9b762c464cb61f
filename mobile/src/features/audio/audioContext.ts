import { useSyncExternalStore } from 'react';

import { createRequiredContext } from '@/lib/createRequiredContext';
import type { VerseKey } from '@/quran';

import type { RecitationCache } from './cache/RecitationCache';
import type { SurahDownloader } from './cache/SurahDownloader';
import type { PlaybackController } from './playback/PlaybackController';
import type { PlaybackState } from './playback/playbackState';

/** The root of the queries that describe the stored files. */
export const AUDIO_QUERY_KEY = ['audioFiles'];

export interface Audio {
  cache: RecitationCache;
  downloader: SurahDownloader;
  playback: PlaybackController;
}

export const [AudioContextProvider, useAudio] = createRequiredContext<Audio>('audio');

/** Renders again only when the selected value changes, so `select` must not build an object. */
export function usePlaybackState<Value>(select: (state: PlaybackState) => Value): Value {
  const { playback } = useAudio();
  return useSyncExternalStore(playback.subscribe, () => select(playback.getState()));
}

/** Returns the verse in the player, also while it is paused. */
export function useCurrentVerseKey(): VerseKey | undefined {
  return usePlaybackState(({ track }) => track?.verseKey);
}
