import { launchSignedIn, waitUntilSynced } from '../support/accounts';
import type { AppDriver } from '../support/AppDriver';
import { API_URL, WEB_URL } from '../support/environment';
import { expect, test } from '../support/test';

const UUID_PATTERN = /[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}/;
const ADVERTISING_ID = '6d92078a-8246-4ba4-ae5b-76104861e7dc';
const WORRIES = 'My landlord Zebulon wants me out';

/** Records the address, headers and body of each request, and each socket frame. */
function captureTraffic({ page }: AppDriver) {
  const traffic: { url: string; content: string }[] = [];
  page.on('request', (request) => {
    if (request.url().startsWith(WEB_URL) || !request.url().startsWith('http')) return;
    const content = JSON.stringify([request.url(), request.headers(), request.postData()]);
    traffic.push({ url: request.url(), content });
  });
  page.on('websocket', (socket) =>
    socket.on('framesent', ({ payload }) =>
      traffic.push({ url: socket.url(), content: `${payload}` }),
    ),
  );
  return traffic;
}

/** Sends the app to the background, which flushes its usage events, and returns that request. */
async function flushUsageEvents({ page }: AppDriver) {
  const request = page.waitForRequest(`${API_URL}/events`);
  await page.evaluate(() => {
    Object.defineProperty(document, 'visibilityState', { value: 'hidden', configurable: true });
    document.dispatchEvent(new Event('visibilitychange'));
  });
  return request;
}

test('without consent, traffic reaches only the API and holds no tracking identifier', async ({
  app,
}) => {
  const traffic = captureTraffic(app);
  await launchSignedIn(app);
  await waitUntilSynced(app);

  const request = await flushUsageEvents(app);

  expect((await request.response())?.status()).toBe(202);
  expect(request.postDataJSON()).toEqual({
    events: ['appOpened', 'todayOpened', 'settingsOpened'],
    country: 'US',
  });
  expect(JSON.stringify(await request.allHeaders())).not.toMatch(/authorization|cookie|timezone/i);
  expect(new Set(traffic.map(({ url }) => new URL(url).host))).toEqual(
    new Set([new URL(API_URL).host]),
  );
  // The test login's name is a UUID, and only the sign-in request carries it.
  const afterSignIn = traffic.filter(({ url }) => !url.endsWith('/auth/apple'));
  expect(afterSignIn.filter(({ content }) => UUID_PATTERN.test(content))).toEqual([]);
});

test('with consent, usage events carry the advertising identifier and no token', async ({
  app,
}) => {
  await app.launch({ url: '/settings' });
  await app.tap('tracking-consent');
  await expect(app.find('tracking-consent')).toBeChecked();

  const request = await flushUsageEvents(app);

  expect(request.postDataJSON().advertisingId).toBe(ADVERTISING_ID);
  expect(await request.headerValue('authorization')).toBeNull();
});

test('withdrawing the system permission ends tracking', async ({ app }) => {
  await app.launch({ url: '/settings' });
  await app.tap('tracking-consent');
  await expect(app.find('tracking-consent')).toBeChecked();
  await app.setSwitches({ deniesPermissions: true });

  const request = await flushUsageEvents(app);

  expect(request.postDataJSON()).not.toHaveProperty('advertisingId');
});

for (const [sharesWorries, expectedUrls] of [
  [true, [`${API_URL}/daily`]],
  [false, []],
] as const) {
  test(`worries ${sharesWorries ? 'appear only in POST /daily' : 'are never sent without agreement'}`, async ({
    app,
  }) => {
    const traffic = captureTraffic(app);
    const dailyResponse = app.page.waitForResponse(`${API_URL}/daily`);
    await launchSignedIn(app, {
      records: { worries: { current: { worries: WORRIES, sharesWorries } } },
    });
    await dailyResponse;
    await waitUntilSynced(app);
    await flushUsageEvents(app);

    const urls = traffic.filter(({ content }) => content.includes('Zebulon')).map(({ url }) => url);

    expect([...new Set(urls)]).toEqual(expectedUrls);
  });
}
