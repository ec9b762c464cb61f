import type { AppDriver } from '../support/AppDriver';
import { expect, test } from '../support/test';

/** Taps the given options on their steps and skips every other optional step. */
async function completeOnboarding(app: AppDriver, options: Record<number, string[]>) {
  const answers: Record<number, string[]> = { 1: ['peace'], 2: ['new'], 24: [], ...options };
  await app.tap('continue');
  for (let stepNumber = 1; stepNumber <= 24; stepNumber += 1) {
    await app.waitFor(`step-${stepNumber}`);
    for (const option of answers[stepNumber] ?? []) await app.tap(`option-${option}`);
    await app.tap(answers[stepNumber] ? 'continue' : 'skip');
  }
  await app.tap('continue-as-guest');
  await app.waitFor('reflection');
}

async function getLeftEdge(app: AppDriver, testId: string) {
  return (await app.find(testId).boundingBox())?.x ?? NaN;
}

test('acceptance 1: 10 minutes show a verse, a reflection and a journal prompt, and no dua', async ({
  app,
}) => {
  await app.launch({ profile: null });

  await completeOnboarding(app, { 8: ['patience', 'hope'], 17: ['10'] });

  await expect(app.find('daily-verse').getByTestId('arabic-text')).toHaveText(/\p{Script=Arabic}/u);
  await expect(app.find('open-reason')).toHaveText(/Patience|Hope/);
  await expect(app.find('journal-prompt')).toBeVisible();
  await expect(app.find('dua')).toBeHidden();
});

for (const language of ['ar', 'ur']) {
  test(`acceptance 2: choosing ${language} mirrors the tabs and the back arrow`, async ({
    app,
  }) => {
    await app.launch({ profile: null });

    await app.tap(`option-${language}`);
    await completeOnboarding(app, {});

    expect(await getLeftEdge(app, 'tab-today')).toBeGreaterThan(
      await getLeftEdge(app, 'tab-library'),
    );
    await app.tap('open-settings');
    await expect(app.find('back').getByTestId('icon-arrow-left')).toHaveCSS(
      'transform',
      'matrix(-1, 0, 0, 1, 0, 0)',
    );
    expect(await getLeftEdge(app, 'back')).toBeGreaterThan(300);
  });
}

test('acceptance 2: switching back to English restores the layout without a restart', async ({
  app,
}) => {
  await app.launch({ profile: { uiLanguage: 'ar' } });
  await app.tap('open-settings');

  await app.tap('answer-uiLanguage');
  await app.tap('option-en');
  await app.tap('finish-question');

  await expect(app.find('back').getByTestId('icon-arrow-left')).toHaveCSS('transform', 'none');
  await app.tap('back');
  expect(await getLeftEdge(app, 'tab-today')).toBeLessThan(await getLeftEdge(app, 'tab-library'));
});

test('onboarding resumes at the same step, with its text, after a force-quit', async ({ app }) => {
  await app.launch({
    profile: { onboardingStep: 12, onboardingDone: false },
    switches: { isOffline: true },
  });
  await app.tap('skip');
  await app.find('worries-input').fill('My exams');
  await expect(app.page.getByText('8 of 300')).toBeVisible();

  await app.relaunch();

  await expect(app.find('worries-input')).toHaveValue('My exams');
});

test('an answer can be changed from the summary', async ({ app }) => {
  await app.launch({ profile: { onboardingStep: 24, onboardingDone: false } });

  await app.tap('answer-dailyMinutes');
  await app.tap('option-20');
  await app.tap('finish-question');

  await expect(app.find('answer-dailyMinutes')).toContainText('20 minutes');
});

test.describe('on a Turkish phone', () => {
  test.use({ locale: 'tr-TR' });

  test('the language picker preselects Turkish', async ({ app }) => {
    await app.launch({ profile: null });

    await expect(app.find('option-tr')).toBeChecked();
  });
});
