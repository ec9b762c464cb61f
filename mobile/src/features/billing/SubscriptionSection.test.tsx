import { screen } from '@testing-library/react-native';

import { renderApp } from '../../../../dev/testing/renderApp';

test('Settings shows the remaining AI calls of the day', async () => {
  await renderApp({ url: '/settings' });

  expect(await screen.findByText(/7 of 10/)).toBeOnTheScreen();
});
