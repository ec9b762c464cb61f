import { getRelativeDate, type AppDriver } from '../support/AppDriver';
import { buildActiveDates } from '../support/entries';
import { buildChallengeRecords } from '../support/habits';
import type { Scenes } from '../support/scenes';
import { injectReadFault, waitForSkeleton } from '../support/storageFaults';

const LIST_URL = '/library?segment=challenges';

const ACTIVE = {
  activeDates: buildActiveDates([-8, -7, -6, -4, -3, -2, -1]),
  challenges: buildChallengeRecords([{ dayOffset: -8, lengthDays: 21 }]),
};
const GRACE = {
  activeDates: buildActiveDates([-4, -3, -2]),
  challenges: buildChallengeRecords([{ dayOffset: -4, lengthDays: 90 }]),
};
const LAPSED = {
  activeDates: buildActiveDates([-20, -19, -18, -17, -16, -15, -14, -9, -8, -7]),
  challenges: buildChallengeRecords([
    { dayOffset: -20, isCelebrated: true },
    { dayOffset: -9, lengthDays: 30 },
  ]),
};
const COMPLETED = {
  activeDates: buildActiveDates([-7, -6, -5, -3, -2, -1, 0]),
  challenges: buildChallengeRecords([{ dayOffset: -7 }]),
};

const ABANDONED = {
  activeDates: buildActiveDates([-5, -4, -3]),
  challenges: buildChallengeRecords([
    {
      dayOffset: -5,
      lengthDays: 21,
      status: 'abandoned',
      endDate: getRelativeDate(-2),
      completedDates: [-5, -4, -3].map(getRelativeDate),
    },
  ]),
};

function buildScene(url: string, records: typeof ACTIVE | undefined, testId: string) {
  return async (app: AppDriver) => {
    await app.launch({ url, records });
    await app.waitFor(url === '/' && records !== COMPLETED ? 'reflection' : testId);
    await app.find(testId).scrollIntoViewIfNeeded();
  };
}

export const scenes: Scenes = {
  loading: async (app) => {
    await injectReadFault(app, 'challenges', 'pending');
    await app.launch({ url: LIST_URL, records: ACTIVE });
    await app.waitFor('current-streak');
    await waitForSkeleton(app);
  },
  'read-error': async (app) => {
    await injectReadFault(app, 'challenges', 'error');
    await app.launch({ url: LIST_URL, records: ACTIVE });
    await app.waitFor('error-state');
  },
  picker: buildScene(LIST_URL, undefined, 'challenge-picker'),
  active: buildScene(LIST_URL, ACTIVE, 'active-challenge'),
  grace: buildScene(LIST_URL, GRACE, 'grace-notice'),
  lapsed: buildScene(LIST_URL, LAPSED, 'lapse-notice'),
  history: buildScene(LIST_URL, LAPSED, 'challenge-completed'),
  'lapsed-outcome': buildScene('/challenges/1', LAPSED, 'outcome-lapsed'),
  'abandoned-outcome': buildScene('/challenges/0', ABANDONED, 'outcome-abandoned'),
  celebration: buildScene('/', COMPLETED, 'outcome-completed'),
  'on-today': buildScene('/', ACTIVE, 'challenge-summary'),
  'grace-on-today': buildScene('/', GRACE, 'grace-notice'),
  'lapsed-on-today': buildScene('/', LAPSED, 'challenge-invitation'),
  abandon: async (app) => {
    await app.launch({ url: LIST_URL, records: ACTIVE });
    await app.tap('abandon-challenge');
    await app.waitFor('confirm');
  },
};
