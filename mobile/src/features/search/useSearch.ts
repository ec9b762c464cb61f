import { keepPreviousData, useQuery, type UseQueryResult } from '@tanstack/react-query';

import { hasErrorCode } from '@/api/errors';
import { searchVerses } from '@/api/generated';
import { useReadingPreferences } from '@/features/verse';
import { useIsOnline } from '@/hooks/useIsOnline';
import { useLanguage } from '@/i18n';

import { searchOffline } from './offline/searchOffline';
import { RESULT_LIMIT, type SearchOutcome } from './searchResult';

/** Asks the server, or searches the phone's text when the server cannot be reached. */
export function useSearch(query: string): UseQueryResult<SearchOutcome> {
  const isOnline = useIsOnline();
  const interfaceLanguage = useLanguage().code;
  const { translationLanguage } = useReadingPreferences();

  async function searchLocally(): Promise<SearchOutcome> {
    const matches = await searchOffline(query, [translationLanguage, interfaceLanguage]);
    return { query, matches, isLocal: true };
  }

  async function searchRemotely(signal: AbortSignal): Promise<SearchOutcome> {
    const request = { query, language: translationLanguage, limit: RESULT_LIMIT };
    try {
      const { results } = await searchVerses(request, undefined, signal);
      return { query, matches: results, isLocal: false };
    } catch (error) {
      const isUnreachable =
        hasErrorCode(error, 'unreachable') || hasErrorCode(error, 'service_unavailable');
      if (signal.aborted || !isUnreachable) throw error;
      return searchLocally();
    }
  }

  return useQuery({
    // Each query has its own cache entry, so a late response cannot replace a newer one.
    queryKey: ['search', query, translationLanguage, interfaceLanguage, isOnline],
    queryFn: ({ signal }) => (isOnline ? searchRemotely(signal) : searchLocally()),
    staleTime: ({ state }) => (state.data?.isLocal ? 0 : Infinity),
    placeholderData: keepPreviousData,
  });
}
