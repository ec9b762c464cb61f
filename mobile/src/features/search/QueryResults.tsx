import { type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Card, EmptyState, ErrorState, SectionLabel, Skeleton, SkeletonLines } from '@/components';

import { OfflineNotice } from './OfflineNotice';
import { ResultList } from './ResultList';
import { useSearch } from './useSearch';

interface QueryResultsProps {
  query: string;
  onClear(): void;
  /** Shown above the results. */
  children?: ReactNode;
}

function ResultSkeleton(): ReactElement {
  return (
    <Card testID="search-skeleton">
      <Skeleton width="40%" height={18} />
      <SkeletonLines lineCount={4} />
    </Card>
  );
}

export function QueryResults({ query, onClear, children }: QueryResultsProps): ReactElement {
  const { t } = useTranslation();
  const { data, error, isFetching, isPlaceholderData, refetch } = useSearch(query);
  const matches = data?.matches;
  const hasMatches = matches !== undefined && matches.length > 0;

  function renderStatus(): ReactElement {
    if (hasMatches)
      return <SectionLabel label={t('search.verseCount', { count: matches.length })} />;
    if (error && !isFetching) return <ErrorState error={error} onRetry={refetch} />;
    if (!data || isPlaceholderData) {
      return (
        <>
          <ResultSkeleton />
          <ResultSkeleton />
        </>
      );
    }
    return (
      <EmptyState
        icon="search"
        title={t('search.noResultsTitle')}
        message={t(data.isLocal ? 'search.noLocalResultsMessage' : 'search.noResultsMessage')}
        action={{ label: t('search.startOver'), onPress: onClear }}
        testID="search-no-results"
      />
    );
  }

  return (
    // New results start at the top.
    <ResultList key={data?.query} matches={matches}>
      {data?.isLocal && <OfflineNotice onRetry={refetch} />}
      {children}
      {renderStatus()}
    </ResultList>
  );
}
