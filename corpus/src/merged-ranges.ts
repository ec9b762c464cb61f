import { SURAHS } from './metadata';

/** The Arabic of these two verses differs by one conjunction, so equal translations are no merge. */
const REPEATED_VERSE_RANGE = '94:5-6';

/** Returns the ranges, such as "2:219-220", whose verses all hold one entry of the edition. */
export function findMergedRanges(verses: string[], kind: 'translation' | 'tafsir'): string[] {
  const ranges: string[] = [];
  for (const { number, firstVerseIndex, verseCount } of SURAHS) {
    const texts = verses.slice(firstVerseIndex, firstVerseIndex + verseCount);
    let start = 0;
    for (let end = 1; end <= verseCount; end += 1) {
      if (texts[end] === texts[start]) continue;
      if (end - start > 1) ranges.push(`${number}:${start + 1}-${end}`);
      start = end;
    }
  }
  return kind === 'tafsir' ? ranges : ranges.filter((range) => range !== REPEATED_VERSE_RANGE);
}
