import { getDeviceLanguage } from '@/i18n';
import { useRecord, useRecordStore } from '@/storage';

import { PROFILE_ID, profileCollection, profileSchema, type Profile } from './profile';
import { WORRIES_ID, worriesCollection, worriesSchema, type Worries } from './worries';

const DEFAULT_PROFILE = profileSchema.parse({ uiLanguage: getDeviceLanguage() });
const DEFAULT_WORRIES = worriesSchema.parse({});

/** The root layout shows no screen before this is true. */
export function useIsProfileLoaded(): boolean {
  const profile = useRecord(profileCollection, PROFILE_ID);
  const worries = useRecord(worriesCollection, WORRIES_ID);
  return !profile.isPending && !worries.isPending;
}

export function useProfile(): Profile {
  return useRecord(profileCollection, PROFILE_ID).data ?? DEFAULT_PROFILE;
}

export function useUpdateProfile(): (changes: Partial<Profile>) => Promise<void> {
  const store = useRecordStore();
  return (changes) =>
    store.updateRecord(profileCollection, PROFILE_ID, (current) => ({
      ...(current ?? DEFAULT_PROFILE),
      ...changes,
    }));
}

export function useWorries(): Worries {
  return useRecord(worriesCollection, WORRIES_ID).data ?? DEFAULT_WORRIES;
}

export function useSaveWorries(): (worries: Worries) => Promise<void> {
  const store = useRecordStore();
  return (worries) => store.putRecord(worriesCollection, WORRIES_ID, worries);
}
