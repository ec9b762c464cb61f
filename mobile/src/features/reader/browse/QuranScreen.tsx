import { useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet, View } from 'react-native';

import {
  Column,
  EmptyState,
  IconButton,
  PageHeader,
  Screen,
  SegmentedControl,
  TextField,
} from '@/components';
import { useLanguage } from '@/i18n';
import { SCREEN_MARGIN, spacing } from '@/theme';

import { ContinueReadingCard } from './ContinueReadingCard';
import { JuzRow, SurahRow } from './DivisionRow';
import { filterJuzs, filterSurahs } from './filter';

type Division = 'surahs' | 'juzs';

export function QuranScreen(): ReactElement {
  const { t } = useTranslation();
  const { code } = useLanguage();
  const [division, setDivision] = useState<Division>('surahs');
  const [filterText, setFilterText] = useState('');
  const matches = useMemo(
    () => (division === 'surahs' ? filterSurahs : filterJuzs)(filterText, code),
    [division, filterText, code],
  );
  const clearFilter = { label: t('reader.clearFilter'), onPress: () => setFilterText('') };

  const header = (
    <Column gap="lg" style={styles.header}>
      <TextField
        icon="search"
        label={t('reader.filter')}
        placeholder={t('reader.filter')}
        value={filterText}
        onChangeText={setFilterText}
        autoCorrect={false}
        maxFontSizeMultiplier={1.3}
        returnKeyType="search"
        accessory={
          filterText !== '' && (
            <View style={styles.clear}>
              <IconButton variant="plain" icon="x" {...clearFilter} />
            </View>
          )
        }
        testID="surah-filter"
      />
      {filterText === '' && <ContinueReadingCard />}
      <SegmentedControl<Division>
        label={t('reader.browseBy')}
        options={[
          { value: 'surahs', label: t('reader.surahs') },
          { value: 'juzs', label: t('reader.juzs') },
        ]}
        value={division}
        onChange={setDivision}
      />
    </Column>
  );

  return (
    <Screen
      isTab
      isScrollable={false}
      header={<PageHeader title={t('tabs.quran')} />}
      testID="quran-screen"
    >
      {/* FlashList 2.0 throws on the layout event of a row that the filter has just removed. */}
      <FlatList
        data={matches}
        keyExtractor={({ number }) => `${division}-${number}`}
        renderItem={({ item }) =>
          division === 'surahs' ? <SurahRow {...item} /> : <JuzRow number={item.number} />
        }
        ListHeaderComponent={header}
        ListEmptyComponent={
          <EmptyState
            icon="search"
            title={t('reader.noMatchTitle')}
            message={t('reader.noMatchMessage')}
            action={clearFilter}
            testID="no-surah-match"
          />
        }
        keyboardDismissMode="on-drag"
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.content}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: SCREEN_MARGIN, paddingBottom: spacing.xl },
  clear: { marginEnd: -spacing.md },
  header: { paddingVertical: spacing.sm },
});
