import { z } from 'zod';

import { LANGUAGE_CODES } from '@/i18n';
import { countCharacters } from '@/lib/countCharacters';
import { isVerseKey } from '@/quran';
import { defineCollection } from '@/storage';

export const MAX_TITLE_LENGTH = 60;
export const MAX_MESSAGE_LENGTH = 1000;

const verseKeySchema = z.string().refine(isVerseKey);

const conversationSchema = z.object({
  id: z.string(),
  title: z.string().refine((title) => countCharacters(title) <= MAX_TITLE_LENGTH),
  createdAt: z.iso.datetime(),
  updatedAt: z.iso.datetime(),
});

const messageSchema = z.object({
  id: z.string(),
  conversationId: z.string(),
  role: z.enum(['user', 'assistant']),
  text: z.string(),
  /** The interface language when the message was written. */
  language: z.enum(LANGUAGE_CODES).default('en'),
  /** For a question, the verses that it was asked about. */
  citedVerseKeys: z.array(verseKeySchema),
  /** An answer is stored only once it has ended, so a force-quit cannot leave one streaming. */
  status: z.enum(['sending', 'streaming', 'done', 'error']),
  /** Null for a question, and for an answer that was stopped or failed. */
  category: z.enum(['guidance', 'ruling', 'crisis']).nullable().default(null),
  createdAt: z.iso.datetime(),
});

export type Conversation = z.infer<typeof conversationSchema>;
export type Message = z.infer<typeof messageSchema>;

export const conversationCollection = defineCollection({
  name: 'conversations',
  schema: conversationSchema,
  isSynced: true,
});

/** Ids start with the conversation's id, and sort in the order of the thread. */
export const messageCollection = defineCollection({
  name: 'messages',
  schema: messageSchema,
  isSynced: true,
});
