import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { setSwitches } from '../../../../dev/switches';
import { renderApp } from '../../../../dev/testing/renderApp';

jest.mock('expo-crypto', () => ({ randomUUID: () => Math.random().toString(16).slice(2) }));

const CREATED_AT = '2027-01-14T09:00:00.000Z';
const RECORDS = {
  conversations: { c: { id: 'c', title: 'Hope', createdAt: CREATED_AT, updatedAt: CREATED_AT } },
  messages: {
    c_00000: {
      id: 'c_00000',
      conversationId: 'c',
      role: 'user',
      text: 'An earlier question',
      citedVerseKeys: [],
      status: 'done',
      createdAt: CREATED_AT,
    },
  },
};

async function pressButton(testId: string): Promise<void> {
  fireEvent.press(await screen.findByTestId(testId));
}

async function typeMessage(text: string): Promise<void> {
  fireEvent.changeText(await screen.findByTestId('message-input'), text);
}

/** Jest has no layout, and the thread waits for its height. */
async function layOutThread(): Promise<void> {
  const layout = { x: 0, y: 0, width: 390, height: 600 };
  fireEvent(await screen.findByTestId('exchange-list'), 'layout', { nativeEvent: { layout } });
}

test('an answer shows the stored verse that it cites', async () => {
  await renderApp({ url: '/conversation/new' });
  await typeMessage('Can I be forgiven?');

  await pressButton('send');
  await layOutThread();

  expect(await screen.findByTestId('verse-card-39:53')).toHaveTextContent(/do not despair/);
});

test('a retry replaces the failed answer', async () => {
  await renderApp({ url: '/conversation/new', switches: { apiFault: 'generationFailure' } });
  await typeMessage('hope');
  await pressButton('send');
  await layOutThread();
  await screen.findByTestId('answer-failure');
  await act(() => setSwitches({ apiFault: 'none' }));

  fireEvent.press(screen.getByText('Try again'));

  expect(await screen.findByTestId('answer-done')).toBeOnTheScreen();
  expect(screen.getAllByTestId('question')).toHaveLength(1);
});

test('a message above 1,000 characters cannot be sent', async () => {
  await renderApp({ url: '/conversation/new' });

  await typeMessage('a'.repeat(1001));

  expect(screen.getByTestId('send')).toBeDisabled();
});

test('a message that cannot be saved stays in the field', async () => {
  await renderApp({ url: '/conversation/new' });
  await typeMessage('hope');
  await act(() => setSwitches({ isStorageFull: true }));

  await pressButton('send');

  expect(await screen.findByText(/could not be saved/)).toBeOnTheScreen();
  expect(screen.getByTestId('message-input')).toHaveDisplayValue('hope');
});

test('offline, history is readable and crisis text still gets the notice', async () => {
  await renderApp({ url: '/conversation/c', records: RECORDS, switches: { isOffline: true } });
  await layOutThread();

  await typeMessage('I want to die');

  expect(screen.getByText('An earlier question')).toBeOnTheScreen();
  expect(await screen.findByTestId('crisis-notice')).toBeOnTheScreen();
  expect(screen.getByTestId('send')).toBeDisabled();
});

test('an English title stays left-to-right in the Arabic interface', async () => {
  await renderApp({ url: '/chat', records: RECORDS, profile: { uiLanguage: 'ar' } });

  const title = await screen.findByText(RECORDS.conversations.c.title);

  expect(title).toHaveStyle({ writingDirection: 'ltr' });
});

test('a renamed conversation shows its new title', async () => {
  await renderApp({ url: '/chat', records: RECORDS });
  await pressButton('conversation-options');
  await pressButton('rename-conversation');
  fireEvent.changeText(screen.getByTestId('conversation-title'), ' Exams ');

  await pressButton('save-title');

  expect(await screen.findByText('Exams')).toBeOnTheScreen();
});

test('deleting a conversation deletes its messages', async () => {
  const { keyValueStore } = await renderApp({ url: '/chat', records: RECORDS });
  await pressButton('conversation-options');
  await pressButton('delete-conversation');

  await pressButton('confirm');

  await waitFor(() => expect(screen.queryByTestId('conversation-row')).toBeNull());
  expect(await keyValueStore.getAllKeys()).not.toContain('manhal/guest/record/messages/c_00000');
});
