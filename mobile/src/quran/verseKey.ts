import surahRows from '@manhal/corpus/build/surahs.json';

/** "surah:ayah", such as "2:255". */
export type VerseKey = string;

export interface Surah {
  number: number;
  verseCount: number;
  firstVerseIndex: number;
  arabicName: string;
  revelationPlace: 'mecca' | 'medina';
  revelationOrder: number;
}

export const SURAHS = surahRows as Surah[];
export const VERSE_COUNT = 6236;

export function getSurah(surahNumber: number): Surah {
  const surah = SURAHS[surahNumber - 1];
  if (!surah) throw new RangeError(`surahNumber ${surahNumber} is outside 1 to 114.`);
  return surah;
}

export function splitVerseKey(verseKey: VerseKey): { surah: number; ayah: number } {
  const [surah = NaN, ayah = NaN] = verseKey.split(':').map(Number);
  return { surah, ayah };
}

export function isVerseKey(text: string): boolean {
  if (!/^[1-9]\d*:[1-9]\d*$/.test(text)) return false;
  const { surah, ayah } = splitVerseKey(text);
  return ayah <= (SURAHS[surah - 1]?.verseCount ?? 0);
}

/** Returns the verse's 0-based position in mushaf order. */
export function getVerseIndex(verseKey: VerseKey): number {
  if (!isVerseKey(verseKey)) throw new RangeError(`verseKey "${verseKey}" names no verse.`);
  const { surah, ayah } = splitVerseKey(verseKey);
  return getSurah(surah).firstVerseIndex + ayah - 1;
}

/** Returns null when `verseIndex` is before the first verse or after the last. */
export function findVerseKey(verseIndex: number): VerseKey | null {
  const surah = SURAHS.find(
    ({ firstVerseIndex, verseCount }) => verseIndex < firstVerseIndex + verseCount,
  );
  return surah && verseIndex >= 0
    ? `${surah.number}:${verseIndex - surah.firstVerseIndex + 1}`
    : null;
}
