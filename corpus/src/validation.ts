import { VERSE_KEYS } from './metadata';

const DEFECT_PATTERNS: Record<string, RegExp> = {
  'no letters': /^\P{L}*$/u,
  markup: /<\/?[a-z]+>/i,
  'broken character entity': /[#?]\d+;|\d{4};/,
  'control or replacement character': /[\p{Cc}\ufffd]/u,
  'irregular whitespace': /^ | $| {2}|[^\S ]/,
};

const EDITION_DEFECT_PATTERNS: Record<string, Record<string, RegExp>> = {
  'ha/gumi': { 'legacy symbol or digit': /[¡¦¥\d]/, 'non-Latin letter': /[^\P{L}\p{sc=Latin}]/u },
  'bn/bengali': { 'foreign character': /[^\p{sc=Bengali}\p{P} ]/u },
};

/** Throws unless `verses` has one entry for every verse key and none has a known defect. */
export function validateVerses(textId: string, verses: string[]): void {
  if (verses.length !== VERSE_KEYS.length) {
    throw new Error(`${textId} has ${verses.length} verses, expected ${VERSE_KEYS.length}`);
  }
  const patterns = Object.entries({ ...DEFECT_PATTERNS, ...EDITION_DEFECT_PATTERNS[textId] });
  const defects = verses.flatMap((text, index) =>
    patterns
      .filter(([, pattern]) => pattern.test(text))
      .map(([defect]) => `${VERSE_KEYS[index]} (${defect})`),
  );
  if (defects.length > 0) throw new Error(`${textId} has defects in ${defects.join(', ')}`);
}

const ALIGNMENT_WINDOW_SIZE = 20;

/** Keeps one outlier, such as a long tafsir of a two-letter verse, from deciding a window. */
const MAX_VERSE_MISMATCH = 1;

/** Sums, over a window, how far the text's verse lengths are from a fixed multiple of the Arabic's. */
function measureLengthMismatch(lengths: number[], arabicLengths: number[]): number {
  const logRatios = lengths.map((length, index) => Math.log(length / (arabicLengths[index] ?? 1)));
  const mean = logRatios.reduce((sum, ratio) => sum + ratio, 0) / logRatios.length;
  return logRatios.reduce(
    (sum, ratio) => sum + Math.min(Math.abs(ratio - mean), MAX_VERSE_MISMATCH),
    0,
  );
}

/**
 * Throws when a run of verses is shifted by one. Verse lengths follow the Arabic's, so a shifted
 * run fits the lengths of the neighbouring Arabic verses much better than its own.
 */
export function validateAlignment(textId: string, verses: string[], arabic: string[]): void {
  const lengths = verses.map((text) => text.length);
  const arabicLengths = arabic.map((text) => text.length);
  for (let start = 1; start + ALIGNMENT_WINDOW_SIZE < verses.length; start += 1) {
    const end = start + ALIGNMENT_WINDOW_SIZE;
    const measureShift = (shift: number): number =>
      measureLengthMismatch(
        lengths.slice(start, end),
        arabicLengths.slice(start + shift, end + shift),
      );
    if (Math.min(measureShift(-1), measureShift(1)) * 2 < measureShift(0)) {
      throw new Error(`${textId} is shifted against the Arabic near ${VERSE_KEYS[start]}`);
    }
  }
}
