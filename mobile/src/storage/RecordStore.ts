import type { KeyValueStore } from '@/services/keyValueStore';

import type { Collection } from './collection';
import { decodeRecord, encodeRecord } from './envelope';
import { buildKey, type KeyKind } from './keys';

export interface RecordChange {
  collectionName: string;
  id: string;
}

/** The records of one owner, each under a key of its own. Writes apply in call order. */
export class RecordStore {
  private readonly listeners = new Set<(change: RecordChange) => void>();
  private lastWrite: Promise<unknown> = Promise.resolve();

  constructor(
    private readonly keyValueStore: KeyValueStore,
    readonly owner: string,
  ) {}

  async getRecord<Data>(collection: Collection<Data>, id: string): Promise<Data | null> {
    const [data] = await this.getRecords(collection, [id]);
    return data ?? null;
  }

  /** Skips ids that are absent or unreadable. */
  async getRecords<Data>(collection: Collection<Data>, ids: string[]): Promise<Data[]> {
    const keys = ids.map((id) => this.buildKey('record', collection, id));
    const texts = new Map(await this.keyValueStore.multiGet(keys));
    const records: Data[] = [];
    for (const id of ids) {
      const text = texts.get(this.buildKey('record', collection, id));
      if (!text) continue;
      try {
        records.push(decodeRecord(collection, text));
      } catch {
        await this.quarantineRecord(collection, id, text);
      }
    }
    return records;
  }

  /** Returns the ids in ascending order, without reading any record. */
  async listIds(collection: Collection<unknown>): Promise<string[]> {
    const prefix = this.buildKey('record', collection, '');
    const keys = await this.keyValueStore.getAllKeys();
    return keys
      .filter((key) => key.startsWith(prefix))
      .map((key) => key.slice(prefix.length))
      .sort();
  }

  async listRecords<Data>(collection: Collection<Data>): Promise<Data[]> {
    return this.getRecords(collection, await this.listIds(collection));
  }

  putRecord<Data>(collection: Collection<Data>, id: string, data: Data): Promise<void> {
    return this.enqueueWrite(collection, id, () => this.writeRecord(collection, id, data));
  }

  /** Reads and writes with no other write in between. */
  updateRecord<Data>(
    collection: Collection<Data>,
    id: string,
    update: (current: Data | null) => Data,
  ): Promise<void> {
    return this.enqueueWrite(collection, id, async () => {
      await this.writeRecord(collection, id, update(await this.getRecord(collection, id)));
    });
  }

  deleteRecord(collection: Collection<unknown>, id: string): Promise<void> {
    return this.enqueueWrite(collection, id, async () => {
      if (collection.isSynced) {
        await this.keyValueStore.multiSet([[this.buildKey('tombstone', collection, id), '1']]);
      }
      await this.keyValueStore.multiRemove([this.buildKey('record', collection, id)]);
    });
  }

  /** Returns the unsubscribe function. */
  subscribe(listener: (change: RecordChange) => void): () => void {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  }

  private buildKey(kind: KeyKind, collection: Collection<unknown>, id: string): string {
    return buildKey(this.owner, kind, collection.name, id);
  }

  private async writeRecord<Data>(
    collection: Collection<Data>,
    id: string,
    data: Data,
  ): Promise<void> {
    const text = encodeRecord(collection, data);
    await this.keyValueStore.multiSet([[this.buildKey('record', collection, id), text]]);
    if (collection.isSynced) {
      await this.keyValueStore.multiRemove([this.buildKey('tombstone', collection, id)]);
    }
  }

  private async quarantineRecord(
    collection: Collection<unknown>,
    id: string,
    text: string,
  ): Promise<void> {
    await this.keyValueStore.multiSet([[this.buildKey('unreadable', collection, id), text]]);
    await this.keyValueStore.multiRemove([this.buildKey('record', collection, id)]);
  }

  private async enqueueWrite(
    collection: Collection<unknown>,
    id: string,
    write: () => Promise<void>,
  ): Promise<void> {
    // A failed write rejects for its own caller and does not block the next one.
    const result = this.lastWrite.then(write, write);
    this.lastWrite = result;
    await result;
    for (const listener of this.listeners) listener({ collectionName: collection.name, id });
  }
}
