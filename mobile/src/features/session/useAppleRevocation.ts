import { focusManager, onlineManager } from '@tanstack/react-query';
import { useEffect } from 'react';

import { useServices } from '@/services';

import type { Session } from './session';
import type { SessionManager } from './SessionManager';

/** Checks the Apple credential on launch, resume and reconnection, and on Apple's notification. */
export function useAppleRevocation(manager: SessionManager, session: Session): void {
  const { appleSignIn } = useServices();
  const { appleUserId, isSignedIn } = session;

  useEffect(() => {
    if (!isSignedIn || !appleUserId) return undefined;
    // If a check fails, the next event repeats it.
    const checkCredential = (): void =>
      void Promise.allSettled([manager.endSessionIfRevoked(appleUserId)]);
    const unsubscribeFunctions = [
      appleSignIn.subscribeToRevocations(checkCredential),
      focusManager.subscribe((isFocused) => isFocused && checkCredential()),
      onlineManager.subscribe((isOnline) => isOnline && checkCredential()),
    ];
    checkCredential();
    return () => unsubscribeFunctions.forEach((unsubscribe) => unsubscribe());
  }, [appleSignIn, appleUserId, isSignedIn, manager]);
}
