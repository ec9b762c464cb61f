import { screen } from '@testing-library/react-native';

import { renderApp } from '../../../../dev/testing/renderApp';

test('an onboarded user sees the five tabs', async () => {
  await renderApp();

  expect(await screen.findAllByRole('tab')).toHaveLength(5);
});

test('an unknown link shows the not-found screen', async () => {
  await renderApp({ url: '/no-such-page' });

  expect(await screen.findByText('This page does not exist')).toBeOnTheScreen();
});

test.each([
  ['en', 'ltr'],
  ['ar', 'rtl'],
  ['ur', 'rtl'],
  ['bn', 'ltr'],
] as const)('the %s interface is laid out %s', async (uiLanguage, direction) => {
  await renderApp({ profile: { uiLanguage } });

  expect(await screen.findByTestId('direction-root')).toHaveStyle({ direction });
});
