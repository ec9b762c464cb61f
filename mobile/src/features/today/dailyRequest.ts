import type { DailyRequest, EngagementSignal } from '@/api/generated';
import type { Profile, Worries } from '@/features/profile';
import type { LocalDate } from '@/lib/localDate';

import type { Entry } from './entries';

const MAX_RECENT_KEY_COUNT = 200;

interface DailyRequestInput {
  date: LocalDate;
  profile: Profile;
  worries: Worries;
  /** Newest first. */
  recentEntries: Entry[];
  engagementSignals: EngagementSignal[];
}

export function buildDailyRequest({
  date,
  profile,
  worries,
  recentEntries,
  engagementSignals,
}: DailyRequestInput): DailyRequest {
  const otherDayKeys = recentEntries
    .filter((entry) => entry.date !== date)
    .map((entry) => entry.verseKey);
  return {
    date,
    language: profile.uiLanguage,
    knowledgeLevel: profile.knowledgeLevel,
    topics: profile.topics,
    primaryTopic: profile.primaryTopic,
    intention: profile.intention,
    relationshipLevel: profile.relationshipLevel,
    lifeSituation: profile.lifeSituation,
    mood: profile.mood,
    moodDate: profile.moodDate,
    quality: profile.quality,
    journalStyle: profile.journalStyle,
    verseLength: profile.verseLength,
    worries: worries.sharesWorries && worries.worries ? worries.worries : undefined,
    engagementSignals,
    recentVerseKeys: [...new Set(otherDayKeys)].slice(0, MAX_RECENT_KEY_COUNT),
    // A verse that the user has already seen today stays today's verse.
    verseKey: recentEntries.find((entry) => entry.date === date)?.verseKey,
  };
}
