import type { AppDriver } from '../support/AppDriver';
import { buildActiveDates } from '../support/entries';
import { loadTopicTexts } from '../support/guide';
import { buildJournalRecords } from '../support/habits';
import type { Scenes } from '../support/scenes';
import { injectReadFault, waitForSkeleton } from '../support/storageFaults';

function buildRecords(app: AppDriver) {
  const { language } = app;
  const { journalPrompts, personalDuas } = loadTopicTexts(app, 'patience');
  return {
    activeDates: buildActiveDates([-40, -3, -2, -1]),
    journal: buildJournalRecords([
      {
        dayOffset: -1,
        language,
        verseKey: '2:153',
        promptText: journalPrompts.reflective[0],
        body: personalDuas.join(' '),
      },
      { dayOffset: -2, language, body: personalDuas[0], isConflictCopy: true },
      {
        dayOffset: -40,
        verseKey: '94:5',
        body: 'Ease comes with the hardship, not only after it.',
      },
    ]),
  };
}

function getSampleText(app: AppDriver): string {
  return loadTopicTexts(app, 'hope').personalDuas[0];
}

async function openList(app: AppDriver): Promise<void> {
  await app.launch({ url: '/library?segment=journal', records: buildRecords(app) });
  await app.waitFor('journal-entry');
}

async function openEntry(app: AppDriver): Promise<void> {
  await openList(app);
  await app.tap('journal-entry');
  await app.waitFor('entry-body');
}

async function editEntry(app: AppDriver): Promise<void> {
  await openEntry(app);
  await app.find('entry-body').fill(getSampleText(app));
  await app.waitFor('discard-draft');
}

async function failWrite(app: AppDriver): Promise<void> {
  await openEntry(app);
  await app.setSwitches({ isStorageFull: true });
  await app.find('entry-body').fill(getSampleText(app));
  await app.waitFor('save-failed');
}

export const scenes: Scenes = {
  empty: async (app) => {
    await app.launch({ url: '/library?segment=journal' });
    await app.waitFor('no-entries');
  },
  list: openList,
  loading: async (app) => {
    await injectReadFault(app, 'journal', 'pending');
    await app.launch({ url: '/library?segment=journal', records: buildRecords(app) });
    await app.waitFor('current-streak');
    await waitForSkeleton(app);
  },
  'read-error': async (app) => {
    await injectReadFault(app, 'journal', 'error');
    await app.launch({ url: '/library?segment=journal', records: buildRecords(app) });
    await app.waitFor('entry-read-error');
  },
  'no-match': async (app) => {
    await openList(app);
    await app.find('journal-search').fill('voyage');
    await app.waitFor('no-matching-entries');
  },
  editor: openEntry,
  edited: editEntry,
  'long-entry': async (app) => {
    await openEntry(app);
    await app.find('entry-body').fill(`${getSampleText(app)}\n\n`.repeat(8));
    await app.waitFor('discard-draft');
  },
  discard: async (app) => {
    await editEntry(app);
    await app.tap('discard-draft');
    await app.waitFor('confirm');
  },
  'conflict-copy': async (app) => {
    await openList(app);
    await app.find('journal-entry').nth(1).click();
    await app.waitFor('entry-body');
  },
  'new-entry': async (app) => {
    await openList(app);
    await app.tap('new-entry');
    await app.waitFor('entry-body');
  },
  'too-long': async (app) => {
    await openEntry(app);
    await app.find('entry-body').fill(`${getSampleText(app)} `.repeat(150));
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
    await app.find('entry-body').fill(getSampleText(app));
    await app.tap('back');
    await app.find('open-journal').evaluate((card) => card.scrollIntoView({ block: 'center' }));
  },
};
