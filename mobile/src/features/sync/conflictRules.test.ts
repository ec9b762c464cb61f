import { readFileSync } from 'node:fs';
import path from 'node:path';

import { resolveConflict } from '@/storage';

import { CONFLICT_RULES } from './conflictRules';

const SERVER_LIST_PATH = path.join(__dirname, '../../../../server/manhal/sync/validation.py');
const TIME = '2027-01-15T09:00:00.000Z';

function resolve(collectionName: string, local: object, remote: object, base?: object) {
  const wrap = (data: object) => ({ schemaVersion: 1, data });
  const resolution = resolveConflict(CONFLICT_RULES, collectionName, {
    base: base ? wrap(base) : null,
    local: wrap(local),
    remote: wrap(remote),
    conflictId: 'conflict',
  });
  return { merged: resolution?.merged.data, copy: resolution?.copy?.data.data };
}

function buildEntry(body: string) {
  return { id: '2027-01-15_1', date: '2027-01-15', promptText: '', body, updatedAt: TIME };
}

test('the app syncs exactly the collections that the server stores', () => {
  const [serverList = ''] = /frozenset\([^)]*\)/.exec(readFileSync(SERVER_LIST_PATH, 'utf8')) ?? [];

  expect(Object.keys(CONFLICT_RULES).sort()).toEqual(serverList.match(/\w+(?=")/g));
});

test('two edits of a journal entry keep both texts', () => {
  expect(resolve('journal', buildEntry('here'), buildEntry('there'), buildEntry(''))).toMatchObject(
    {
      merged: { id: '2027-01-15_1', body: 'here' },
      copy: { id: '2027-01-15_conflict', body: 'there', isConflictCopy: true },
    },
  );
});

test('the same journal text on both sides makes no copy', () => {
  expect(resolve('journal', buildEntry('same'), buildEntry('same')).copy).toBeUndefined();
});

test('a day completed on one device stays completed', () => {
  const { merged } = resolve('activeDates', { completedAt: TIME }, { completedAt: null });

  expect(merged).toEqual({ completedAt: TIME });
});

test('a completed challenge beats one that lapsed on an offline device', () => {
  const challenge = { id: '1', lengthDays: 7, startDate: '2027-01-01', completedDates: [] };

  const { merged } = resolve(
    'challenges',
    { ...challenge, status: 'completed' },
    { ...challenge, status: 'lapsed' },
  );

  expect(merged).toMatchObject({ status: 'completed' });
});
