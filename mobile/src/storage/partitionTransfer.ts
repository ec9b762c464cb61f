/** What signing in, signing out and deleting an account do to whole partitions. */
import { resolveConflict, type ConflictRules } from './conflicts';
import { isSameJson, type Envelope } from './envelope';
import { buildPrefix, type RecordAddress } from './keys';
import { applyLocalEdit, createChangeId } from './outbox';
import type { AddressedState, Partition } from './Partition';

const BATCH_SIZE = 500;

/** Returns the state of a record that this phone creates for the server. */
export function createPendingState(address: RecordAddress, envelope: Envelope): AddressedState {
  return { ...address, ...applyLocalEdit({ envelope: null, outboxEntry: null }, envelope) };
}

function mergeRecord(
  source: Envelope,
  target: AddressedState,
  rules: ConflictRules,
): AddressedState[] {
  const { collectionName, envelope } = target;
  if (!(collectionName in rules)) return [{ ...target, envelope: source }];
  if (!envelope) return [{ ...target, ...applyLocalEdit(target, source) }];

  const conflict = { base: null, local: source, remote: envelope, conflictId: createChangeId() };
  const { merged = envelope, copy } = resolveConflict(rules, collectionName, conflict) ?? {};
  return [
    ...(isSameJson(merged.data, envelope.data)
      ? []
      : [{ ...target, ...applyLocalEdit(target, merged) }]),
    ...(copy ? [createPendingState({ collectionName, id: copy.id }, copy.data)] : []),
  ];
}

/**
 * Merges the records of `source` into `target`, and queues those whose collection has a rule for
 * the server. Returns the keys in `source` of the copied records.
 */
export async function copyRecords(
  source: Partition,
  target: Partition,
  rules: ConflictRules,
): Promise<string[]> {
  const addresses = await source.listAddresses('record');
  const copiedKeys: string[] = [];
  for (let start = 0; start < addresses.length; start += BATCH_SIZE) {
    const batch = addresses.slice(start, start + BATCH_SIZE);
    await target.enqueueWrite(async () => {
      const sourceStates = await source.readStates(batch);
      const states = (await target.readStates(batch)).flatMap((targetState, index) => {
        const envelope = sourceStates[index]?.envelope;
        if (!envelope) return [];
        copiedKeys.push(source.buildKey('record', targetState));
        return mergeRecord(envelope, targetState, rules);
      });
      await target.writeStates(states);
    });
  }
  return copiedKeys;
}

/** Removes every record except those in the outbox or in `keptCollectionNames`. */
export async function removeSentRecords(
  partition: Partition,
  keptCollectionNames: string[],
): Promise<void> {
  const buildKey = (address: RecordAddress): string => partition.buildKey('record', address);
  const unsentKeys = new Set((await partition.listAddresses('outbox')).map(buildKey));
  const keys = (await partition.listAddresses('record'))
    .filter(({ collectionName }) => !keptCollectionNames.includes(collectionName))
    .map(buildKey);
  await partition.storage.removeRows(keys.filter((key) => !unsentKeys.has(key)));
}

/** Removes every row of `partitions` in one operation. */
export async function erasePartitions(partitions: [Partition, ...Partition[]]): Promise<void> {
  const { storage } = partitions[0];
  const keyLists = await Promise.all(
    partitions.map(({ owner }) => storage.listKeys(buildPrefix(owner))),
  );
  await storage.removeRows(keyLists.flat());
}
