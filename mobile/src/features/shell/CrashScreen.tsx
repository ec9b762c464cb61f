import type { ErrorBoundaryProps } from 'expo-router';
import type { ReactElement } from 'react';

import { ErrorState, Screen } from '@/components';

import { Presentation } from './Presentation';

/** Replaces the root layout after a render error, so it brings its own providers. */
export function CrashScreen({ error, retry }: ErrorBoundaryProps): ReactElement {
  return (
    <Presentation>
      <Screen testID="crash-screen">
        <ErrorState error={error} onRetry={() => void retry()} />
      </Screen>
    </Presentation>
  );
}
