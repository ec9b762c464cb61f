import { AppProviders } from '@/AppProviders';
import type { Services } from '@/services';
import { renderRouter } from 'expo-router/testing-library';
import path from 'node:path';

import { DEFAULT_SWITCHES, setSwitches, type Switches } from '../switches';
import { createTestServices } from './createTestServices';
import type { Seed } from './seed';

const ROUTES_DIRECTORY = path.join(__dirname, '../../mobile/src/app');

/** The local time at which every screen test starts: Friday 15 January 2027, 09:00. */
const TEST_NOW = new Date(2027, 0, 15, 9);

interface RenderOptions extends Seed {
  url?: string;
  switches?: Partial<Switches>;
  services?: Partial<Services>;
}

/** Renders the whole app under fake timers, and returns its services. */
export async function renderApp(options: RenderOptions = {}): Promise<Services> {
  await setSwitches({ ...DEFAULT_SWITCHES, ...options.switches });
  const services = { ...createTestServices(options), ...options.services };
  renderRouter(ROUTES_DIRECTORY, {
    initialUrl: options.url ?? '/',
    wrapper: ({ children }) => <AppProviders services={services}>{children}</AppProviders>,
  });
  jest.setSystemTime(TEST_NOW);
  return services;
}
