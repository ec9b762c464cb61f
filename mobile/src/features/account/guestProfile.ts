import {
  ONBOARDING_STEP_COUNT,
  PROFILE_ID,
  profileCollection,
  profileSchema,
  type Profile,
} from '@/features/profile';
import { GUEST_OWNER, type SessionManager } from '@/features/session';

/**
 * Gives the guest partition a profile without answers when an account leaves it empty, so that the
 * sign-in screen shows, in the same language and appearance.
 */
export function ensureGuestProfile(manager: SessionManager, profile: Profile): Promise<void> {
  const { uiLanguage, appearance } = profile;
  return manager.getStore(GUEST_OWNER).updateRecord(
    profileCollection,
    PROFILE_ID,
    (current) =>
      current ??
      profileSchema.parse({
        uiLanguage,
        appearance,
        onboardingStep: profile.onboardingDone ? ONBOARDING_STEP_COUNT : 0,
        onboardingDone: profile.onboardingDone,
      }),
  );
}

/** Onboarding requires an intention, so a profile without one has not been through it. */
export async function reopenUnansweredOnboarding(manager: SessionManager): Promise<void> {
  const store = manager.getStore(GUEST_OWNER);
  const profile = await store.getRecord(profileCollection, PROFILE_ID);
  if (profile?.intention !== null) return;
  const changes = { onboardingStep: 1, onboardingDone: false };
  await store.putRecord(profileCollection, PROFILE_ID, { ...profile, ...changes });
}
