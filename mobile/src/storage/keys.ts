/** `unreadable` holds the original text of records that failed to decode. */
export type KeyKind = 'record' | 'outbox' | 'unreadable';

export interface RecordAddress {
  collectionName: string;
  id: string;
}

// manhal/<owner>/<kind>/<collection name>/<id>. Only the id can contain a slash.
const KEY_PATTERN = /^(manhal\/[^/]+\/[^/]+\/([^/]+)\/)([^]*)$/;

export function buildPrefix(owner: string, kind?: KeyKind): string {
  return kind ? `manhal/${owner}/${kind}/` : `manhal/${owner}/`;
}

export function buildKey(owner: string, kind: KeyKind, address: RecordAddress): string {
  return `${buildPrefix(owner, kind)}${address.collectionName}/${address.id}`;
}

/** Returns null for a key that this module did not build. */
export function parseKey(key: string): (RecordAddress & { collectionPrefix: string }) | null {
  const [, collectionPrefix, collectionName, id] = KEY_PATTERN.exec(key) ?? [];
  return collectionPrefix && collectionName && id !== undefined
    ? { collectionPrefix, collectionName, id }
    : null;
}
