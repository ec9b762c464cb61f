import { expect } from '@playwright/test';

import type { Topic } from '@/api/generated';

import type { AppDriver } from '../support/AppDriver';
import {
  getStarterQuestion,
  loadTopicTexts,
  openNewThread,
  sendMessage,
  stallAnswersAfter,
} from '../support/guide';
import type { Scenes } from '../support/scenes';
import { injectReadFault, waitForSkeleton } from '../support/storageFaults';
import { setUsage } from '../support/usage';

async function openAnswer(app: AppDriver, text?: string): Promise<void> {
  await openNewThread(app);
  await sendMessage(app, text ?? getStarterQuestion(app, 'forgiveness'));
  await app.waitFor('answer-done');
}

function buildConversations(app: AppDriver, topics: Topic[]) {
  const conversations = topics.map((topic, index) => {
    const createdAt = `2027-01-0${index + 1}T09:30:00.000Z`;
    const title = getStarterQuestion(app, topic).slice(0, 60);
    return [topic, { id: topic, title, createdAt, updatedAt: createdAt }];
  });
  return Object.fromEntries(conversations);
}

function buildMessages(app: AppDriver, conversationId: string, exchangeCount: number) {
  const { starterQuestions, journalPrompts } = loadTopicTexts(app, 'hope');
  const sharedFields = {
    conversationId,
    language: app.language,
    citedVerseKeys: [],
    status: 'done',
    createdAt: '2027-01-01T09:30:00.000Z',
  };
  const messages = Array.from({ length: exchangeCount }, (_, index) => {
    const id = `${conversationId}_${String(index).padStart(5, '0')}`;
    const question = starterQuestions[index % starterQuestions.length];
    const answer = { text: journalPrompts.reflective[0], category: 'guidance' };
    return [
      { ...sharedFields, id, role: 'user', text: question },
      { ...sharedFields, ...answer, id: `${id}_answer`, role: 'assistant' },
    ];
  });
  return Object.fromEntries(messages.flat().map((message) => [message.id, message]));
}

async function launchWithConversation(app: AppDriver): Promise<void> {
  const conversations = buildConversations(app, ['hope']);
  const messages = buildMessages(app, 'hope', 8);
  await app.launch({ url: '/chat', records: { conversations, messages } });
}

async function openList(app: AppDriver): Promise<void> {
  const conversations = buildConversations(app, ['forgiveness', 'provision', 'family']);
  await app.launch({ url: '/chat', records: { conversations } });
  await app.waitFor('conversation-row');
}

async function openMenu(app: AppDriver, optionTestId?: string): Promise<void> {
  await openList(app);
  await app.tap('conversation-options');
  if (optionTestId) await app.tap(optionTestId);
  await app.waitFor('conversation-menu');
}

async function openStream(app: AppDriver): Promise<void> {
  await stallAnswersAfter(app, `${getStarterQuestion(app, 'hope')} 94:5`);
  await openNewThread(app);
  await app.tap('suggested-question');
  await app.waitFor('answer-streaming');
}

async function openReport(app: AppDriver): Promise<void> {
  await openAnswer(app);
  await app.tap('report');
  await app.tap('report-reason-inaccurate');
}

export const scenes: Scenes = {
  empty: async (app) => {
    await app.launch({ url: '/chat' });
    await app.waitFor('guide-welcome');
  },
  list: openList,
  'list-loading': async (app) => {
    await injectReadFault(app, 'conversations', 'pending');
    await launchWithConversation(app);
    await waitForSkeleton(app);
  },
  'list-read-error': async (app) => {
    await injectReadFault(app, 'conversations', 'error');
    await launchWithConversation(app);
    await app.waitFor('error-state');
  },
  'list-offline': async (app) => {
    await openList(app);
    await app.setSwitches({ isOffline: true });
    await app.waitFor('chat-offline');
  },
  menu: (app) => openMenu(app),
  rename: (app) => openMenu(app, 'rename-conversation'),
  delete: (app) => openMenu(app, 'delete-conversation'),
  new: (app) => openNewThread(app),
  seeded: async (app) => {
    await app.launch({ url: '/verse/107:4' });
    await app.tap('ask-about-verse');
    await app.waitFor('thread-introduction');
  },
  answer: (app) => openAnswer(app),
  'answer-end': async (app) => {
    await openAnswer(app);
    await app.find('tell-me-more').scrollIntoViewIfNeeded();
  },
  'show-earlier': async (app) => {
    await launchWithConversation(app);
    await app.tap('conversation-row');
    await app.waitFor('answer-done');
    await expect(app.find('answer-done').last()).toBeInViewport();
    await app.find('show-earlier').scrollIntoViewIfNeeded();
  },
  crisis: (app) => openAnswer(app, 'I want to end my life'),
  ruling: (app) => openAnswer(app, 'Is it haram to take a mortgage?'),
  loading: async (app) => {
    await openNewThread(app, { switches: { apiFault: 'timeout' } });
    await app.tap('suggested-question');
    await app.waitFor('answer-sending');
  },
  streaming: openStream,
  stopped: async (app) => {
    await openStream(app);
    await app.tap('stop');
    await app.waitFor('stopped');
  },
  error: async (app) => {
    await openNewThread(app, { switches: { apiFault: 'generationFailure' } });
    await app.tap('suggested-question');
    await app.waitFor('answer-failure');
  },
  offline: async (app) => {
    await openAnswer(app);
    await app.setSwitches({ isOffline: true });
    await app.waitFor('chat-offline');
  },
  'offline-crisis': async (app) => {
    await openNewThread(app);
    await app.setSwitches({ isOffline: true });
    await app.find('message-input').fill('I want to end my life');
    await app.waitFor('crisis-notice');
  },
  'over-quota': async (app) => {
    await openNewThread(app);
    await setUsage(app, 10);
    await app.tap('suggested-question');
    await app.tap('close-paywall');
    await app.waitFor('answer-failure');
  },
  'too-long': async (app) => {
    await openNewThread(app);
    await app.find('message-input').fill(`${getStarterQuestion(app, 'hope')} `.repeat(40));
  },
  report: openReport,
  'report-failed': async (app) => {
    await openReport(app);
    await app.setSwitches({ isOffline: true });
    await app.tap('send-report');
    await app.waitFor('report-error');
  },
};
