import type { SyncChange, SyncedRecord, SyncRequest, SyncResponse } from '@/api/generated';
import { SerialQueue } from '@/lib/SerialQueue';
import type { Clock } from '@/services/clock';
import {
  SYNC_STATE_ID,
  syncStateCollection,
  type ConflictRules,
  type Partition,
  type RecordStore,
} from '@/storage';

import { applyChangeResult, toEnvelope } from './changeResults';
import { buildChangeKey, readPendingChanges } from './pendingChanges';

export interface SyncOptions {
  store: RecordStore;
  rules: ConflictRules;
  clock: Clock;
  sendRequest(request: SyncRequest): Promise<SyncResponse>;
  /** Ends the run before its next request. */
  signal?: AbortSignal;
}

export interface SyncOutcome {
  /** Changes that stay in the outbox because the server or a conflict rule refused them. */
  skippedCount: number;
}

const queuesByStore = new WeakMap<RecordStore, SerialQueue>();

/** Sends the outbox and downloads the account's changes. Runs on one store never overlap. */
export function synchronize(options: SyncOptions): Promise<SyncOutcome> {
  const queue = queuesByStore.get(options.store) ?? new SerialQueue();
  queuesByStore.set(options.store, queue);
  return queue.run(() => exchangeChanges(options));
}

async function exchangeChanges(options: SyncOptions): Promise<SyncOutcome> {
  const { store, clock, signal } = options;
  const skippedKeys = new Set<string>();
  let changes = await readPendingChanges(store.partition, skippedKeys);
  let isComplete = false;
  while (!isComplete && !signal?.aborted) {
    const state = await store.getRecord(syncStateCollection, SYNC_STATE_ID);
    const response = await options.sendRequest({ cursor: state?.cursor ?? 0, changes });
    await store.partition.enqueueWrite(async () => {
      await applyResults(options, changes, response, skippedKeys);
      await applyRemoteRecords(store.partition, response.changes);
    });
    changes = await readPendingChanges(store.partition, skippedKeys);
    isComplete = !response.hasMore && changes.length === 0;
    // The cursor advances only after its page is stored, so an interruption repeats the page.
    await store.putRecord(syncStateCollection, SYNC_STATE_ID, {
      cursor: response.cursor,
      syncedAt: isComplete ? clock.getNow().toISOString() : (state?.syncedAt ?? null),
    });
  }
  return { skippedCount: skippedKeys.size };
}

function readStates(
  partition: Partition,
  records: (SyncChange | SyncedRecord)[],
): ReturnType<Partition['readStates']> {
  return partition.readStates(
    records.map(({ collection, id }) => ({ collectionName: collection, id })),
  );
}

async function applyResults(
  { store: { partition }, rules }: SyncOptions,
  changes: SyncChange[],
  { results }: SyncResponse,
  skippedKeys: Set<string>,
): Promise<void> {
  const states = (await readStates(partition, changes)).flatMap((state, index) => {
    const [change, result] = [changes[index], results[index]];
    const newStates =
      change && result && state.outboxEntry && applyChangeResult(state, change, result, rules);
    if (!newStates) skippedKeys.add(buildChangeKey(state.collectionName, state.id));
    return newStates ?? [];
  });
  await partition.writeStates(states);
}

async function applyRemoteRecords(partition: Partition, records: SyncedRecord[]): Promise<void> {
  const states = (await readStates(partition, records)).flatMap((state, index) => {
    const record = records[index];
    // A pending edit meets this version as a conflict when it is sent.
    const isEditPending = state.outboxEntry && (state.envelope || state.outboxEntry.isDeletion);
    if (!record || isEditPending) return [];
    return { ...state, envelope: toEnvelope(record), outboxEntry: null };
  });
  await partition.writeStates(states);
}
