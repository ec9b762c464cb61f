import { activeDateCollection } from '@/features/activity';
import { bookmarkCollection } from '@/features/bookmarks';
import { challengeCollection, type Challenge } from '@/features/challenges';
import { conversationCollection, messageCollection } from '@/features/chat';
import { journalCollection } from '@/features/journal';
import { profileCollection } from '@/features/profile';
import { dailyEntryCollection } from '@/features/today';
import { defineConflictRule, mergeFields, type ConflictRules } from '@/storage';

import { keepBothTexts } from './journalConflict';

// A device that was offline sees missed days that another device filled, so `lapsed` ranks low.
const STATUS_RANKS: Record<Challenge['status'], number> = {
  active: 0,
  lapsed: 1,
  abandoned: 2,
  completed: 3,
};

/** Every synced collection is listed here and in the server's `SYNCED_COLLECTIONS`. */
export const CONFLICT_RULES: ConflictRules = {
  // A new phone's profile has no base, so the account's answers replace its onboarding answers.
  ...defineConflictRule(profileCollection, mergeFields),
  ...defineConflictRule(activeDateCollection, ({ local, remote }) => ({
    merged: { ...remote, completedAt: remote.completedAt ?? local.completedAt },
  })),
  ...defineConflictRule(dailyEntryCollection, ({ local, remote }) => ({
    merged: local.status === 'ready' && remote.status !== 'ready' ? local : remote,
  })),
  ...defineConflictRule(journalCollection, keepBothTexts),
  ...defineConflictRule(challengeCollection, ({ local, remote }) => ({
    merged: {
      ...(STATUS_RANKS[local.status] > STATUS_RANKS[remote.status] ? local : remote),
      isCelebrated: local.isCelebrated || remote.isCelebrated,
    },
  })),
  ...defineConflictRule(bookmarkCollection, mergeFields),
  ...defineConflictRule(conversationCollection, mergeFields),
  // The fields of an answer belong together, so one version wins whole.
  ...defineConflictRule(messageCollection, ({ local, remote }) => ({
    merged: local.status === 'done' && remote.status !== 'done' ? local : remote,
  })),
};
