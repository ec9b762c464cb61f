import type { Profile } from '@/features/profile';

export interface Seed {
  /** Merged into an onboarded English profile. Null is a fresh installation. */
  profile?: Partial<Profile> | null;
  isSignedIn?: boolean;
  /** The guest's records, by collection name and id. */
  records?: Record<string, Record<string, unknown>>;
}

const ONBOARDED_PROFILE: Partial<Profile> = {
  uiLanguage: 'en',
  intention: 'peace',
  relationshipLevel: 'returning',
  topics: ['patience', 'hope', 'gratitude'],
  onboardingStep: 24,
  onboardingDone: true,
};

function buildEntry(
  owner: string,
  collectionName: string,
  id: string,
  data: unknown,
): [string, string] {
  return [
    `manhal/${owner}/record/${collectionName}/${id}`,
    JSON.stringify({ schemaVersion: 1, data }),
  ];
}

/** Returns the storage entries of a phone in the state that `seed` describes. */
export function buildStorageEntries({
  profile,
  isSignedIn = true,
  records = {},
}: Seed): [string, string][] {
  if (profile === null) return [];
  return [
    buildEntry('device', 'session', 'current', {
      authProvider: 'guest',
      owner: 'guest',
      isSignedIn,
    }),
    buildEntry('guest', 'profile', 'current', { ...ONBOARDED_PROFILE, ...profile }),
    ...Object.entries(records).flatMap(([collectionName, recordsById]) =>
      Object.entries(recordsById).map(([id, data]) =>
        buildEntry('guest', collectionName, id, data),
      ),
    ),
  ];
}
