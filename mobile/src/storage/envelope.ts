import { z } from 'zod';

import type { Collection } from './collection';

export const envelopeSchema = z.object({
  schemaVersion: z.int().positive(),
  data: z.unknown(),
  /** The server's revision of this content. Absent until the server has accepted it. */
  revision: z.int().optional(),
});

/** A record as it is stored and synced, whatever its collection. */
export type Envelope = z.infer<typeof envelopeSchema>;

export function getSchemaVersion(collection: Collection<unknown>): number {
  return collection.migrations.length + 1;
}

/** Throws when `data` does not satisfy the collection's schema. */
export function encodeRecord<Data>(collection: Collection<Data>, data: Data): Envelope {
  return { schemaVersion: getSchemaVersion(collection), data: collection.schema.parse(data) };
}

/** Migrates `envelope` to the current schema version. Throws when it is unreadable. */
export function decodeRecord<Data>(collection: Collection<Data>, envelope: Envelope): Data {
  const pendingMigrations = collection.migrations.slice(envelope.schemaVersion - 1);
  return collection.schema.parse(
    pendingMigrations.reduce((value, migrate) => migrate(value), envelope.data),
  );
}

/** Returns null when `text` is absent, is not JSON or does not satisfy `schema`. */
export function parseRow<Row>(schema: z.ZodType<Row>, text: string | null | undefined): Row | null {
  if (!text) return null;
  try {
    return schema.parse(JSON.parse(text));
  } catch {
    return null;
  }
}

export function isSameJson(first: unknown, second: unknown): boolean {
  return JSON.stringify(first) === JSON.stringify(second);
}
