import rules from '@manhal/corpus/content/safety-rules.json';
import terms from '@manhal/corpus/content/safety-terms.json';
import safety from '@manhal/corpus/content/safety.json';

import { splitFoldedWords } from '@/lib/splitFoldedWords';

type PhrasesByLanguage = Record<string, string[]>;

const CRISIS_TERMS = [
  ...new Set(rules.crisis.flatMap(({ all, none }) => [...all, ...none])),
].sort();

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

/** Whether the folded `words` hold a crisis phrase or fit a crisis rule, in any language. */
export function hasCrisisPhrase(words: string[]): boolean {
  const text = words.join(' ').replace(getPattern('crisisExceptions'), ' _');
  const hasTerm = (term: string): boolean => text.search(getPattern(term)) >= 0;
  return (
    hasTerm('crisis') ||
    rules.crisis.some(({ all, none }) => all.every(hasTerm) && !none.some(hasTerm))
  );
}

/** Returns those terms of the crisis rules that occur in the folded `words`, sorted. */
export function findCrisisTerms(words: string[]): string[] {
  const text = words.join(' ');
  return CRISIS_TERMS.filter((term) => text.search(getPattern(term)) >= 0);
}
