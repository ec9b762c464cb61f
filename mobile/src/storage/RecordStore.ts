import type { KeyValueStore } from '@/services/keyValueStore';

import type { Collection } from './collection';
import {
  decodeRecord,
  encodeRecord,
  envelopeSchema,
  getSchemaVersion,
  isSameJson,
  parseRow,
  type Envelope,
} from './envelope';
import type { KeyKind } from './keys';
import { applyLocalEdit } from './outbox';
import { Partition, type RecordChange } from './Partition';
import { SYNC_STATE_ID, syncStateCollection } from './syncState';

/** The records of one owner, each under a key of its own. Writes apply in call order. */
export class RecordStore {
  readonly partition: Partition;

  /** With `hasOutbox`, each write to a synced collection is queued for the server. */
  constructor(
    keyValueStore: KeyValueStore,
    readonly owner: string,
    private readonly hasOutbox = false,
  ) {
    this.partition = new Partition(keyValueStore, owner);
  }

  async getRecord<Data>(collection: Collection<Data>, id: string): Promise<Data | null> {
    const [data] = await this.getRecords(collection, [id]);
    return data ?? null;
  }

  /** Skips ids that are absent or unreadable. */
  async getRecords<Data>(collection: Collection<Data>, ids: string[]): Promise<Data[]> {
    const { records, unreadableIds } = await this.readRecords(collection, ids);
    if (unreadableIds.length > 0) {
      // A full disk must not fail the read. The rows then stay where they are.
      await Promise.allSettled([
        this.partition.enqueueWrite(() => this.quarantineRecords(collection, unreadableIds)),
      ]);
    }
    return records;
  }

  /** Returns the ids in ascending order, without reading any record. */
  async listIds(collection: Collection<unknown>): Promise<string[]> {
    const prefix = this.buildKey('record', collection, '');
    const keys = await this.partition.storage.listKeys(prefix);
    return keys.map((key) => key.slice(prefix.length)).sort();
  }

  async listRecords<Data>(collection: Collection<Data>): Promise<Data[]> {
    return this.getRecords(collection, await this.listIds(collection));
  }

  putRecord<Data>(collection: Collection<Data>, id: string, data: Data): Promise<void> {
    return this.partition.enqueueWrite(() =>
      this.writeRecord(collection, id, encodeRecord(collection, data)),
    );
  }

  /** Reads and writes with no other write in between. */
  updateRecord<Data>(
    collection: Collection<Data>,
    id: string,
    update: (current: Data | null) => Data,
  ): Promise<void> {
    return this.partition.enqueueWrite(async () => {
      const { records, unreadableIds } = await this.readRecords(collection, [id]);
      await this.quarantineRecords(collection, unreadableIds);
      await this.writeRecord(collection, id, encodeRecord(collection, update(records[0] ?? null)));
    });
  }

  deleteRecord(collection: Collection<unknown>, id: string): Promise<void> {
    return this.partition.enqueueWrite(() => this.writeRecord(collection, id, null));
  }

  /** Returns the unsubscribe function. */
  subscribe(listener: (change: RecordChange) => void): () => void {
    return this.partition.subscribe(listener);
  }

  private buildKey(kind: KeyKind, collection: Collection<unknown>, id: string): string {
    return this.partition.buildKey(kind, { collectionName: collection.name, id });
  }

  private async readRecords<Data>(
    collection: Collection<Data>,
    ids: string[],
  ): Promise<{ records: Data[]; unreadableIds: string[] }> {
    const buildKey = (id: string): string => this.buildKey('record', collection, id);
    const rows = await this.partition.storage.readRows(ids.map(buildKey));
    const records: Data[] = [];
    const unreadableIds: string[] = [];
    for (const id of ids) {
      const text = rows.get(buildKey(id));
      if (!text) continue;
      try {
        records.push(decodeRecord(collection, envelopeSchema.parse(JSON.parse(text))));
      } catch {
        unreadableIds.push(id);
      }
    }
    return { records, unreadableIds };
  }

  private async writeRecord(
    collection: Collection<unknown>,
    id: string,
    envelope: Envelope | null,
  ): Promise<void> {
    const address = { collectionName: collection.name, id };
    if (!(this.hasOutbox && collection.isSynced)) {
      const key = this.buildKey('record', collection, id);
      if (envelope) await this.partition.storage.writeRows([[key, JSON.stringify(envelope)]]);
      else await this.partition.storage.removeRows([key]);
      return this.partition.notifyListeners({ ...address, isPending: false });
    }
    const states = await this.partition.readStates([address]);
    await this.partition.writeStates(
      states
        .filter((state) => !envelope || !isSameJson(state.envelope?.data, envelope.data))
        .map((state) => ({ ...state, ...applyLocalEdit(state, envelope) })),
    );
  }

  private async quarantineRecords(collection: Collection<unknown>, ids: string[]): Promise<void> {
    const { storage } = this.partition;
    // A write that was queued earlier may have replaced a row since it was read.
    for (const id of (await this.readRecords(collection, ids)).unreadableIds) {
      const key = this.buildKey('record', collection, id);
      const text = (await storage.readRows([key])).get(key) ?? '';
      const envelope = parseRow(envelopeSchema, text);
      // A newer app on another device wrote it, and an update of this app will read it.
      if (envelope && envelope.schemaVersion > getSchemaVersion(collection)) continue;
      await storage.writeRows([[this.buildKey('unreadable', collection, id), text]]);
      // The server's copy of a damaged row is intact, and a full download restores it.
      const syncStateKey = this.buildKey('record', syncStateCollection, SYNC_STATE_ID);
      await storage.removeRows(!envelope && collection.isSynced ? [key, syncStateKey] : [key]);
    }
  }
}
