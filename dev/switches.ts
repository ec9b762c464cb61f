import AsyncStorage from '@react-native-async-storage/async-storage';

const STORAGE_KEY = 'dev/switches';

export const SWITCH_OPTIONS = {
  apiFault: ['none', 'quota', 'timeout', 'generationFailure', 'unauthorized'],
  appleOutcome: ['success', 'cancelled', 'failure', 'pending', 'unavailable'],
  billingOutcome: [
    'success',
    'cancelled',
    'failure',
    'pending',
    'noPlans',
    'plansLoading',
    'unavailable',
  ],
  clockOffsetDays: [-1, 0, 1, 2, 7],
} as const;

export interface Switches {
  isOffline: boolean;
  isStorageFull: boolean;
  deniesPermissions: boolean;
  /** The next Apple sign-in turns it off. */
  isAppleCredentialRevoked: boolean;
  /** Answers from canned data in place of the server. */
  usesApiStandIn: boolean;
  apiFault: (typeof SWITCH_OPTIONS.apiFault)[number];
  appleOutcome: (typeof SWITCH_OPTIONS.appleOutcome)[number];
  /** Null signs in as the development server's fixed user. */
  appleUser: string | null;
  billingOutcome: (typeof SWITCH_OPTIONS.billingOutcome)[number];
  clockOffsetDays: number;
  /** Null is port 8000 on the machine that serves the bundle. */
  apiUrl: string | null;
  isMenuHidden: boolean;
}

export const DEFAULT_SWITCHES: Switches = {
  isOffline: false,
  isStorageFull: false,
  deniesPermissions: false,
  isAppleCredentialRevoked: false,
  usesApiStandIn: false,
  apiFault: 'none',
  appleOutcome: 'success',
  appleUser: null,
  billingOutcome: 'success',
  clockOffsetDays: 0,
  apiUrl: null,
  isMenuHidden: false,
};

let switches = DEFAULT_SWITCHES;
const listeners = new Set<() => void>();

export function getSwitches(): Switches {
  return switches;
}

export async function loadSwitches(): Promise<void> {
  switches = {
    ...DEFAULT_SWITCHES,
    ...JSON.parse((await AsyncStorage.getItem(STORAGE_KEY)) ?? '{}'),
  };
}

export async function setSwitches(changes: Partial<Switches>): Promise<void> {
  switches = { ...switches, ...changes };
  for (const listener of listeners) listener();
  await AsyncStorage.setItem(STORAGE_KEY, JSON.stringify(switches));
}

export function subscribeToSwitches(listener: () => void): () => void {
  listeners.add(listener);
  return () => listeners.delete(listener);
}

export function waitForSwitchChange(): Promise<void> {
  return new Promise((resolve) => {
    const unsubscribe = subscribeToSwitches(() => {
      unsubscribe();
      resolve();
    });
  });
}
