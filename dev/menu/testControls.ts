import { useUpdateProfile, type Profile } from '@/features/profile';
import { router } from 'expo-router';
import { useEffect } from 'react';

import type { Switches } from '../switches';

/** What the end-to-end tests can change in a running app. */
export interface TestControls {
  setSwitches(changes: Partial<Switches>): Promise<void>;
  updateProfile(changes: Partial<Profile>): Promise<void>;
  navigate(path: string): void;
}

declare global {
  var testControls: TestControls;
}

export function useTestControls(setSwitches: TestControls['setSwitches']): void {
  const updateProfile = useUpdateProfile();
  useEffect(() => {
    globalThis.testControls = { setSwitches, updateProfile, navigate: (path) => router.push(path) };
  });
}
