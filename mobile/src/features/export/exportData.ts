import { activeDateCollection, computeStreak, type Streak } from '@/features/activity';
import { bookmarkCollection } from '@/features/bookmarks';
import { challengeCollection, settleChallenges, type Challenge } from '@/features/challenges';
import {
  conversationCollection,
  messageCollection,
  type Conversation,
  type Message,
} from '@/features/chat';
import {
  draftCollection,
  journalCollection,
  type JournalDraft,
  type JournalEntry,
} from '@/features/journal';
import { toLocalDate, type LocalDate } from '@/lib/localDate';
import type { RecordStore } from '@/storage';

/** The JSON file. Raise `formatVersion` when a field is removed or changes its meaning. */
export interface ExportData {
  formatVersion: 1;
  exportedAt: string;
  journal: JournalEntry[];
  journalDrafts: JournalDraft[];
  bookmarks: { verseKey: string; createdAt: string }[];
  progress: { streak: Streak; activeDates: LocalDate[]; challenges: Challenge[] };
  conversations: (Conversation & { messages: Message[] })[];
}

async function loadConversations(store: RecordStore): Promise<ExportData['conversations']> {
  const conversations = await store.listRecords(conversationCollection);
  const threads = new Map(
    conversations
      .sort((first, second) => Date.parse(first.createdAt) - Date.parse(second.createdAt))
      .map((conversation) => [conversation.id, { ...conversation, messages: [] as Message[] }]),
  );
  for (const message of await store.listRecords(messageCollection)) {
    threads.get(message.conversationId)?.messages.push(message);
  }
  return [...threads.values()];
}

export async function loadExportData(store: RecordStore, now: Date): Promise<ExportData> {
  const activeDates = await store.listIds(activeDateCollection);
  const storedChallenges = await store.listRecords(challengeCollection);
  return {
    formatVersion: 1,
    exportedAt: now.toISOString(),
    journal: await store.listRecords(journalCollection),
    journalDrafts: await store.listRecords(draftCollection),
    bookmarks: await store.listRecords(bookmarkCollection),
    progress: {
      streak: computeStreak(activeDates),
      activeDates,
      challenges: settleChallenges(storedChallenges, activeDates, toLocalDate(now)),
    },
    conversations: await loadConversations(store),
  };
}
