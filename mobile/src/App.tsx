import { ExpoRoot } from 'expo-router';
import type { ReactElement } from 'react';

import { AppProviders, type AppProvidersProps } from './AppProviders';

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
