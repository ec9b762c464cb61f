import { focusManager } from '@tanstack/react-query';
import { act, fireEvent, screen } from '@testing-library/react-native';

import type { Entitlement } from '@/api/generated';

import { fetchFromStandIn } from '../../../../dev/api';
import { respondWithError, respondWithJson } from '../../../../dev/api/responses';
import { renderApp } from '../../../../dev/testing/renderApp';

type Routes = Record<string, () => Response | Promise<Response>>;

function buildRoutes(state: Entitlement['state'], { store = 'apple', aiCalls = 3 } = {}): Routes {
  const isSubscriber = state === 'active' || state === 'gracePeriod';
  const dailyLimit = isSubscriber ? 200 : 10;
  return {
    '/purchase/entitlement': () =>
      respondWithJson({
        state,
        store,
        isSubscriber,
        productId: 'manhal.plus.yearly',
        expiresAt: null,
        willRenew: true,
      }),
    '/usage': () =>
      respondWithJson({
        date: '2027-01-15',
        aiCalls,
        dailyLimit,
        isSubscriber,
        resetsAt: '2027-01-16T00:00:00Z',
      }),
  };
}

async function renderPaywall(routes: Routes) {
  const fetch = async (path: string, init?: RequestInit) =>
    routes[path]?.() ?? fetchFromStandIn(path, init);
  await renderApp({ url: '/paywall', services: { http: { baseUrl: '', fetch } } });
}

afterEach(() => {
  focusManager.setFocused(undefined);
  jest.restoreAllMocks();
});

test.each([
  ['onHold', /Update your payment method/],
  ['paused', /Resume your subscription/],
] as const)('the %s state is explained instead of the plans', async (state, expectedText) => {
  await renderPaywall(buildRoutes(state));

  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
  expect(screen.queryByTestId('subscribe')).toBeNull();
});

test('Manage subscription opens the store', async () => {
  const openURL = jest.spyOn(jest.requireMock('expo-linking'), 'openURL').mockResolvedValue(true);
  await renderPaywall(buildRoutes('onHold'));

  fireEvent.press(await screen.findByTestId('manage-subscription'));

  expect(openURL).toHaveBeenCalledWith('https://apps.apple.com/account/subscriptions');
});

test('a subscription from another store has a notice instead of Manage subscription', async () => {
  await renderPaywall(buildRoutes('paused', { store: 'google' }));

  expect(await screen.findByTestId('managed-elsewhere')).toBeOnTheScreen();
  expect(screen.queryByTestId('manage-subscription')).toBeNull();
});

test('a suspended subscriber over quota sees when the allowance renews', async () => {
  await renderPaywall(buildRoutes('onHold', { aiCalls: 10 }));

  await screen.findByTestId('paywall-suspended');

  expect(await screen.findByText(/Your allowance renews/)).toBeOnTheScreen();
});

test('returning from the store shows the resumed subscription', async () => {
  const routes = buildRoutes('onHold', { aiCalls: 10 });
  await renderPaywall(routes);
  await screen.findByText(/Your allowance renews/);
  act(() => focusManager.setFocused(false));
  Object.assign(routes, buildRoutes('active'));

  act(() => focusManager.setFocused(true));

  expect(await screen.findByTestId('paywall-subscribed')).toBeOnTheScreen();
});

test('an expired subscription is offered the plans', async () => {
  await renderPaywall(buildRoutes('expired'));

  expect(await screen.findByTestId('subscribe')).toBeOnTheScreen();
});

test('the plans stay hidden while the entitlement request is pending', async () => {
  await renderPaywall({ '/purchase/entitlement': () => new Promise(() => undefined) });
  await screen.findByTestId('paywall-offer');

  await act(() => jest.advanceTimersByTimeAsync(1000));

  expect(screen.getByTestId('plans-loading')).toBeOnTheScreen();
});

test('the plans appear when the entitlement request fails', async () => {
  await renderPaywall({ '/purchase/entitlement': () => respondWithError(404, 'not_found') });

  expect(await screen.findByTestId('subscribe')).toBeOnTheScreen();
});
