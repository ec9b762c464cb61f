import type { AppDriver } from '../support/AppDriver';
import { buildActiveDates } from '../support/entries';
import { buildJournalRecords } from '../support/habits';
import type { Scenes } from '../support/scenes';

const records = {
  activeDates: buildActiveDates([-40, -3, -2, -1]),
  journal: buildJournalRecords([
    {
      dayOffset: -1,
      verseKey: '2:153',
      promptText: 'Where did you have to wait this week, and what helped?',
      body: 'At the clinic, for almost three hours. I noticed that I calmed down once I stopped checking the clock and said a little dhikr instead.',
    },
    { dayOffset: -2, body: 'Called my mother after Maghrib.', isConflictCopy: true },
    { dayOffset: -40, verseKey: '94:5', body: 'Ease comes with the hardship, not only after it.' },
  ]),
};

async function openList(app: AppDriver): Promise<void> {
  await app.launch({ url: '/library?segment=journal', records });
  await app.waitFor('journal-entry');
}

async function openEntry(app: AppDriver): Promise<void> {
  await openList(app);
  await app.tap('journal-entry');
  await app.waitFor('entry-body');
}

async function failWrite(app: AppDriver): Promise<void> {
  await openEntry(app);
  await app.setSwitches({ isStorageFull: true });
  await app.find('entry-body').fill('These words have nowhere to go yet.');
  await app.waitFor('save-failed');
}

export const scenes: Scenes = {
  empty: async (app) => {
    await app.launch({ url: '/library?segment=journal' });
    await app.waitFor('no-entries');
  },
  list: openList,
  'no-match': async (app) => {
    await openList(app);
    await app.find('journal-search').fill('voyage');
    await app.waitFor('no-matching-entries');
  },
  editor: openEntry,
  'new-entry': async (app) => {
    await openList(app);
    await app.tap('new-entry');
    await app.waitFor('entry-body');
  },
  'too-long': async (app) => {
    await openEntry(app);
    await app.find('entry-body').fill('A long letter to myself. '.repeat(210));
    await app.waitFor('too-long');
  },
  'storage-full': async (app) => {
    await failWrite(app);
    await app.setSwitches({ isStorageFull: false });
  },
  leave: async (app) => {
    await failWrite(app);
    await app.tap('back');
    await app.waitFor('confirm');
    await app.setSwitches({ isStorageFull: false });
  },
  delete: async (app) => {
    await openEntry(app);
    await app.tap('delete-entry');
    await app.waitFor('confirm');
  },
  'draft-on-today': async (app) => {
    await app.launch();
    await app.tap('open-journal');
    await app.find('entry-body').fill('I want to come back to this after Isha.');
    await app.tap('back');
    await app.find('open-journal').evaluate((card) => card.scrollIntoView({ block: 'center' }));
  },
};
