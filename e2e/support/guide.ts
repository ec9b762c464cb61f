import { readFileSync } from 'node:fs';
import path from 'node:path';

import type { Topic } from '@/api/generated';

import type { AppDriver, LaunchOptions } from './AppDriver';
import { ROOT_DIRECTORY } from './environment';
import { setUsage } from './usage';
import { encodeEvents } from '../../dev/api/guide';

interface TopicTexts {
  starterQuestions: [string, ...string[]];
  journalPrompts: { reflective: [string, ...string[]] };
  personalDuas: [string, ...string[]];
}

/** Returns the content library's texts for `topic`, in the language of `app`. */
export function loadTopicTexts(app: AppDriver, topic: Topic): TopicTexts {
  const file = path.join(ROOT_DIRECTORY, `corpus/content/${app.language}/topics.json`);
  return JSON.parse(readFileSync(file, 'utf8'))[topic];
}

export function getStarterQuestion(app: AppDriver, topic: Topic): string {
  return loadTopicTexts(app, topic).starterQuestions[0];
}

export async function openNewThread(app: AppDriver, options: LaunchOptions = {}): Promise<void> {
  await app.launch({ url: '/chat', ...options });
  await app.tap('new-conversation');
  await app.waitFor('thread-introduction');
}

/** Today's entry loads first, since it would otherwise open the paywall itself. */
export async function openVerseOverQuota(app: AppDriver, url: string): Promise<void> {
  await app.launch();
  await app.waitFor('reflection');
  await setUsage(app, 10);
  await app.navigate(url);
  await app.waitFor('verse-detail-screen');
}

export async function sendMessage(app: AppDriver, text: string): Promise<void> {
  await app.find('message-input').fill(text);
  await app.tap('send');
}

/** Makes the next launch's chat requests deliver `text` and then stay open, as a slow model does. */
export async function stallAnswersAfter(app: AppDriver, text: string): Promise<void> {
  await app.page.addInitScript(
    (body) => {
      const fetchFromServer = window.fetch;
      window.fetch = async (url, init) => {
        if (!String(url).endsWith('/chat')) return fetchFromServer(url, init);
        const stream = new ReadableStream({
          start(controller) {
            controller.enqueue(new TextEncoder().encode(body));
            init?.signal?.addEventListener('abort', () => controller.error(init.signal?.reason));
          },
        });
        return new Response(stream);
      };
    },
    encodeEvents([{ type: 'token', text }]),
  );
}
