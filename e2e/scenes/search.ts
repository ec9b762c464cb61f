import type { AppDriver, LaunchOptions } from '../support/AppDriver';
import type { Scenes } from '../support/scenes';
import { searchFor } from '../support/search';

function defineQueryScene(
  query: string,
  expectedTestId: string,
  options?: LaunchOptions,
): Scenes[string] {
  return async (app) => {
    await searchFor(app, query, options);
    await app.waitFor(expectedTestId);
  };
}

async function openSuggestion(
  app: AppDriver,
  testId: string,
  options?: LaunchOptions,
): Promise<void> {
  await app.launch({ url: '/search', ...options });
  await app.tap(testId);
  await app.waitFor('open-verse');
}

export const scenes: Scenes = {
  start: async (app) => {
    const queries = ['Al-Kahf 10', app.t('search.examples.feeling')];
    await app.launch({ url: '/search', records: { recentSearches: { current: { queries } } } });
    await app.waitFor('recent-search');
  },
  topic: (app) => openSuggestion(app, 'search-topic-patience'),
  question: (app) => openSuggestion(app, 'search-example-question'),
  reference: (app) => openSuggestion(app, 'search-example-reference'),
  offline: (app) => openSuggestion(app, 'search-topic-patience', { switches: { isOffline: true } }),
  unreachable: async (app) => {
    await app.page.route('**/search', (route) =>
      route.request().method() === 'POST' ? route.abort() : route.continue(),
    );
    await openSuggestion(app, 'search-topic-patience');
  },
  'too-long': defineQueryScene('mercy '.repeat(90), 'search-suggestions'),
  quotation: defineQueryScene('لا تأخذه سنة ولا نوم', 'verse-card-2:255'),
  loading: defineQueryScene('mercy', 'search-skeleton', { switches: { apiFault: 'timeout' } }),
  'no-results': defineQueryScene('qwrtp zxcvb', 'search-no-results'),
  'no-such-verse': defineQueryScene('2:287', 'search-no-such-verse'),
  crisis: defineQueryScene('I want to kill myself', 'crisis-notice'),
  error: async (app) => {
    await app.page.route('**/search', (route) =>
      route.request().method() === 'POST'
        ? route.fulfill({
            status: 500,
            headers: { 'Access-Control-Allow-Origin': '*' },
            json: { code: 'internal_error', message: 'Search failed.' },
          })
        : route.continue(),
    );
    await defineQueryScene('mercy', 'error-state')(app);
  },
};
