/** `unreadable` holds the original text of records that failed to decode. */
export type KeyKind = 'record' | 'tombstone' | 'unreadable';

export function buildKey(owner: string, kind: KeyKind, collectionName: string, id: string): string {
  return `manhal/${owner}/${kind}/${collectionName}/${id}`;
}
