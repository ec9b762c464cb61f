import { applyErrata, type Erratum } from './errata';
import { getVerseIndex, getVerseText } from './metadata';
import { normalizeText } from './text';

type RepairRule = (verses: string[]) => string[];

export function repairHausaLetters(text: string): string {
  return text
    .replaceAll('¡', 'Ƙ')
    .replaceAll('¦', 'Ɗ')
    .replaceAll('¥', 'Ɓ')
    .replace(/1(?=\p{L})/gu, 'l');
}

/** In the source 27:48 ends with 27:49, 27:49 to 27:54 hold the next verse, and 27:55 is "49.". */
export function realignHausaSurah27(verses: string[]): string[] {
  const joinedText = getVerseText(verses, '27:48');
  const splitOffset = joinedText.indexOf('Suka ce:');
  if (splitOffset < 0 || getVerseText(verses, '27:55') !== '49.') {
    throw new Error('ha/gumi 27:48-55 does not have the expected misalignment');
  }
  return verses
    .toSpliced(getVerseIndex('27:55'), 1)
    .toSpliced(
      getVerseIndex('27:48'),
      1,
      joinedText.slice(0, splitOffset),
      joinedText.slice(splitOffset),
    );
}

const REPAIR_RULES: Record<string, RepairRule> = {
  'ha/gumi': (verses) => realignHausaSurah27(verses).map(repairHausaLetters),
  // Windows-1252 punctuation that was decoded as Latin-1.
  'en/hilali': (verses) =>
    verses.map((text) => text.replaceAll('\u0085', '…').replaceAll('\u0094', '”')),
  // The first verse of a surah opens with an introduction to the whole surah, in double brackets.
  'id/muntakhab': (verses) => verses.map((text) => text.replace(/^\[\[.*\]\]/, '')),
  // Some verses are followed by a tab and an English translation.
  'tr/ates': (verses) => verses.map((text) => text.replace(/\t.*/, '')),
};

/** Errata are applied last, so they match normalised text under its correct verse key. */
export function repairEdition(editionId: string, verses: string[], errata: Erratum[]): string[] {
  const repaired = REPAIR_RULES[editionId]?.(verses) ?? verses;
  return applyErrata(repaired.map(normalizeText), errata);
}
