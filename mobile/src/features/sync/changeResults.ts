/** What the server's answer to one change makes of the local record. */
import type { ChangeResult, SyncChange, SyncedRecord } from '@/api/generated';
import {
  applyLocalEdit,
  createPendingState,
  isSameJson,
  resolveConflict,
  type AddressedState,
  type ConflictRules,
  type Envelope,
} from '@/storage';

type Version = Pick<SyncedRecord, 'schemaVersion' | 'data' | 'revision'>;

/** Returns null for a deletion. */
export function toEnvelope({ schemaVersion, data, revision }: Version): Envelope | null {
  return data && { schemaVersion, data, revision };
}

function adoptVersion(state: AddressedState, envelope: Envelope | null): AddressedState {
  return { ...state, envelope, outboxEntry: null };
}

function rebaseEdit(state: AddressedState, base: Envelope | null): AddressedState {
  return { ...state, outboxEntry: state.outboxEntry && { ...state.outboxEntry, base } };
}

function mergeConcurrentEdit(
  state: AddressedState,
  remote: Envelope | null,
  rules: ConflictRules,
): AddressedState[] | null {
  const { collectionName, envelope: local, outboxEntry } = state;
  // An edit beats a concurrent deletion, whichever side made it.
  if (!local || !outboxEntry || outboxEntry.isDeletion) return [adoptVersion(state, remote)];
  if (!remote) return [rebaseEdit(state, null)];

  const { base, changeId, editCount } = outboxEntry;
  const conflict = { base, local, remote, conflictId: `${changeId}${editCount}` };
  const resolution = resolveConflict(rules, collectionName, conflict);
  if (!resolution) return null;
  const { merged, copy } = resolution;
  return [
    isSameJson(merged.data, remote.data)
      ? adoptVersion(state, remote)
      : { ...state, ...applyLocalEdit(rebaseEdit(state, remote), merged) },
    ...(copy ? [createPendingState({ collectionName, id: copy.id }, copy.data)] : []),
  ];
}

/** Returns the states to write, or null when `change` must wait in the outbox. */
export function applyChangeResult(
  state: AddressedState,
  change: SyncChange,
  result: ChangeResult,
  rules: ConflictRules,
): AddressedState[] | null {
  const wasEditedSinceSent = state.outboxEntry?.editCount !== change.editCount;
  if (result.status === 'accepted' && result.revision !== null) {
    const accepted = toEnvelope({ ...change, revision: result.revision });
    return [wasEditedSinceSent ? rebaseEdit(state, accepted) : adoptVersion(state, accepted)];
  }
  if (!result.current) return null;
  const remote = toEnvelope(result.current);
  if (result.status === 'superseded' && !wasEditedSinceSent) return [adoptVersion(state, remote)];
  return mergeConcurrentEdit(state, remote, rules);
}
