import { Redirect, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { Screen, ScreenHeader } from '@/components';
import { PlayerBar } from '@/features/audio';
import { useFormatter } from '@/i18n';
import { useRecord } from '@/storage';

import { dailyEntryCollection } from './entries';
import { EntryParts } from './EntryParts';
import { VerseHero, VerseHeroSkeleton } from './VerseHero';

export function PastDayScreen(): ReactElement {
  const { entryId } = useLocalSearchParams<{ entryId: string }>();
  const { formatDate } = useFormatter();
  const entry = useRecord(dailyEntryCollection, entryId).data;
  if (entry === null) return <Redirect href="/days" />;

  return (
    <Screen
      header={<ScreenHeader title={entry ? formatDate(entry.date, 'weekdayDayMonth') : ''} />}
      bottomBar={<PlayerBar />}
      testID="past-day-screen"
    >
      {entry ? <VerseHero entry={entry} /> : <VerseHeroSkeleton />}
      {entry?.status === 'ready' && <EntryParts entry={entry} />}
    </Screen>
  );
}
