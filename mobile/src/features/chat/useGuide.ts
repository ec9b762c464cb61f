import { skipToken, useQuery, useQueryClient } from '@tanstack/react-query';

import { streamChatAnswer } from '@/api/chatStream';
import { useRunWithQuota } from '@/features/billing';
import { useProfile } from '@/features/profile';
import { useReportSaveFailure } from '@/hooks/useReportSaveFailure';
import { findCitedKeys } from '@/quran';
import { useServices } from '@/services';
import { useRecordStore } from '@/storage';

import { listMessageIds, saveAnswer, saveQuestion, type Question } from './conversations';
import { buildChatRequest, getAnswerId, type Exchange } from './exchanges';
import { messageCollection, type Message } from './records';

/** A conversation's latest exchange. It is in the query cache, so it outlives the screen. */
interface LiveExchange extends Exchange {
  answer: Message;
  controller: AbortController;
}

interface Guide {
  /** Resolves once the question is saved, with false if it could not be. */
  askQuestion(question: Question): Promise<boolean>;
  requestAnswer(question: Message): Promise<void>;
  stopAnswer(conversationId: string): void;
}

const buildLiveKey = (conversationId: string): string[] => ['liveExchange', conversationId];

export function useLiveExchange(conversationId: string): LiveExchange | undefined {
  return useQuery<LiveExchange>({ queryKey: buildLiveKey(conversationId), queryFn: skipToken })
    .data;
}

export function useGuide(): Guide {
  const queryClient = useQueryClient();
  const store = useRecordStore();
  const profile = useProfile();
  const { clock } = useServices();
  const runWithQuota = useRunWithQuota();
  const reportSaveFailure = useReportSaveFailure();

  function stopAnswer(conversationId: string): void {
    queryClient.getQueryData<LiveExchange>(buildLiveKey(conversationId))?.controller.abort();
  }

  async function requestAnswer(question: Message): Promise<void> {
    const { conversationId } = question;
    const controller = new AbortController();
    let answer: Message = {
      ...question,
      id: getAnswerId(question),
      role: 'assistant',
      text: '',
      language: profile.uiLanguage,
      citedVerseKeys: [],
      status: 'sending',
      createdAt: clock.getNow().toISOString(),
    };

    function updateAnswer(changes: Partial<Message>, error?: unknown): void {
      answer = { ...answer, ...changes };
      const live: LiveExchange = { question, answer, error, controller };
      queryClient.setQueryData(buildLiveKey(conversationId), live);
    }

    // The server streams only checked citations, so a stopped answer keeps those that arrived.
    function appendText(fragment: string): void {
      const text = answer.text + fragment;
      updateAnswer({ text, citedVerseKeys: findCitedKeys(text), status: 'streaming' });
    }

    updateAnswer({});
    try {
      const ids = await listMessageIds(store, conversationId);
      const request = buildChatRequest(
        question,
        await store.getRecords(messageCollection, ids),
        profile,
      );
      const options = { signal: controller.signal, onToken: appendText };
      const result = await runWithQuota(() => streamChatAnswer(request, options));
      updateAnswer({ ...result, status: 'done' });
    } catch (error) {
      if (controller.signal.aborted) updateAnswer({ status: 'done' });
      else updateAnswer({ status: 'error' }, error);
    }
    await saveAnswer(store, answer).catch(reportSaveFailure);
  }

  async function askQuestion(question: Question): Promise<boolean> {
    try {
      void requestAnswer(await saveQuestion(store, question, profile.uiLanguage, clock.getNow()));
      return true;
    } catch {
      reportSaveFailure();
      return false;
    }
  }

  return { askQuestion, requestAnswer, stopAnswer };
}
