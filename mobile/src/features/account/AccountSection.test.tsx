import { screen } from '@testing-library/react-native';

import { renderApp } from '../../../../dev/testing/renderApp';

test('a guest is not offered sign-out', async () => {
  await renderApp({ url: '/settings' });

  await screen.findByTestId('delete-account');

  expect(screen.queryByTestId('sign-out')).toBeNull();
});
