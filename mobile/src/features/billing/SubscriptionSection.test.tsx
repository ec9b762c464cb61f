import { fireEvent, screen } from '@testing-library/react-native';

import { renderApp } from '../../../../dev/testing/renderApp';

test('Settings shows the remaining AI calls of the day', async () => {
  await renderApp({ url: '/settings' });

  expect(await screen.findByText(/7 of 10/)).toBeOnTheScreen();
});

test('Restore in Settings reports a store account without a subscription', async () => {
  await renderApp({ url: '/settings' });

  fireEvent.press(await screen.findByTestId('restore'));

  expect(await screen.findByTestId('purchase-result')).toHaveTextContent(/no active subscription/);
});
