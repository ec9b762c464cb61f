import { useFonts } from 'expo-font';
import { Stack } from 'expo-router';
import * as SplashScreen from 'expo-splash-screen';
import { useEffect, type ReactElement } from 'react';

import { useIsProfileLoaded, useProfile } from '@/features/profile';
import { useSession } from '@/features/session';
import { fontAssets } from '@/theme/fontAssets';

import { Presentation } from './Presentation';
import { useStackOptions } from './useStackOptions';

function RootStack(): ReactElement {
  const { onboardingStep, onboardingDone } = useProfile();
  const { isSignedIn } = useSession();

  return (
    <Stack screenOptions={useStackOptions()}>
      <Stack.Protected guard={onboardingDone && isSignedIn}>
        <Stack.Screen name="(main)" />
      </Stack.Protected>
      <Stack.Protected guard={!onboardingDone && onboardingStep === 0}>
        <Stack.Screen name="language" />
      </Stack.Protected>
      <Stack.Protected guard={!onboardingDone && onboardingStep > 0}>
        <Stack.Screen name="onboarding" />
      </Stack.Protected>
      <Stack.Protected guard={onboardingDone && !isSignedIn}>
        <Stack.Screen name="sign-in" />
      </Stack.Protected>
    </Stack>
  );
}

export function RootLayout(): ReactElement | null {
  const [areFontsLoaded, fontError] = useFonts(fontAssets);
  const isReady = useIsProfileLoaded() && (areFontsLoaded || fontError !== null);

  useEffect(() => {
    if (isReady) SplashScreen.hide();
  }, [isReady]);

  if (!isReady) return null;
  return (
    <Presentation>
      <RootStack />
    </Presentation>
  );
}
