import type { ReactElement, ReactNode } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';

import { Column } from '@/components';
import { SCREEN_MARGIN, spacing } from '@/theme';

import { ResultCard } from './ResultCard';
import type { VerseMatch } from './searchResult';

interface ResultListProps {
  matches?: VerseMatch[];
  showsWholeVerses?: boolean;
  /** Scrolls with the list, above the verses. */
  children?: ReactNode;
  footer?: ReactElement;
}

/** The scrolling body of the Search tab, in every state. */
export function ResultList({
  matches,
  showsWholeVerses,
  children,
  footer,
}: ResultListProps): ReactElement {
  return (
    // FlashList 2.0 throws on the layout event of a row that a refetch has just removed.
    <FlatList
      data={matches}
      keyExtractor={({ verseKey }) => verseKey}
      renderItem={({ item }) => (
        <View style={styles.item}>
          <ResultCard {...item} isWhole={showsWholeVerses} />
        </View>
      )}
      ListHeaderComponent={<Column style={styles.item}>{children}</Column>}
      ListFooterComponent={footer}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      initialNumToRender={3}
      contentContainerStyle={styles.content}
      testID="search-list"
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: SCREEN_MARGIN, paddingTop: spacing.sm, paddingBottom: spacing.xl },
  item: { paddingBottom: spacing.md },
});
