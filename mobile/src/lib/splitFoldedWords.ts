import rules from '@manhal/corpus/content/folding.json';

const REPLACEMENTS: Record<string, string> = rules.replacements;
const HONORIFIC = new RegExp(`[${rules.honorificSigns}]`, 'g');
const REMOVED = new RegExp(`[${rules.removedCharacters}]`, 'g');
const REPLACED = new RegExp(Object.keys(REPLACEMENTS).join('|'), 'g');
const ELISION = new RegExp(`\\b(${rules.elisions.join('|')})[${rules.apostrophes}]`, 'g');
const APOSTROPHE = new RegExp(`[${rules.apostrophes}]`, 'g');
const WORD = new RegExp(`[${rules.wordCharacters}]+`, 'g');

/** Returns words without case, accents, vowel marks or keyboard variants, as the server does. */
export function splitFoldedWords(text: string): string[] {
  const foldedText = text
    .replace(HONORIFIC, ' ')
    .normalize('NFKD')
    .toLowerCase()
    .replace(REMOVED, '')
    .replace(REPLACED, (match) => REPLACEMENTS[match] ?? match)
    .replace(ELISION, '$1 ')
    .replace(APOSTROPHE, '');
  return foldedText.match(WORD) ?? [];
}
