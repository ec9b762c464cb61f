import { screen, within } from '@testing-library/react-native';

import { renderApp } from '../../../../dev/testing/renderApp';

test('a conversation says that the guide is not a religious authority', async () => {
  await renderApp({ url: '/conversation/new' });

  expect(await screen.findByTestId('authority-notice')).toHaveTextContent(
    /not a religious authority.*scholar/,
  );
});

test.each(['reflection', 'journal-prompt', 'dua'])(
  'the %s is labelled as AI-written',
  async (testId) => {
    await renderApp({ profile: { dailyMinutes: 20 } });

    const section = within(await screen.findByTestId(testId));

    expect(section.getByText('AI-written')).toBeOnTheScreen();
  },
);

test('worries about self-harm show the crisis notice on Today, also when they are not shared', async () => {
  const worries = { current: { worries: 'I want to kill myself', sharesWorries: false } };

  await renderApp({ records: { worries } });

  expect(await screen.findByTestId('crisis-notice')).toBeOnTheScreen();
});
