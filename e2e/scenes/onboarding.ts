import type { Profile } from '@/features/profile';

import type { AppDriver } from '../support/AppDriver';
import type { Scenes } from '../support/scenes';

const ANSWERS: Partial<Profile> = {
  name: 'Amina',
  mood: 'tired',
  lifeSituation: 'studying',
  primaryTopic: 'hope',
};

async function openStep(app: AppDriver, onboardingStep: number): Promise<void> {
  await app.launch({
    profile: { ...ANSWERS, onboardingStep, onboardingDone: false },
    isSignedIn: false,
  });
  await app.waitFor(`step-${onboardingStep}`);
}

async function openLanguageScreen(app: AppDriver): Promise<void> {
  await app.launch({ profile: { onboardingStep: 0, onboardingDone: false }, isSignedIn: false });
  await app.waitFor('language-screen');
}

const stepScenes = Array.from({ length: 24 }, (_, index) => [
  `step-${String(index + 1).padStart(2, '0')}`,
  (app: AppDriver) => openStep(app, index + 1),
]);

export const scenes: Scenes = {
  language: openLanguageScreen,
  'restore-account': async (app) => {
    await openLanguageScreen(app);
    await app.tap('restore-account');
    await app.waitFor('sign-in-with-apple');
  },
  ...Object.fromEntries(stepScenes),
  'name-too-long': async (app) => {
    await openStep(app, 3);
    await app.find('name-input').fill('Amina '.repeat(8));
  },
  'topics-full': async (app) => {
    await openStep(app, 8);
    await app.tap('option-mercy');
    await app.tap('option-peace');
  },
  'save-failed': async (app) => {
    await openStep(app, 1);
    await app.setSwitches({ isStorageFull: true });
    await app.tap('option-habit');
    await app.page.getByRole('alert').waitFor();
    await app.setSwitches({ isStorageFull: false });
  },
  'worries-crisis': async (app) => {
    await openStep(app, 13);
    await app.find('worries-input').fill('I want to kill myself');
    await app.waitFor('crisis-notice');
  },
  'worries-too-long': async (app) => {
    await openStep(app, 13);
    await app.find('worries-input').fill('I worry about my exams. '.repeat(14));
  },
};
