import { useIsMutating, useMutation, type UseMutationResult } from '@tanstack/react-query';

import { hasErrorCode } from '@/api/errors';
import { deleteAccount } from '@/api/generated';
import { draftCollection } from '@/features/journal';
import { useProfile } from '@/features/profile';
import { useSessionManager } from '@/features/session';
import { CONFLICT_RULES, syncAccount, useAccountSync } from '@/features/sync';
import { useServices } from '@/services';

import { ensureGuestProfile, reopenUnansweredOnboarding } from './guestProfile';

type AccountMutation = UseMutationResult<void, Error, void>;

const SIGN_IN_MUTATION_KEY = ['signInWithApple'];

export function useIsSigningIn(): boolean {
  return useIsMutating({ mutationKey: SIGN_IN_MUTATION_KEY }) > 0;
}

export function useSignInWithApple(): AccountMutation {
  const { appleSignIn, clock } = useServices();
  const sessionManager = useSessionManager();
  const profile = useProfile();

  return useMutation({
    mutationKey: SIGN_IN_MUTATION_KEY,
    async mutationFn() {
      const credential = await appleSignIn.requestCredential();
      if (!credential) return;
      await ensureGuestProfile(sessionManager, profile);
      const store = await sessionManager.signInWithApple(credential, CONFLICT_RULES);
      // Before onboarding nothing else syncs, and the account's profile is what skips it.
      if (!profile.onboardingDone) await syncAccount({ store, sessionManager, clock });
    },
  });
}

export function useContinueAsGuest(): AccountMutation {
  const sessionManager = useSessionManager();
  const profile = useProfile();

  return useMutation({
    async mutationFn() {
      await ensureGuestProfile(sessionManager, profile);
      await reopenUnansweredOnboarding(sessionManager);
      await sessionManager.continueAsGuest();
    },
  });
}

export function useSignOut(): AccountMutation {
  const accountSync = useAccountSync();
  const profile = useProfile();

  return useMutation({
    async mutationFn() {
      // Changes that cannot be sent now stay on the phone for the account's next sign-in.
      await Promise.allSettled([syncAccount(accountSync)]);
      await ensureGuestProfile(accountSync.sessionManager, profile);
      // Drafts are never synced, so removing them would lose text.
      await accountSync.sessionManager.signOut([draftCollection.name]);
    },
  });
}

export function useDeleteAccount(): AccountMutation {
  const sessionManager = useSessionManager();

  return useMutation({
    async mutationFn() {
      try {
        await deleteAccount();
      } catch (error) {
        // An earlier attempt succeeded without a response, and the session wipes on this code.
        if (hasErrorCode(error, 'account_deleted')) return;
        throw error;
      }
      await sessionManager.eraseLocalData();
    },
  });
}
