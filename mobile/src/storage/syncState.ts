import { z } from 'zod';

import { defineCollection } from './collection';

export const SYNC_STATE_ID = 'current';

/** Without this record, the next sync downloads the whole account. */
export const syncStateCollection = defineCollection({
  name: 'syncState',
  schema: z.object({ cursor: z.int(), syncedAt: z.iso.datetime().nullable() }),
  isSynced: false,
});
