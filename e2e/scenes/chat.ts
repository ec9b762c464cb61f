import type { AppDriver } from '../support/AppDriver';
import {
  getStarterQuestion,
  openNewThread,
  sendMessage,
  stallAnswersAfter,
} from '../support/guide';
import type { Scenes } from '../support/scenes';
import { setUsage } from '../support/usage';

async function openAnswer(app: AppDriver, text?: string): Promise<void> {
  await openNewThread(app);
  await sendMessage(app, text ?? getStarterQuestion(app, 'forgiveness'));
  await app.waitFor('answer-done');
}

async function openList(app: AppDriver): Promise<void> {
  const topics = ['forgiveness', 'provision', 'family'] as const;
  const conversations = topics.map((topic, index) => {
    const createdAt = `2027-01-0${index + 1}T09:30:00.000Z`;
    const title = getStarterQuestion(app, topic).slice(0, 60);
    return [topic, { id: topic, title, createdAt, updatedAt: createdAt }];
  });
  await app.launch({ url: '/chat', records: { conversations: Object.fromEntries(conversations) } });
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
