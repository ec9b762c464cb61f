import safety from '@manhal/corpus/content/safety.json';

import { splitFoldedWords } from '@/lib/splitFoldedWords';

const foldText = (text: string): string => splitFoldedWords(text).join(' ');

/** Compiles the phrases of every language. The syntax is described in docs/guide.md. */
function compilePhrases(phrasesByLanguage: Record<string, string[]>): RegExp {
  const alternatives = Object.values(phrasesByLanguage)
    .flat()
    .join('|')
    .replace(/[^ ()|?!^$*~-]+/g, foldText)
    .replaceAll('*', '[^ ]*')
    .replaceAll(' ~', '(?: [^ ]+){0,4}')
    .replaceAll('-', ' ?');
  return new RegExp(`(?:^| )[وف]?(?:${alternatives})(?= |$)`, 'g');
}

// Compiled on first use, to keep the cost out of startup.
let patterns: { crisis: RegExp; exceptions: RegExp } | undefined;

/** Whether `text` speaks of self-harm or of danger to anyone, in any of the nine languages. */
export function isCrisisText(text: string): boolean {
  if (text === '') return false;
  patterns ??= {
    crisis: compilePhrases(safety.crisis),
    exceptions: compilePhrases(safety.crisisExceptions),
  };
  return foldText(text).replace(patterns.exceptions, ' _').search(patterns.crisis) >= 0;
}
