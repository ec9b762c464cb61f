import { SerialQueue } from '@/lib/SerialQueue';
import type { KeyValueStore } from '@/services/keyValueStore';

import { envelopeSchema, parseRow } from './envelope';
import { IndexedStorage } from './IndexedStorage';
import { buildKey, buildPrefix, parseKey, type KeyKind, type RecordAddress } from './keys';
import { outboxEntrySchema, type RecordState } from './outbox';

export interface RecordChange extends RecordAddress {
  /** Whether the change has yet to reach the server. */
  isPending: boolean;
}

export type AddressedState = RecordAddress & RecordState;

/** The rows of one owner, without knowledge of any collection's schema. */
export class Partition {
  readonly storage: IndexedStorage;
  private readonly listeners = new Set<(change: RecordChange) => void>();
  private readonly writeQueue = new SerialQueue();
  private isClosed = false;

  constructor(
    keyValueStore: KeyValueStore,
    readonly owner: string,
  ) {
    this.storage = IndexedStorage.open(keyValueStore);
  }

  buildKey(kind: KeyKind, address: RecordAddress): string {
    return buildKey(this.owner, kind, address);
  }

  async listAddresses(kind: KeyKind): Promise<RecordAddress[]> {
    const keys = await this.storage.listKeys(buildPrefix(this.owner, kind));
    return keys.flatMap((key) => parseKey(key) ?? []);
  }

  /** Returns one state per address, in order. An unreadable row counts as absent. */
  async readStates(addresses: RecordAddress[]): Promise<AddressedState[]> {
    const rows = await this.storage.readRows(
      addresses.flatMap((each) => [this.buildKey('record', each), this.buildKey('outbox', each)]),
    );
    return addresses.map((address) => ({
      collectionName: address.collectionName,
      id: address.id,
      envelope: parseRow(envelopeSchema, rows.get(this.buildKey('record', address))),
      outboxEntry: parseRow(outboxEntrySchema, rows.get(this.buildKey('outbox', address))),
    }));
  }

  /** Runs `write` with no other write in between. After `close` it does nothing. */
  enqueueWrite(write: () => Promise<void>): Promise<void> {
    return this.writeQueue.run(async () => {
      if (!this.isClosed) await write();
    });
  }

  /**
   * Call inside `enqueueWrite`. A record and its outbox entry are set in one operation, and
   * removals follow, so an interruption can only cause a change to be sent again.
   */
  async writeStates(states: AddressedState[]): Promise<void> {
    const rows = states.flatMap((state) => [
      { key: this.buildKey('record', state), value: state.envelope },
      { key: this.buildKey('outbox', state), value: state.outboxEntry },
    ]);
    await this.storage.writeRows(
      rows.filter(({ value }) => value).map(({ key, value }) => [key, JSON.stringify(value)]),
    );
    await this.storage.removeRows(rows.filter(({ value }) => !value).map(({ key }) => key));
    for (const { collectionName, id, outboxEntry } of states) {
      this.notifyListeners({ collectionName, id, isPending: outboxEntry !== null });
    }
  }

  notifyListeners(change: RecordChange): void {
    for (const listener of this.listeners) listener(change);
  }

  /** Returns the unsubscribe function. */
  subscribe(listener: (change: RecordChange) => void): () => void {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  }

  /** Finishes the queued writes, so that a late response cannot refill a cleared partition. */
  close(): Promise<void> {
    return this.enqueueWrite(async () => void (this.isClosed = true));
  }
}
