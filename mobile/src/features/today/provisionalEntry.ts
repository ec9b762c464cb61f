import type { Topic } from '@/api/generated';
import type { Profile } from '@/features/profile';
import { countDaysBetween, type LocalDate } from '@/lib/localDate';
import type { VerseKey } from '@/quran';

import type { Entry } from './entries';

const WELCOME_VERSE_KEY = '13:28';

function getPoolTopics(verseKey: VerseKey): Topic[] {
  const pool: Partial<
    Record<VerseKey, Topic[]>
  > = require('@manhal/corpus/content/daily-verses.json');
  return pool[verseKey] ?? [];
}

/** Returns the verses that the newest entry before `date` planned for `date` and the days after. */
function findPlan(date: LocalDate, recentEntries: Entry[]): VerseKey[] {
  const planningEntry = recentEntries.find((entry) => entry.date < date);
  return (
    planningEntry?.upcomingVerseKeys.slice(countDaysBetween(planningEntry.date, date) - 1) ?? []
  );
}

/** Returns a well-known verse that was not shown recently, on one of `topics` when there is one. */
function selectBundledVerse(topics: Topic[], recentEntries: Entry[]): VerseKey {
  const familiarKeys: VerseKey[] = require('@manhal/corpus/content/familiar-verses.json');
  const shownKeys = new Set(recentEntries.map(({ verseKey }) => verseKey));
  const candidates = [WELCOME_VERSE_KEY, ...familiarKeys].filter(
    (verseKey) => !shownKeys.has(verseKey),
  );
  const onTopicKey = candidates.find((verseKey) =>
    getPoolTopics(verseKey).some((topic) => topics.includes(topic)),
  );
  return onTopicKey ?? candidates[0] ?? WELCOME_VERSE_KEY;
}

/** Returns the entry to show when the server gives none. `recentEntries` is newest first. */
export function buildProvisionalEntry(
  date: LocalDate,
  profile: Profile,
  recentEntries: Entry[],
): Entry {
  const withoutText = {
    date,
    language: profile.uiLanguage,
    status: 'pending',
    reflection: '',
  } as const;
  const sameDayEntry = recentEntries.find((entry) => entry.date === date);
  if (sameDayEntry) {
    const { verseKey, topic, selectionReason, upcomingVerseKeys } = sameDayEntry;
    return { ...withoutText, verseKey, topic, selectionReason, upcomingVerseKeys };
  }

  const [plannedKey, ...upcomingVerseKeys] = findPlan(date, recentEntries);
  const verseKey = plannedKey ?? selectBundledVerse(profile.topics, recentEntries);
  const verseTopics = getPoolTopics(verseKey);
  const chosenTopic = verseTopics.find((topic) => profile.topics.includes(topic));
  const topic = chosenTopic ?? verseTopics[0] ?? 'peace';
  const selectionReason = { kind: chosenTopic ? 'topic' : 'discovery', topic } as const;
  return { ...withoutText, verseKey, topic, selectionReason, upcomingVerseKeys };
}
