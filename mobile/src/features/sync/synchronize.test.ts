import { z } from 'zod';

import type { ChangeResult, SyncChange, SyncRequest } from '@/api/generated';
import { defineCollection, defineConflictRule, mergeFields, RecordStore } from '@/storage';

import { synchronize } from './synchronize';
import { createMemoryKeyValueStore } from '../../../../dev/testing/memoryStores';

const notes = defineCollection({
  name: 'notes',
  schema: z.object({ title: z.string(), text: z.string() }),
  isSynced: true,
});
const ACCEPTED: ChangeResult = { status: 'accepted', revision: 1, current: null, message: null };

function createDevice() {
  const store = new RecordStore(createMemoryKeyValueStore(), 'account', true);
  const requests: SyncRequest[] = [];
  const sync = (answer: (change: SyncChange) => ChangeResult = () => ACCEPTED) =>
    synchronize({
      store,
      rules: defineConflictRule(notes, mergeFields),
      clock: { getNow: () => new Date(), getTimeZone: () => 'UTC' },
      async sendRequest(request) {
        requests.push(request);
        return { cursor: 1, changes: [], hasMore: false, results: request.changes.map(answer) };
      },
    });
  return { store, requests, sync };
}

function conflictUntilRebased(data: Record<string, unknown>) {
  const current = { collection: 'notes', id: 'a', revision: 5, schemaVersion: 1, data };
  return ({ baseRevision }: SyncChange): ChangeResult =>
    baseRevision === 5 ? ACCEPTED : { ...ACCEPTED, status: 'conflict', revision: null, current };
}

test('every request fits the body limit', async () => {
  const { store, requests, sync } = createDevice();
  const note = { title: '', text: 'ক'.repeat(5000) };
  for (let index = 0; index < 200; index++) await store.putRecord(notes, `${index}`, note);

  await sync();

  const byteCounts = requests.map((request) => Buffer.byteLength(JSON.stringify(request)));
  expect(Math.max(...byteCounts)).toBeLessThan(1024 * 1024);
  expect(requests.flatMap(({ changes }) => changes)).toHaveLength(200);
});

test('a rejected change stays in the outbox and blocks no other', async () => {
  const { store, sync } = createDevice();
  for (const id of ['a', 'b']) await store.putRecord(notes, id, { title: '', text: id });

  const outcome = await sync(({ id }) =>
    id === 'a' ? { ...ACCEPTED, status: 'rejected', revision: null } : ACCEPTED,
  );

  expect(outcome).toEqual({ skippedCount: 1 });
  expect(await store.partition.listAddresses('outbox')).toMatchObject([{ id: 'a' }]);
});

test('concurrent changes of different fields are both kept', async () => {
  const { store, sync } = createDevice();
  await store.putRecord(notes, 'a', { title: 'old', text: 'old' });
  await sync();
  await store.putRecord(notes, 'a', { title: 'local', text: 'old' });

  await sync(conflictUntilRebased({ title: 'old', text: 'remote' }));

  expect(await store.getRecord(notes, 'a')).toEqual({ title: 'local', text: 'remote' });
});

test('a conflict with a version that this app cannot read keeps the local edit', async () => {
  const { store, sync } = createDevice();
  await store.putRecord(notes, 'a', { title: '', text: 'local' });

  const outcome = await sync(conflictUntilRebased({ paragraphs: [] }));

  expect(outcome).toEqual({ skippedCount: 1 });
  expect(await store.getRecord(notes, 'a')).toEqual({ title: '', text: 'local' });
});
