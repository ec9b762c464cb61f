import { act, fireEvent, screen } from '@testing-library/react-native';
import { router } from 'expo-router';

import { renderApp } from '../../../../dev/testing/renderApp';

/**
 * react-native-screens sets the iOS navigation controller's direction, and with it the edge of the
 * back swipe, from each screen's header configuration, also when the header is hidden.
 */
function listSwipeDirections(): string[] {
  const configs = screen.UNSAFE_root.findAll(({ type }) => type === 'RNSScreenStackHeaderConfig');
  return [...new Set<string>(configs.map(({ props }) => props.direction))];
}

test.each([
  ['en', 'ltr'],
  ['ar', 'rtl'],
  ['ur', 'rtl'],
] as const)('the back swipe of Verse detail in %s is %s', async (uiLanguage, direction) => {
  await renderApp({ url: '/verse/2:255', profile: { uiLanguage } });

  await screen.findByTestId('verse-detail-screen');

  expect(listSwipeDirections()).toEqual([direction]);
});

test('choosing Urdu mirrors the back swipe without a restart', async () => {
  await renderApp({ url: '/settings' });
  fireEvent.press(await screen.findByTestId('answer-uiLanguage'));
  fireEvent.press(await screen.findByTestId('option-ur'));
  fireEvent.press(await screen.findByTestId('finish-question'));
  await screen.findByText('ترتیبات');

  act(() => router.push('/verse/2:255'));
  await screen.findByTestId('verse-detail-screen');

  expect(listSwipeDirections()).toEqual(['rtl']);
});
