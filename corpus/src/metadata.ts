import {
  findSurahAyahByAyahId,
  getJuzMeta,
  getRukuMeta,
  getSurahMeta,
  meta,
  SajdaList,
  type Juz,
  type Ruku,
  type Surah as SurahNumber,
} from 'quran-meta/hafs';

export interface Surah {
  number: number;
  verseCount: number;
  firstVerseIndex: number;
  arabicName: string;
  revelationPlace: 'mecca' | 'medina';
  revelationOrder: number;
}

export interface Divisions {
  juzs: string[];
  rukus: string[];
  sajdas: string[];
}

const ARABIC_VOWEL_MARKS = /[\u064b-\u0653\u0670]/g;

/** quran-meta spells surah 42 with a final ya instead of alif maqsura. */
const ARABIC_NAME_CORRECTIONS: Record<number, string> = { 42: 'الشورى' };

function listNumbers(count: number): number[] {
  return Array.from({ length: count }, (_, index) => index + 1);
}

function buildSurah(number: number): Surah {
  const source = getSurahMeta(number as SurahNumber);
  return {
    number,
    verseCount: source.ayahCount,
    firstVerseIndex: source.firstAyahId - 1,
    // The source vowels its names only in part, which looks uneven in a list.
    arabicName: ARABIC_NAME_CORRECTIONS[number] ?? source.name.replace(ARABIC_VOWEL_MARKS, ''),
    revelationPlace: source.isMeccan ? 'mecca' : 'medina',
    revelationOrder: source.surahOrder,
  };
}

export const SURAHS: Surah[] = listNumbers(meta.numSurahs).map(buildSurah);

/** Every verse key, in mushaf order. */
export const VERSE_KEYS: string[] = SURAHS.flatMap((surah) =>
  listNumbers(surah.verseCount).map((ayah) => `${surah.number}:${ayah}`),
);

export const DIVISIONS: Divisions = {
  juzs: listNumbers(meta.numJuzs).map((number) => getJuzMeta(number as Juz).first.join(':')),
  rukus: listNumbers(meta.numRukus).map((number) => {
    const { first, last } = getRukuMeta(number as Ruku);
    return `${first.join(':')}-${last[1]}`;
  }),
  sajdas: SajdaList.map((ayahId) => findSurahAyahByAyahId(ayahId).join(':')),
};

export function getVerseIndex(verseKey: string): number {
  const index = VERSE_KEYS.indexOf(verseKey);
  if (index < 0) throw new Error(`Unknown verse key ${verseKey}`);
  return index;
}

export function getVerseText(verses: string[], verseKey: string): string {
  const text = verses[getVerseIndex(verseKey)];
  if (text === undefined) throw new Error(`The verse list has no entry for ${verseKey}`);
  return text;
}
