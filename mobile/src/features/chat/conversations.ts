import { randomUUID } from 'expo-crypto';

import { isCrisisText } from '@/features/safety';
import { getTranslator, type Language } from '@/i18n';
import { countCharacters } from '@/lib/countCharacters';
import { formatReference, type VerseKey } from '@/quran';
import type { RecordStore } from '@/storage';

import {
  conversationCollection,
  MAX_TITLE_LENGTH,
  messageCollection,
  type Message,
} from './records';

export interface Question {
  conversationId: string;
  text: string;
  verseKeys?: VerseKey[];
}

export function getMessagePrefix(conversationId: string): string {
  return `${conversationId}_`;
}

/** Shortens a first question at a word boundary. */
export function buildTitle(text: string): string {
  const title = text.trim().replace(/\s+/g, ' ');
  if (countCharacters(title) <= MAX_TITLE_LENGTH) return title;
  const start = Array.from(title).slice(0, MAX_TITLE_LENGTH - 1);
  return `${start.join('').replace(/ [^ ]*$/, '')}…`;
}

function chooseTitle({ text, citedVerseKeys: [verseKey], language }: Message): string {
  // A title is visible in the list, also to someone who looks over the user's shoulder.
  if (isCrisisText(text)) return getTranslator(language)('tabs.chat');
  return buildTitle(verseKey ? formatReference(verseKey, language) : text);
}

export async function listMessageIds(
  store: RecordStore,
  conversationId: string,
): Promise<string[]> {
  const ids = await store.listIds(messageCollection);
  return ids.filter((id) => id.startsWith(getMessagePrefix(conversationId)));
}

/** Stores a question, and with the first one its conversation. */
export async function saveQuestion(
  store: RecordStore,
  { conversationId, text, verseKeys = [] }: Question,
  language: Language,
  now: Date,
): Promise<Message> {
  const createdAt = now.toISOString();
  // A count orders the thread whatever the clock does. The random part separates two devices.
  const position = String((await listMessageIds(store, conversationId)).length).padStart(5, '0');
  const message: Message = {
    id: `${getMessagePrefix(conversationId)}${position}_${randomUUID().slice(0, 8)}`,
    conversationId,
    role: 'user',
    text,
    language,
    citedVerseKeys: verseKeys,
    status: 'done',
    category: null,
    createdAt,
  };
  await store.updateRecord(conversationCollection, conversationId, (current) => ({
    ...(current ?? { id: conversationId, title: chooseTitle(message), createdAt }),
    updatedAt: createdAt,
  }));
  await store.putRecord(messageCollection, message.id, message);
  return message;
}

/** Stores nothing if the conversation was deleted while the answer streamed. */
export async function saveAnswer(store: RecordStore, answer: Message): Promise<void> {
  if (await store.getRecord(conversationCollection, answer.conversationId)) {
    await store.putRecord(messageCollection, answer.id, answer);
  }
}

export async function deleteConversation(
  store: RecordStore,
  conversationId: string,
): Promise<void> {
  // The conversation goes last, so an interrupted deletion leaves no unreachable message.
  for (const id of await listMessageIds(store, conversationId)) {
    await store.deleteRecord(messageCollection, id);
  }
  await store.deleteRecord(conversationCollection, conversationId);
}
