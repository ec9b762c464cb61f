import { z } from 'zod';

import { defineCollection } from './collection';
import { RecordStore } from './RecordStore';
import { SYNC_STATE_ID, syncStateCollection } from './syncState';
import { createMemoryKeyValueStore } from '../../../dev/testing/memoryStores';

const notes = defineCollection({
  name: 'notes',
  schema: z.object({ text: z.string() }),
  isSynced: true,
});

const buildRow = (id: string, data: unknown, schemaVersion = 1): [string, string] => [
  `manhal/owner/record/notes/${id}`,
  JSON.stringify({ schemaVersion, data }),
];

function createStore(rows: [string, string][] = [], hasOutbox = false) {
  const disk = createMemoryKeyValueStore(rows);
  return { disk, store: new RecordStore(disk, 'owner', hasOutbox) };
}

test('ids follow writes, and the keys are listed only once', async () => {
  const { disk, store } = createStore([buildRow('b', { text: '' }), buildRow('c', { text: '' })]);
  const getAllKeys = jest.spyOn(disk, 'getAllKeys');
  await store.listIds(notes);

  await store.putRecord(notes, 'a/1', { text: '' });
  await store.deleteRecord(notes, 'c');

  expect(await store.listIds(notes)).toEqual(['a/1', 'b']);
  expect(getAllKeys).toHaveBeenCalledTimes(1);
});

test('an owner does not see the records of another', async () => {
  const { disk } = createStore([buildRow('a', { text: '' })]);

  expect(await new RecordStore(disk, 'own').listIds(notes)).toEqual([]);
});

test('concurrent updates apply one after another', async () => {
  const { store } = createStore();

  await Promise.all(
    ['a', 'b', 'c'].map((letter) =>
      store.updateRecord(notes, '1', (note) => ({ text: (note?.text ?? '') + letter })),
    ),
  );

  expect(await store.getRecord(notes, '1')).toEqual({ text: 'abc' });
});

test('an older record is migrated when it is read', async () => {
  const { store } = createStore([buildRow('a', 'plain')]);

  const migrated = { ...notes, migrations: [(text: unknown) => ({ text })] };

  expect(await store.getRecord(migrated, 'a')).toEqual({ text: 'plain' });
});

test('a row that the device cannot read does not fail its neighbours', async () => {
  const { disk, store } = createStore(['a', 'b', 'c', 'd'].map((id) => buildRow(id, { text: id })));
  const { multiGet } = disk;
  disk.multiGet = (keys) =>
    keys.some((key) => key.endsWith('/b'))
      ? Promise.reject(new Error('Row too big to fit into CursorWindow'))
      : multiGet(keys);

  expect((await store.listRecords(notes)).map(({ text }) => text)).toEqual(['a', 'c', 'd']);
});

test('a failed read does not let an update replace the record', async () => {
  const { disk, store } = createStore([buildRow('a', { text: 'kept' })]);
  jest.spyOn(disk, 'multiGet').mockRejectedValueOnce(new Error('database is locked'));

  await expect(store.updateRecord(notes, 'a', () => ({ text: '' }))).rejects.toThrow('locked');

  expect(await store.getRecord(notes, 'a')).toEqual({ text: 'kept' });
});

test('a row that Android could not read back is refused', async () => {
  const { store } = createStore();

  await expect(store.putRecord(notes, 'a', { text: 'x'.repeat(700_000) })).rejects.toThrow(
    'longer',
  );
});

test('a damaged row is set aside with its text', async () => {
  const { disk, store } = createStore([['manhal/owner/record/notes/a', '{"sche']]);

  expect(await store.listRecords(notes)).toEqual([]);
  expect(await disk.multiGet(await disk.getAllKeys())).toEqual([
    ['manhal/owner/unreadable/notes/a', '{"sche'],
  ]);
});

test('a damaged row makes the next sync download the account again', async () => {
  const { store } = createStore([['manhal/owner/record/notes/a', '{"sche']], true);
  await store.putRecord(syncStateCollection, SYNC_STATE_ID, { cursor: 9, syncedAt: null });

  await store.getRecord(notes, 'a');

  expect(await store.getRecord(syncStateCollection, SYNC_STATE_ID)).toBeNull();
});

test('a record from a newer app waits for an update of this one', async () => {
  const { store } = createStore([buildRow('a', { paragraphs: [] }, 2)]);

  expect(await store.listRecords(notes)).toEqual([]);
  expect(await store.listIds(notes)).toEqual(['a']);
});

test('only a synced collection enters the outbox', async () => {
  const { store } = createStore([], true);

  await store.putRecord(notes, 'a', { text: '' });
  await store.putRecord({ ...notes, name: 'worries', isSynced: false }, 'b', { text: '' });

  expect(await store.partition.listAddresses('outbox')).toMatchObject([{ id: 'a' }]);
});

test('a closed store ignores a late write', async () => {
  const { disk, store } = createStore();
  await store.partition.close();

  await store.putRecord(notes, 'a', { text: '' });

  expect(await disk.getAllKeys()).toEqual([]);
});
