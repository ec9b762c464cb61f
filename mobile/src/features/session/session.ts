import { z } from 'zod';

import { defineCollection } from '@/storage';

export const DEVICE_OWNER = 'device';
export const GUEST_OWNER = 'guest';
export const SESSION_ID = 'current';

const sessionSchema = z.object({
  authProvider: z.enum(['guest', 'apple']),
  /** The storage partition in use. It stays the same after a 401, so local data stays intact. */
  owner: z.string(),
  isSignedIn: z.boolean(),
  /** Identifies the Apple credential when the app asks whether it was revoked. */
  appleUserId: z.string().optional(),
});

export type Session = z.infer<typeof sessionSchema>;

export const INITIAL_SESSION: Session = {
  authProvider: 'guest',
  owner: GUEST_OWNER,
  isSignedIn: false,
};

export const sessionCollection = defineCollection({
  name: 'session',
  schema: sessionSchema,
  isSynced: false,
});
