import { splitVerseKey, type VerseKey } from '@/quran';

/** Returns "2-255.mp3", or "2-255.test.mp3" so that test audio keeps its label offline. */
export function buildFileName(verseKey: VerseKey, isTestAudio: boolean): string {
  const { surah, ayah } = splitVerseKey(verseKey);
  return `${surah}-${ayah}${isTestAudio ? '.test' : ''}.mp3`;
}

export function parseFileName(fileName: string): VerseKey {
  return fileName.slice(0, fileName.indexOf('.')).replace('-', ':');
}
