import type { SyncChange } from '@/api/generated';
import type { AddressedState, Partition } from '@/storage';

const MAX_CHANGE_COUNT = 500;
// A character takes up to 3 bytes, and the server accepts a body of 1 MiB.
const MAX_BATCH_LENGTH = 300_000;

export function buildChangeKey(collectionName: string, id: string): string {
  return `${collectionName}/${id}`;
}

/** Returns null when the edited record or its outbox entry is unreadable. */
function describeChange(state: AddressedState): SyncChange | null {
  const { envelope, outboxEntry } = state;
  if (!outboxEntry || (!outboxEntry.isDeletion && !envelope)) return null;
  return {
    collection: state.collectionName,
    id: state.id,
    changeId: outboxEntry.changeId,
    editCount: outboxEntry.editCount,
    baseRevision: outboxEntry.base?.revision ?? 0,
    schemaVersion: envelope?.schemaVersion ?? 1,
    data: outboxEntry.isDeletion ? null : (envelope?.data as SyncChange['data']),
  };
}

/** Returns the next request's changes. One that is unreadable or too large joins `skippedKeys`. */
export async function readPendingChanges(
  partition: Partition,
  skippedKeys: Set<string>,
): Promise<SyncChange[]> {
  const changes: SyncChange[] = [];
  // In the write queue, a record and its outbox entry belong to the same edit.
  await partition.enqueueWrite(async () => {
    const addresses = (await partition.listAddresses('outbox'))
      .filter(({ collectionName, id }) => !skippedKeys.has(buildChangeKey(collectionName, id)))
      .slice(0, MAX_CHANGE_COUNT);
    let batchLength = 0;
    for (const state of await partition.readStates(addresses)) {
      const change = describeChange(state);
      const length = JSON.stringify(change).length;
      if (!change || length > MAX_BATCH_LENGTH) {
        skippedKeys.add(buildChangeKey(state.collectionName, state.id));
      } else if (batchLength + length <= MAX_BATCH_LENGTH) {
        changes.push(change);
        batchLength += length;
      }
    }
  });
  return changes;
}
