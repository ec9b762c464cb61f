import { ExpoRoot } from 'expo-router';
import { preventAutoHideAsync } from 'expo-splash-screen';
import type { ReactElement } from 'react';

import { AppProviders, type AppProvidersProps } from './AppProviders';

// The providers draw a view before any route loads, which would end the splash. RootLayout ends it.
void preventAutoHideAsync();

const routes = require.context('./app', true, /\.tsx$/);

/** `children` render above the routes and inside the providers. */
export function App({ services, children }: AppProvidersProps): ReactElement {
  return (
    <AppProviders services={services}>
      <ExpoRoot context={routes} />
      {children}
    </AppProviders>
  );
}
