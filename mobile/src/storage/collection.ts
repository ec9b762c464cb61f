import type { ZodType } from 'zod';

export interface Collection<Data> {
  /** Part of every storage key: never rename it. */
  name: string;
  schema: ZodType<Data>;
  /** `migrations[n]` upgrades data from schema version n + 1 to n + 2. */
  migrations: ((data: unknown) => unknown)[];
  /** Whether the records belong on the user's other devices. Deleting one leaves a tombstone. */
  isSynced: boolean;
}

export function defineCollection<Data>(
  definition: Pick<Collection<Data>, 'name' | 'schema' | 'isSynced'> & Partial<Collection<Data>>,
): Collection<Data> {
  return { migrations: [], ...definition };
}
