import situations from '@manhal/corpus/content/situations.json';
import type { ReactElement } from 'react';

import { CrisisNotice } from '@/features/safety';

import { ResultList } from './ResultList';

const VERSE_COUNT = 3;
const MATCHES = situations
  .filter(({ id }) => id === 'hopelessness')
  .flatMap(({ verseKeys }) => verseKeys.slice(0, VERSE_COUNT))
  .map((verseKey) => ({ verseKey, matchedWords: [] }));

/** The query is not searched: it stays on the phone, and its words would match the wrong verses. */
export function CrisisResults({ query }: { query: string }): ReactElement {
  return (
    <ResultList matches={MATCHES} showsWholeVerses>
      <CrisisNotice text={query} />
    </ResultList>
  );
}
