import { Stack } from 'expo-router';
import type { ReactElement } from 'react';

import { AudioProvider } from '@/features/audio';
import { BillingProvider } from '@/features/billing';
import { ChallengeTracker } from '@/features/challenges';
import { UsageReporter } from '@/features/privacy';
import { ReminderScheduler } from '@/features/reminders';
import { SyncProvider } from '@/features/sync';

import { useStackOptions } from './useStackOptions';

/** Hosts every screen after sign-in, and the work that continues between screens. */
export function MainLayout(): ReactElement {
  return (
    <SyncProvider>
      <BillingProvider>
        <AudioProvider>
          <Stack screenOptions={useStackOptions()}>
            <Stack.Screen name="(tabs)" />
            <Stack.Screen name="paywall" options={useStackOptions('fade_from_bottom')} />
          </Stack>
          <ChallengeTracker />
          <ReminderScheduler />
          <UsageReporter />
        </AudioProvider>
      </BillingProvider>
    </SyncProvider>
  );
}
