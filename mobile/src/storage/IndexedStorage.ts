import type { KeyValueStore } from '@/services/keyValueStore';

import { parseKey } from './keys';

// Android writes a row above about 2 MB and then cannot read it. A character takes up to 3 bytes.
const MAX_ROW_LENGTH = 600_000;

type KeysByCollection = Map<string, Set<string>>;

function addKey(index: KeysByCollection, key: string): void {
  const prefix = parseKey(key)?.collectionPrefix;
  if (prefix) index.set(prefix, (index.get(prefix) ?? new Set<string>()).add(key));
}

const instances = new WeakMap<KeyValueStore, IndexedStorage>();

/** A key-value store whose keys are listed once and then tracked in memory. */
export class IndexedStorage {
  private index: Promise<KeysByCollection> | null = null;

  private constructor(private readonly store: KeyValueStore) {}

  /** Every user of `store` shares one index, so none of them sees a stale list. */
  static open(store: KeyValueStore): IndexedStorage {
    const storage = instances.get(store) ?? new IndexedStorage(store);
    instances.set(store, storage);
    return storage;
  }

  /** `prefix` ends with the slash after an owner, a kind or a collection name. */
  async listKeys(prefix: string): Promise<string[]> {
    const index = await this.loadIndex();
    return [...index].flatMap(([name, keys]) => (name.startsWith(prefix) ? [...keys] : []));
  }

  /** Omits a row that the device cannot read. Rejects when that is the only requested row. */
  async readRows(keys: string[]): Promise<Map<string, string | null>> {
    if (keys.length === 0) return new Map();
    try {
      return new Map(await this.store.multiGet(keys));
    } catch (error) {
      if (keys.length === 1) throw error;
      const middle = Math.floor(keys.length / 2);
      const halves = await Promise.allSettled(
        [keys.slice(0, middle), keys.slice(middle)].map((half) => this.readRows(half)),
      );
      return new Map(
        halves.flatMap((half) => (half.status === 'fulfilled' ? [...half.value] : [])),
      );
    }
  }

  async writeRows(rows: [string, string][]): Promise<void> {
    if (rows.length === 0) return;
    if (rows.some(([, text]) => text.length > MAX_ROW_LENGTH)) {
      throw new Error(`A row is longer than ${MAX_ROW_LENGTH} characters.`);
    }
    await this.store.multiSet(rows);
    const index = await this.index;
    if (index) for (const [key] of rows) addKey(index, key);
  }

  async removeRows(keys: string[]): Promise<void> {
    if (keys.length === 0) return;
    await this.store.multiRemove(keys);
    const index = await this.index;
    for (const key of keys) index?.get(parseKey(key)?.collectionPrefix ?? '')?.delete(key);
  }

  private loadIndex(): Promise<KeysByCollection> {
    this.index ??= this.store.getAllKeys().then(
      (keys) => {
        const index: KeysByCollection = new Map();
        for (const key of keys) addKey(index, key);
        return index;
      },
      (error: unknown) => {
        this.index = null;
        throw error;
      },
    );
    return this.index;
  }
}
