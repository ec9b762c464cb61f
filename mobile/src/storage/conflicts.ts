import type { Collection } from './collection';
import { decodeRecord, encodeRecord, isSameJson, type Envelope } from './envelope';

export interface Conflict<Data> {
  /** The version that this phone edited, or null when both sides created the record. */
  base: Data | null;
  local: Data;
  remote: Data;
  /** Unique to this conflict, for the id of a copy. */
  conflictId: string;
}

export interface Resolution<Data> {
  merged: Data;
  /** A further record that keeps what `merged` cannot hold. */
  copy?: { id: string; data: Data };
}

/** Throws when a version is unreadable. The local change then stays in the outbox. */
export type ConflictRule = (conflict: Conflict<Envelope>) => Resolution<Envelope>;

/** The rule of every synced collection, by collection name. */
export type ConflictRules = Record<string, ConflictRule>;

export function defineConflictRule<Data>(
  collection: Collection<Data>,
  resolve: (conflict: Conflict<Data>) => Resolution<Data>,
): ConflictRules {
  const rule: ConflictRule = ({ base, local, remote, conflictId }) => {
    const { merged, copy } = resolve({
      base: base && decodeRecord(collection, base),
      local: decodeRecord(collection, local),
      remote: decodeRecord(collection, remote),
      conflictId,
    });
    return {
      merged: encodeRecord(collection, merged),
      copy: copy && { id: copy.id, data: encodeRecord(collection, copy.data) },
    };
  };
  return { [collection.name]: rule };
}

/** Applies the fields that this phone changed to the remote version, which wins without a base. */
export function mergeFields<Data extends object>(conflict: Conflict<Data>): Resolution<Data> {
  const { base, local, remote } = conflict;
  const changedFields = Object.entries(local).filter(
    ([name, value]) => base && !isSameJson(value, base[name as keyof Data]),
  );
  return { merged: { ...remote, ...Object.fromEntries(changedFields) } };
}

/** Returns null when `collectionName` has no rule or its rule cannot read a version. */
export function resolveConflict(
  rules: ConflictRules,
  collectionName: string,
  conflict: Conflict<Envelope>,
): Resolution<Envelope> | null {
  try {
    return rules[collectionName]?.(conflict) ?? null;
  } catch {
    return null;
  }
}
