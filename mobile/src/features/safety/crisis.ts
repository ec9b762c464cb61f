import rules from '@manhal/corpus/content/safety-rules.json';
import terms from '@manhal/corpus/content/safety-terms.json';
import safety from '@manhal/corpus/content/safety.json';

import { splitFoldedWords } from '@/lib/splitFoldedWords';

type PhrasesByLanguage = Record<string, string[]>;

// A letter typed three times or more for emphasis, as in "dieee".
const ELONGATION = /([^0-9])\1{2,}/g;

const phrasesByKind: Record<string, PhrasesByLanguage> = { ...safety, ...terms };
const patternsByKind = new Map<string, RegExp>();

/** Compiles the phrases of every language. The syntax is described in docs/guide.md. */
function compilePhrases(phrasesByLanguage: PhrasesByLanguage): RegExp {
  const alternatives = Object.values(phrasesByLanguage)
    .flat()
    .join('|')
    // The space that folding leaves after a French elision is optional: "jai" is "j'ai".
    .replace(/[^ ()|?!^$*~-]+/g, (literal) => splitFoldedWords(literal).join('-'))
    .replace(/\((?!\?)/g, '(?:')
    .replaceAll('*', '[^ ]*')
    .replaceAll(' ~', '(?: [^ ]+){0,4}')
    .replaceAll('-', ' ?');
  return new RegExp(`(?:^| )[وف]?(?:${alternatives})(?= |$)`, 'g');
}

/** Compiles on first use, to keep the cost out of startup. */
function getPattern(kind: string): RegExp {
  const phrases = phrasesByKind[kind];
  if (!phrases) throw new Error(`Unknown phrase kind: ${kind}`);
  const pattern = patternsByKind.get(kind) ?? compilePhrases(phrases);
  patternsByKind.set(kind, pattern);
  return pattern;
}

/** Whether `text` speaks of self-harm or of danger to anyone, in any of the nine languages. */
export function isCrisisText(text: string): boolean {
  if (text === '') return false;
  const foldedText = splitFoldedWords(text)
    .join(' ')
    .replace(ELONGATION, '$1')
    .replace(getPattern('crisisExceptions'), ' _');
  const hasTerm = (term: string): boolean => foldedText.search(getPattern(term)) >= 0;
  return (
    hasTerm('crisis') ||
    rules.crisis.some(({ all, none }) => all.every(hasTerm) && !none.some(hasTerm))
  );
}
