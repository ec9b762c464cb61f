import { z } from 'zod';

import type { Collection } from './collection';

const envelopeSchema = z.object({ schemaVersion: z.int().positive(), data: z.unknown() });

/** Throws when `data` does not satisfy the collection's schema. */
export function encodeRecord<Data>(collection: Collection<Data>, data: Data): string {
  const schemaVersion = collection.migrations.length + 1;
  return JSON.stringify({ schemaVersion, data: collection.schema.parse(data) });
}

/** Migrates the stored `text` to the current schema version. Throws when it is unreadable. */
export function decodeRecord<Data>(collection: Collection<Data>, text: string): Data {
  const { schemaVersion, data } = envelopeSchema.parse(JSON.parse(text));
  const pendingMigrations = collection.migrations.slice(schemaVersion - 1);
  return collection.schema.parse(
    pendingMigrations.reduce((value, migrate) => migrate(value), data),
  );
}
