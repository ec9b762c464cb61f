import {
  BASMALA_VERSE_KEY,
  findVerseKey,
  getSurah,
  getVerseIndex,
  hasBasmalaHeading,
  splitVerseKey,
  type VerseKey,
} from '@/quran';

/** What follows the end of a verse. */
export type PlaybackMode = 'single' | 'continuous' | 'repeatVerse' | 'repeatSurah';

export interface Track {
  verseKey: VerseKey;
  /** The basmala that precedes `verseKey`, which is then the first verse of a surah. */
  isBasmala: boolean;
}

/** Returns the verse whose recording the track plays. */
export function getRecitedVerseKey(track: Track): VerseKey {
  return track.isBasmala ? BASMALA_VERSE_KEY : track.verseKey;
}

/** A run of verses opens each surah with its basmala. A verse on its own does not. */
export function getOpeningTrack(verseKey: VerseKey, mode: PlaybackMode): Track {
  const { surah, ayah } = splitVerseKey(verseKey);
  const isRun = mode === 'continuous' || mode === 'repeatSurah';
  return { verseKey, isBasmala: isRun && ayah === 1 && hasBasmalaHeading(surah) };
}

/** Returns null when playback ends after `track`. */
export function findNextTrack(track: Track, mode: PlaybackMode): Track | null {
  if (track.isBasmala || mode === 'repeatVerse') return { ...track, isBasmala: false };
  if (mode === 'single') return null;

  const { surah, ayah } = splitVerseKey(track.verseKey);
  const restartsSurah = mode === 'repeatSurah' && ayah === getSurah(surah).verseCount;
  const nextKey = restartsSurah ? `${surah}:1` : findVerseKey(getVerseIndex(track.verseKey) + 1);
  return nextKey ? getOpeningTrack(nextKey, mode) : null;
}
