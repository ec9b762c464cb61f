import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import { PageHeader, Screen } from '@/components';
import { isCrisisText } from '@/features/safety';
import { countCharacters } from '@/lib/countCharacters';
import { parseReference } from '@/quran';

import { CrisisResults } from './CrisisResults';
import { QueryResults } from './QueryResults';
import { useRecentSearches } from './recentSearches';
import { ReferenceResults } from './ReferenceResults';
import { SearchField } from './SearchField';
import { MAX_QUERY_LENGTH } from './searchResult';
import { Suggestions } from './Suggestions';
import { SurahLink } from './SurahLink';
import { useQueryInput } from './useQueryInput';

const isSearchable = (text: string): boolean =>
  text !== '' && countCharacters(text) <= MAX_QUERY_LENGTH;

export function SearchScreen(): ReactElement {
  const { t } = useTranslation();
  const input = useQueryInput();
  const { addQuery } = useRecentSearches();
  const { query } = input;
  const reference = useMemo(() => parseReference(query), [query]);
  const isCrisis = useMemo(() => isCrisisText(query), [query]);
  const clearQuery = (): void => input.submitText('');

  function saveTypedText(): void {
    const text = input.text.trim();
    if (isSearchable(text) && !isCrisisText(text)) addQuery(text);
  }

  function selectSuggestion(text: string): void {
    Keyboard.dismiss();
    input.submitText(text);
  }

  function renderBody(): ReactElement {
    if (isCrisis) return <CrisisResults query={query} onClear={clearQuery} />;
    if (!isSearchable(query)) return <Suggestions onSelect={selectSuggestion} />;
    const isBareSurahName = reference?.kind === 'surah' && !reference.isExplicit;
    if (reference && !isBareSurahName)
      return <ReferenceResults key={query} reference={reference} onClear={clearQuery} />;
    return (
      <QueryResults query={query} onClear={clearQuery}>
        {isBareSurahName && <SurahLink surahNumber={reference.surahNumber} />}
      </QueryResults>
    );
  }

  return (
    <Screen
      isTab
      isScrollable={false}
      header={<PageHeader title={t('tabs.search')} />}
      testID="search-screen"
    >
      <SearchField input={input} onFinish={saveTypedText} />
      {renderBody()}
    </Screen>
  );
}
