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

const stepScenes = Array.from({ length: 24 }, (_, index) => [
  `step-${String(index + 1).padStart(2, '0')}`,
  (app: AppDriver) => openStep(app, index + 1),
]);

export const scenes: Scenes = {
  language: async (app) => {
    await app.launch({ profile: { onboardingStep: 0, onboardingDone: false }, isSignedIn: false });
    await app.waitFor('language-screen');
  },
  ...Object.fromEntries(stepScenes),
  'worries-too-long': async (app) => {
    await openStep(app, 13);
    await app.find('worries-input').fill('I worry about my exams. '.repeat(14));
  },
};
