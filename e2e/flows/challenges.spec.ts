import { buildActiveDates } from '../support/entries';
import { buildChallengeRecords } from '../support/habits';
import { expect, test } from '../support/test';

const LIST_URL = '/library?segment=challenges';

test('acceptance 5: seven days complete a 7-day challenge, which moves to the history', async ({
  app,
}) => {
  await app.launch();
  await app.tap('challenge-invitation');
  await app.tap('challenge-length-7');
  await app.tap('start-challenge');
  await app.waitFor('active-challenge');

  for (let dayIndex = 0; dayIndex < 7; dayIndex++) {
    await app.setSwitches({ clockOffsetDays: dayIndex });
    await app.relaunch();
    await expect(app.find('challenge-count')).toHaveText(String(dayIndex));
    await app.tap('complete-day');
    await app.tap('close-celebration');
  }

  await app.waitFor('outcome-completed');
  await app.tap('choose-next');
  await expect(app.find('challenge-completed')).toContainText('Completed');
});

test('a challenge lapses while the app is closed, and can begin again', async ({ app }) => {
  const challenges = buildChallengeRecords([{ dayOffset: -1, lengthDays: 21 }]);
  await app.launch({ records: { challenges, activeDates: buildActiveDates([-1, 0]) } });
  await app.waitFor('challenge-summary');

  await app.setSwitches({ clockOffsetDays: 2 });
  await app.relaunch();
  await app.waitFor('grace-notice');
  await app.setSwitches({ clockOffsetDays: 30 });
  await app.relaunch(LIST_URL);
  await app.tap('challenge-lapsed');
  await app.tap('restart-challenge');

  await expect(app.find('active-challenge')).toContainText('21 days to go');
});

test('the challenge from onboarding does not start again after it is abandoned', async ({
  app,
}) => {
  await app.launch({ url: LIST_URL, profile: { challengeLength: 30 } });
  await expect(app.find('active-challenge')).toContainText('30-day challenge');

  await app.tap('abandon-challenge');
  await app.tap('confirm');
  await app.waitFor('challenge-abandoned');
  await app.relaunch(LIST_URL);

  await app.waitFor('challenge-picker');
  await expect(app.find('challenge-abandoned')).toHaveCount(1);
});
