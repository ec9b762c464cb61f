import type { ChatRequest } from '@/api/generated';
import type { Profile } from '@/features/profile';

import type { Message } from './records';

const MAX_HISTORY_LENGTH = 20;

export interface Exchange {
  question: Message;
  /** Absent when the app was closed before the answer ended. */
  answer?: Message;
  /** Why the answer failed. Known only until the app closes. */
  error?: unknown;
}

/** A question has one answer id, so a retry replaces the earlier attempt. */
export function getAnswerId(question: Message): string {
  return `${question.id}_answer`;
}

export function isInProgress({ status }: Message): boolean {
  return status === 'sending' || status === 'streaming';
}

/** Pairs stored messages. `live` is ahead of storage, so it replaces its stored exchange. */
export function listExchanges(messages: Message[], live?: Exchange): Exchange[] {
  const messagesById = new Map(messages.map((message) => [message.id, message]));
  const exchanges = messages
    .filter(({ role, id }) => role === 'user' && id !== live?.question.id)
    .map((question): Exchange => ({ question, answer: messagesById.get(getAnswerId(question)) }));
  return [...exchanges, ...(live ? [live] : [])].sort((first, second) =>
    first.question.id < second.question.id ? -1 : 1,
  );
}

export function buildChatRequest(
  question: Message,
  messages: Message[],
  profile: Profile,
): ChatRequest {
  return {
    message: question.text,
    verseKeys: question.citedVerseKeys,
    language: profile.uiLanguage,
    knowledgeLevel: profile.knowledgeLevel,
    intention: profile.intention,
    topics: profile.topics,
    history: messages
      .filter(({ id, status, text }) => id < question.id && status === 'done' && text !== '')
      .slice(-MAX_HISTORY_LENGTH)
      .map(({ role, text, citedVerseKeys }) => ({ role, text, citedVerseKeys })),
  };
}
