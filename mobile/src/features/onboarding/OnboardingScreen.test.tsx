import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { renderApp } from '../../../../dev/testing/renderApp';

async function renderStep(onboardingStep, answers = {}) {
  await renderApp({
    profile: { onboardingStep, onboardingDone: false, ...answers },
    isSignedIn: false,
  });
  await screen.findByTestId(`step-${onboardingStep}`);
}

test.each([1, 2, 24])('step %i cannot be skipped', async (stepNumber) => {
  await renderStep(stepNumber);

  expect(screen.queryByTestId('skip')).toBeNull();
});

test('a required step cannot continue without an answer', async () => {
  await renderStep(1, { intention: null });

  expect(screen.getByTestId('continue')).toBeDisabled();
});

test('a sixth topic cannot be chosen', async () => {
  await renderStep(8, { topics: ['patience', 'hope', 'mercy', 'trust', 'peace'] });

  expect(screen.getByTestId('option-family')).toBeDisabled();
});

test('worries over 300 characters stay in the field and block the step', async () => {
  await renderStep(13);

  fireEvent.changeText(screen.getByTestId('worries-input'), 'a'.repeat(305));

  await waitFor(() => expect(screen.getByTestId('continue')).toBeDisabled());
  expect(screen.getByText('5 characters too long')).toBeOnTheScreen();
  expect(screen.getByTestId('worries-input')).toHaveDisplayValue('a'.repeat(305));
});

test('an emoji counts as one character', async () => {
  await renderStep(13);

  fireEvent.changeText(screen.getByTestId('worries-input'), '😟'.repeat(300));

  expect(await screen.findByText('300 of 300')).toBeOnTheScreen();
});

test('the translation preview follows the chosen language', async () => {
  await renderStep(6);

  fireEvent.press(screen.getByTestId('option-fr'));

  expect(await screen.findByText(/Muhammad Hamidullah/)).toBeOnTheScreen();
});

test('someone who does not read Arabic gets the transliteration', async () => {
  await renderStep(5);

  fireEvent.press(screen.getByTestId('option-none'));

  expect(await screen.findByTestId('transliteration')).toBeOnTheScreen();
});

test('skipping discards the answer just given', async () => {
  await renderStep(3);
  fireEvent.changeText(screen.getByTestId('name-input'), 'Amina');
  await screen.findByDisplayValue('Amina');

  fireEvent.press(screen.getByTestId('skip'));
  await screen.findByTestId('step-4');

  expect(screen.queryByText(/Amina/)).toBeNull();
});

test('choosing Urdu mirrors the layout at once', async () => {
  await renderApp({ profile: null });

  fireEvent.press(await screen.findByTestId('option-ur'));

  await waitFor(() =>
    expect(screen.getByTestId('direction-root')).toHaveStyle({ direction: 'rtl' }),
  );
});
