import { EDITIONS } from './editions';
import { readErrata } from './errata';
import { findMergedRanges } from './merged-ranges';
import { DIVISIONS, SURAHS } from './metadata';
import { repairEdition } from './repairs';
import { readArabic, readEdition, readSearchSpelling } from './sources';
import { normalizeSearchSpelling } from './text';
import { convertTransliteration } from './transliteration';
import { validateAlignment, validateVerses } from './validation';

export function buildEdition(editionId: string): string[] {
  return repairEdition(editionId, readEdition(editionId), readErrata()[editionId] ?? []);
}

/** Returns the content of every file of build/, by relative path. Throws on any defect. */
export function buildCorpusFiles(): Record<string, unknown> {
  const arabic = readArabic();
  const texts = [
    { id: 'arabic', path: 'arabic.json', verses: arabic },
    {
      id: 'search-spelling',
      path: 'search-spelling.json',
      verses: readSearchSpelling().map(normalizeSearchSpelling),
    },
    {
      id: 'en/transliteration',
      path: 'transliteration.json',
      verses: buildEdition('en/transliteration').map(convertTransliteration),
    },
  ];
  const editions = EDITIONS.map((edition) => ({ ...edition, verses: buildEdition(edition.id) }));

  for (const { id, verses } of [...texts, ...editions]) {
    validateVerses(id, verses);
    validateAlignment(id, verses, arabic);
  }

  const mergedRanges = editions
    .filter(({ isDisplayed }) => isDisplayed)
    .map(({ language, verses, kind }) => [language, findMergedRanges(verses, kind)] as const)
    .filter(([, ranges]) => ranges.length > 0);

  return {
    ...Object.fromEntries([...texts, ...editions].map(({ path, verses }) => [path, verses])),
    'manifest.json': EDITIONS,
    'merged-ranges.json': Object.fromEntries(mergedRanges),
    'surahs.json': SURAHS,
    'divisions.json': DIVISIONS,
  };
}
