import { fireEvent, screen, waitFor, within } from '@testing-library/react-native';
import { StyleSheet } from 'react-native';

import { palettes } from '@/theme';

import { QUESTION_STEPS } from './steps';
import { createTestServices } from '../../../../dev/testing/createTestServices';
import { renderApp } from '../../../../dev/testing/renderApp';

const listTestIds = (pattern: RegExp, root = screen): string[] =>
  root.getAllByTestId(pattern).map(({ props }) => props.testID);

const getStyle = (testId: string) => StyleSheet.flatten(screen.getByTestId(testId).props.style);

async function renderStep(onboardingStep: number, answers = {}) {
  await renderApp({
    profile: { onboardingStep, onboardingDone: false, ...answers },
    isSignedIn: false,
  });
  await screen.findByTestId(`step-${onboardingStep}`);
}

test('Back returns to the previous step, and the progress bar follows', async () => {
  await renderStep(4);

  fireEvent.press(screen.getByTestId('back'));

  await screen.findByTestId('step-3');
  expect(screen.getByRole('progressbar')).toHaveAccessibleName('3 of 24');
});

test('the name appears in the greeting', async () => {
  await renderApp({ profile: { name: 'Amina' } });

  expect(await screen.findByText('Salam, Amina')).toBeOnTheScreen();
});

test.each([
  ['new', 5],
  ['regular', 20],
])('relationshipLevel %s suggests %i minutes', async (relationshipLevel, minutes) => {
  await renderStep(17, { relationshipLevel });

  expect(screen.getByTestId(`option-${minutes}`)).toHaveTextContent(/suggested for you/);
});

test.each([
  ['fluent', ['arabic-text', 'translation']],
  ['none', ['translation', 'arabic-text']],
] as const)('arabicReading %s orders the daily verse as %j', async (arabicReading, expectedIds) => {
  await renderApp({ profile: { arabicReading } });

  const verse = within(await screen.findByTestId('daily-verse'));

  expect(listTestIds(/^(arabic-text|translation)$/, verse)).toEqual(expectedIds);
});

test('the preview follows the chosen Arabic text size', async () => {
  await renderStep(7);
  const initialSize = getStyle('arabic-text').fontSize;

  fireEvent.press(screen.getByTestId('option-extraLarge'));

  await waitFor(() => expect(getStyle('arabic-text').fontSize).toBeGreaterThan(initialSize));
});

test('the chosen topics are the search chips', async () => {
  await renderApp({ url: '/search', profile: { topics: ['family', 'trust'] } });

  await screen.findByText(/Try a question like/i);

  expect(listTestIds(/^search-topic-/)).toEqual(['search-topic-family', 'search-topic-trust']);
});

test.each(['light', 'dark'] as const)('appearance %s sets the palette', async (appearance) => {
  await renderApp({ profile: { appearance } });

  expect(await screen.findByText('Salam')).toHaveStyle({ color: palettes[appearance].text });
});

test('the daily request carries the answers that steer the verse and its text', async () => {
  const profile = {
    intention: 'peace',
    relationshipLevel: 'new',
    knowledgeLevel: 'advanced',
    topics: ['hope', 'trust'],
    primaryTopic: 'trust',
    lifeSituation: 'studying',
    mood: 'anxious',
    moodDate: '2027-01-14',
    quality: 'patience',
    journalStyle: 'grateful',
    verseLength: 'short',
  } as const;
  const { http } = createTestServices();
  const fetch = jest.spyOn(http, 'fetch');

  await renderApp({ profile, services: { http } });
  await screen.findByTestId('reflection');

  const [, request] = fetch.mock.calls.find(([url]) => url.endsWith('/daily'));
  expect(JSON.parse(request.body)).toMatchObject(profile);
});

test('Settings has a row for every answer', async () => {
  await renderApp({ url: '/settings' });
  await screen.findByTestId('settings-screen');
  const settingsIds = listTestIds(/^answer-/);
  fireEvent.press(screen.getByTestId('open-personalization'));
  await screen.findByTestId('personalization-screen');

  const rowIds = [...settingsIds, ...listTestIds(/^answer-/)];

  // The reminder and the challenge have controls of their own.
  expect(
    QUESTION_STEPS.map(({ questionId }) => questionId).filter(
      (questionId) => !rowIds.includes(`answer-${questionId}`),
    ),
  ).toEqual(['reminderTime', 'challengeLength']);
});
