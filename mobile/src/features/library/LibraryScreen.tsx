import { useLocalSearchParams, useRouter } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Column, IconButton, PageHeader, Screen, SegmentedControl } from '@/components';
import { BookmarkList } from '@/features/bookmarks';
import { ChallengeList } from '@/features/challenges';
import { JournalList } from '@/features/journal';

import { StreakCard } from './StreakCard';

const SEGMENTS = ['bookmarks', 'journal', 'challenges'] as const;
const LISTS = { bookmarks: BookmarkList, journal: JournalList, challenges: ChallengeList };

export function LibraryScreen(): ReactElement {
  const { t } = useTranslation();
  const router = useRouter();
  const params = useLocalSearchParams<{ segment?: string }>();
  const segment = SEGMENTS.find((name) => name === params.segment) ?? 'bookmarks';
  const List = LISTS[segment];

  const calendarButton = (
    <IconButton
      icon="calendar"
      label={t('library.calendar')}
      onPress={() => router.push('/streak')}
      testID="open-calendar"
    />
  );
  const listHeader = (
    <Column gap="lg">
      <StreakCard />
      <SegmentedControl
        label={t('tabs.library')}
        options={SEGMENTS.map((value) => ({ value, label: t(`library.segments.${value}`) }))}
        value={segment}
        onChange={(value) => router.setParams({ segment: value })}
      />
    </Column>
  );

  return (
    <Screen
      isTab
      isScrollable={false}
      header={<PageHeader title={t('tabs.library')} actions={calendarButton} />}
      testID="library-screen"
    >
      <List header={listHeader} />
    </Screen>
  );
}
