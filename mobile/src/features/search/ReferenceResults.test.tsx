import { fireEvent, screen } from '@testing-library/react-native';

import { renderApp } from '../../../../dev/testing/renderApp';

test('a reference beyond the last surah says that no such verse exists', async () => {
  await renderApp({ url: '/search' });

  fireEvent.changeText(await screen.findByTestId('search-field'), '115:1');

  expect(await screen.findByTestId('search-no-such-verse')).toHaveTextContent(/has 114 surahs/);
});
