import type { ReactElement } from 'react';

import { Screen } from '@/components';
import { RecitationPrefetcher } from '@/features/audio';
import { useWorries } from '@/features/profile';
import { CrisisNotice } from '@/features/safety';
import { useToday } from '@/hooks/useToday';

import { CompleteDayButton } from './CompleteDayButton';
import { EntryParts } from './EntryParts';
import { MissingText } from './MissingText';
import { TodayHeader } from './TodayHeader';
import { useDailyEntry } from './useDailyEntry';
import { VerseHero, VerseHeroSkeleton } from './VerseHero';
import { WeekSection } from './WeekSection';

export function TodayScreen(): ReactElement {
  const today = useToday();
  const { worries } = useWorries();
  const { entry, ...request } = useDailyEntry(today);

  return (
    <Screen isTab testID="today-screen">
      <TodayHeader today={today} />
      <CrisisNotice text={worries} />
      {entry ? <VerseHero entry={entry} /> : <VerseHeroSkeleton />}
      {entry?.status === 'ready' ? <EntryParts entry={entry} /> : <MissingText {...request} />}
      {entry && <CompleteDayButton today={today} />}
      <WeekSection today={today} />
      {entry && <RecitationPrefetcher verseKeys={[entry.verseKey, ...entry.upcomingVerseKeys]} />}
    </Screen>
  );
}
