import { useQuery } from '@tanstack/react-query';

import { hasErrorCode } from '@/api/errors';
import { getDailyEntry } from '@/api/generated';
import { loadEngagementSignals } from '@/features/activity';
import { useRunWithQuota } from '@/features/billing';
import { useProfile, useWorries } from '@/features/profile';
import { countDaysBetween, type LocalDate } from '@/lib/localDate';
import { useRecord, useRecordStore, type RecordStore } from '@/storage';

import { buildDailyRequest } from './dailyRequest';
import { buildEntryId, dailyEntryCollection, getEntryDate, type Entry } from './entries';
import { buildProvisionalEntry } from './provisionalEntry';

const NO_REPEAT_DAYS = 60;

interface DailyOutcome {
  entry: Entry;
  /** Why `entry` is provisional. */
  error: unknown;
}

export interface DailyEntryState {
  /** Undefined until there is a verse to show. */
  entry: Entry | undefined;
  isLoading: boolean;
  error: unknown;
  retry(): void;
}

/** Returns the entries within the no-repeat window of `date`, newest first. */
async function loadRecentEntries(store: RecordStore, date: LocalDate): Promise<Entry[]> {
  const entryIds = await store.listIds(dailyEntryCollection);
  const recentIds = entryIds.filter(
    (id) => Math.abs(countDaysBetween(getEntryDate(id), date)) <= NO_REPEAT_DAYS,
  );
  return store.getRecords(dailyEntryCollection, recentIds.reverse());
}

/** A stored, ready entry is shown without a request. Otherwise there is always a verse to show. */
export function useDailyEntry(date: LocalDate): DailyEntryState {
  const store = useRecordStore();
  const profile = useProfile();
  const worries = useWorries();
  const runWithQuota = useRunWithQuota();
  const entryId = buildEntryId(date, profile.uiLanguage);
  const stored = useRecord(dailyEntryCollection, entryId);
  const isStoredReady = stored.data?.status === 'ready';

  async function resolveEntry(): Promise<DailyOutcome> {
    const recentEntries = await loadRecentEntries(store, date);
    const engagementSignals = await loadEngagementSignals(store);
    const request = buildDailyRequest({ date, profile, worries, recentEntries, engagementSignals });
    const outcome = await runWithQuota(() => getDailyEntry(request)).then(
      (entry) => ({ entry, error: null }),
      (error: unknown) => ({ entry: buildProvisionalEntry(date, profile, recentEntries), error }),
    );
    // A full disk does not hide the verse: the entry is shown from memory.
    await Promise.allSettled([
      store.updateRecord(dailyEntryCollection, entryId, (current) =>
        current?.status === 'ready' ? current : outcome.entry,
      ),
    ]);
    return outcome;
  }

  const request = useQuery({
    queryKey: ['daily', store.owner, entryId],
    queryFn: resolveEntry,
    enabled: !stored.isPending && !isStoredReady,
    // Resuming and reconnecting retry a missing text, but never reopen the paywall.
    staleTime: ({ state: { data } }) =>
      data?.entry.status === 'ready' || hasErrorCode(data?.error, 'quota_exceeded') ? Infinity : 0,
  });

  return {
    entry: isStoredReady
      ? (stored.data ?? undefined)
      : (request.data?.entry ?? stored.data ?? undefined),
    isLoading: stored.isPending || request.isFetching,
    error: request.data?.error ?? request.error,
    retry: () => void request.refetch(),
  };
}
