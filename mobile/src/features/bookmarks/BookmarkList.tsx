import { useRouter } from 'expo-router';
import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet, View } from 'react-native';

import { Card, Column, EmptyState, ErrorState, SectionLabel, SkeletonLines } from '@/components';
import { useRecordIds } from '@/storage';
import { SCREEN_MARGIN, spacing } from '@/theme';

import { bookmarkCollection, sortInMushafOrder } from './bookmark';
import { BookmarkCard } from './BookmarkCard';

/** Fills its parent. `header` scrolls with the list, inside the screen's margins. */
export function BookmarkList({ header }: { header: ReactElement }): ReactElement {
  const { t } = useTranslation();
  const router = useRouter();
  const { data: ids, error, isPending, refetch } = useRecordIds(bookmarkCollection);
  const verseKeys = useMemo(() => sortInMushafOrder(ids ?? []), [ids]);

  function renderEmptyList(): ReactElement {
    if (error) return <ErrorState error={error} onRetry={refetch} />;
    if (isPending) {
      return (
        <Card>
          <SkeletonLines lineCount={4} />
        </Card>
      );
    }
    return (
      <EmptyState
        icon="bookmark"
        title={t('bookmarks.emptyTitle')}
        message={t('bookmarks.emptyMessage')}
        action={{ label: t('bookmarks.emptyAction'), onPress: () => router.navigate('/search') }}
        testID="no-bookmarks"
      />
    );
  }

  return (
    <FlatList
      data={verseKeys}
      keyExtractor={(verseKey) => verseKey}
      renderItem={({ item }) => (
        <View style={styles.item}>
          <BookmarkCard verseKey={item} />
        </View>
      )}
      ListHeaderComponent={
        <Column gap="lg" style={styles.item}>
          {header}
          {verseKeys.length > 0 && (
            <SectionLabel label={t('bookmarks.count', { count: verseKeys.length })} />
          )}
        </Column>
      }
      ListEmptyComponent={renderEmptyList()}
      initialNumToRender={3}
      contentContainerStyle={styles.content}
      testID="bookmark-list"
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: SCREEN_MARGIN, paddingTop: spacing.sm, paddingBottom: spacing.xl },
  item: { paddingBottom: spacing.md },
});
