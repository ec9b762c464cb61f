import situations from '@manhal/corpus/content/situations.json';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components';
import { CrisisNotice } from '@/features/safety';

import { QueryResults } from './QueryResults';
import { ResultList } from './ResultList';

const VERSE_COUNT = 3;
const MATCHES = situations
  .filter(({ id }) => id === 'hopelessness')
  .flatMap(({ verseKeys }) => verseKeys.slice(0, VERSE_COUNT))
  .map((verseKey) => ({ verseKey, matchedWords: [] }));

interface CrisisResultsProps {
  query: string;
  onClear(): void;
}

/** The query stays on the phone, since its words would match the wrong verses, unless the user asks. */
export function CrisisResults({ query, onClear }: CrisisResultsProps): ReactElement {
  const { t } = useTranslation();
  const [requestedQuery, setRequestedQuery] = useState<string>();
  const notice = <CrisisNotice text={query} />;

  if (requestedQuery === query) {
    return (
      <QueryResults query={query} onClear={onClear}>
        {notice}
      </QueryResults>
    );
  }
  const searchButton = (
    <Button
      label={t('search.searchAnyway')}
      variant="secondary"
      isCompact
      onPress={() => setRequestedQuery(query)}
    />
  );
  return (
    <ResultList matches={MATCHES} showsWholeVerses footer={searchButton}>
      {notice}
    </ResultList>
  );
}
