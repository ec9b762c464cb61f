import { useDeferredValue, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet } from 'react-native';

import { Card, Column, EmptyState, ErrorState, SectionLabel, SkeletonLines } from '@/components';
import { useFormatter } from '@/i18n';
import { toLocalDate } from '@/lib/localDate';
import { useServices } from '@/services';
import { SCREEN_MARGIN, spacing } from '@/theme';

import { buildEntryId, parseEntryDate } from '../entry';
import { useOpenEntry } from '../useOpenEntry';
import { EntryCard } from './EntryCard';
import { JournalToolbar } from './JournalToolbar';
import { useEntryIds } from './useEntryIds';

const getMonth = (entryId?: string): string | undefined => entryId?.slice(0, 'YYYY-MM'.length);

/** Fills its parent. `header` scrolls with the list, inside the screen's margins. */
export function JournalList({ header }: { header: ReactElement }): ReactElement {
  const { t } = useTranslation();
  const { formatDate } = useFormatter();
  const { clock } = useServices();
  const openEntry = useOpenEntry();
  const [query, setQuery] = useState('');
  const appliedQuery = useDeferredValue(query);
  const { ids, error, retryLoading } = useEntryIds(appliedQuery);
  const isJournalEmpty = ids?.length === 0 && appliedQuery.trim() === '';

  function createEntry(): void {
    const now = clock.getNow();
    openEntry(buildEntryId(toLocalDate(now), now.getTime()));
  }

  function renderEntry({ item, index }: { item: string; index: number }): ReactElement {
    const date = parseEntryDate(item);
    const startsMonth = getMonth(item) !== getMonth(ids?.[index - 1]);
    return (
      <Column style={[styles.item, startsMonth && styles.month]}>
        {startsMonth && date && <SectionLabel label={formatDate(date, 'monthYear')} />}
        <EntryCard entryId={item} />
      </Column>
    );
  }

  function renderEmptyList(): ReactElement {
    if (error) return <ErrorState error={error} onRetry={retryLoading} />;
    if (!ids) {
      return (
        <Card>
          <SkeletonLines lineCount={5} />
        </Card>
      );
    }
    return isJournalEmpty ? (
      <EmptyState
        icon="edit-3"
        title={t('journal.emptyTitle')}
        message={t('journal.emptyMessage')}
        action={{ label: t('journal.newEntry'), onPress: createEntry }}
        testID="no-entries"
      />
    ) : (
      <EmptyState
        icon="search"
        title={t('journal.noMatchTitle')}
        message={t('journal.noMatchMessage')}
        action={{ label: t('journal.clearSearch'), onPress: () => setQuery('') }}
        testID="no-matching-entries"
      />
    );
  }

  // FlashList 2.0 throws when a row changes height while it is being removed.
  return (
    <FlatList
      data={ids ?? []}
      keyExtractor={(entryId) => entryId}
      renderItem={renderEntry}
      ListHeaderComponent={
        <Column gap="lg" style={styles.item}>
          {header}
          {!isJournalEmpty && (
            <JournalToolbar query={query} onChangeQuery={setQuery} onCreateEntry={createEntry} />
          )}
        </Column>
      }
      ListEmptyComponent={renderEmptyList()}
      // Each mounted row reads its entry.
      initialNumToRender={5}
      maxToRenderPerBatch={5}
      windowSize={7}
      automaticallyAdjustKeyboardInsets
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
      testID="journal-list"
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: SCREEN_MARGIN, paddingTop: spacing.sm, paddingBottom: spacing.xl },
  item: { paddingBottom: spacing.md },
  month: { paddingTop: spacing.sm },
});
