import { join } from 'node:path';
import { z } from 'zod';

import { CORPUS_DIRECTORY, readJson } from './files';
import { getVerseIndex, getVerseText } from './metadata';

const erratumSchema = z.object({ verseKey: z.string(), find: z.string(), replace: z.string() });
export type Erratum = z.infer<typeof erratumSchema>;

export const ERRATA_PATH = join(CORPUS_DIRECTORY, 'errata.json');

/** Returns the errata by edition id. */
export function readErrata(): Record<string, Erratum[]> {
  return readJson(ERRATA_PATH, z.record(z.string(), z.array(erratumSchema)));
}

/** Throws unless each erratum matches exactly once, so that a changed source is noticed. */
export function applyErrata(verses: string[], errata: Erratum[]): string[] {
  const corrected = [...verses];
  for (const { verseKey, find, replace } of errata) {
    const parts = getVerseText(corrected, verseKey).split(find);
    if (parts.length !== 2) {
      throw new Error(
        `Erratum "${find}" matches ${verseKey} ${parts.length - 1} times, expected 1`,
      );
    }
    corrected[getVerseIndex(verseKey)] = parts.join(replace);
  }
  return corrected;
}
