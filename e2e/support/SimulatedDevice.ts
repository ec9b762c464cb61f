import { randomUUID } from 'node:crypto';
import { z } from 'zod';

import type { SyncRequest, SyncResponse } from '@/api/generated';
import { keepBothTexts } from '@/features/sync/journalConflict';
import { synchronize } from '@/features/sync/synchronize';
import type { KeyValueStore } from '@/services/keyValueStore';
import { defineCollection, defineConflictRule, RecordStore } from '@/storage';

import { API_URL } from './environment';
import { createMemoryKeyValueStore } from '../../dev/testing/memoryStores';

export type SendRequest = (request: SyncRequest) => Promise<SyncResponse>;

// The app's own collection imports React Native modules, which Node cannot load.
const journal = defineCollection({
  name: 'journal',
  schema: z.object({
    id: z.string(),
    date: z.string(),
    body: z.string(),
    updatedAt: z.string(),
    isConflictCopy: z.boolean(),
  }),
  isSynced: true,
});

async function postJson(path: string, body: object, accessToken = '') {
  const response = await fetch(API_URL + path, {
    method: 'POST',
    headers: { 'Content-Type': 'application/json', Authorization: `Bearer ${accessToken}` },
    body: JSON.stringify(body),
  });
  if (!response.ok) throw new Error(`${path} answered with status ${response.status}.`);
  return response.json();
}

/** Signs in to the real server, and returns the function that sends that account's requests. */
export async function connectAccount(appleUser: string = randomUUID()): Promise<SendRequest> {
  const { accessToken } = await postJson('/auth/apple', {
    identityToken: `dev:${appleUser}`,
    authorizationCode: 'any',
    nonce: randomUUID(),
  });
  return (request) => postJson('/sync', request, accessToken);
}

export class SimulatedFault extends Error {}

/** The app's storage and sync code, on a disk that outlives a crash. */
export class SimulatedDevice {
  private readonly disk = createMemoryKeyValueStore();
  private writesUntilCrash = Infinity;
  private store = this.openStore();

  constructor(private readonly clockSkewMs = 0) {}

  listEntries() {
    return this.store.listRecords(journal);
  }

  appendText(id: string, text: string) {
    return this.store.updateRecord(journal, id, (entry) => ({
      id,
      date: '2027-01-15',
      body: `${entry?.body ?? ''}${text} `,
      updatedAt: this.getNow().toISOString(),
      isConflictCopy: false,
    }));
  }

  deleteEntry(id: string) {
    return this.store.deleteRecord(journal, id);
  }

  /** Syncs. After a `SimulatedFault`, the app restarts from what is on the disk. */
  async sync(sendRequest: SendRequest, writesUntilCrash = Infinity) {
    this.writesUntilCrash = writesUntilCrash;
    try {
      const rules = defineConflictRule(journal, keepBothTexts);
      const clock = { getNow: () => this.getNow(), getTimeZone: () => 'UTC' };
      await synchronize({ store: this.store, rules, clock, sendRequest });
    } catch (error) {
      if (!(error instanceof SimulatedFault)) throw error;
      this.store = this.openStore();
    }
    this.writesUntilCrash = Infinity;
  }

  private getNow() {
    return new Date(Date.now() + this.clockSkewMs);
  }

  private openStore() {
    const writeOrCrash = (write: () => Promise<void>) =>
      this.writesUntilCrash-- > 0 ? write() : Promise.reject(new SimulatedFault());
    const storage: KeyValueStore = {
      ...this.disk,
      multiSet: (rows) => writeOrCrash(() => this.disk.multiSet(rows)),
      multiRemove: (keys) => writeOrCrash(() => this.disk.multiRemove(keys)),
    };
    return new RecordStore(storage, 'account', true);
  }
}
