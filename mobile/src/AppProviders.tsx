import { QueryClientProvider } from '@tanstack/react-query';
import { useEffect, useState, type ReactElement, type ReactNode } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';

import { connectQueryManagers, createQueryClient } from '@/api/queryClient';
import { SessionProvider } from '@/features/session';
import { ServicesProvider, type Services } from '@/services';

export interface AppProvidersProps {
  services: Services;
  children?: ReactNode;
}

export function AppProviders({ services, children }: AppProvidersProps): ReactElement {
  const [queryClient] = useState(createQueryClient);
  useEffect(() => connectQueryManagers(services.network), [services]);

  return (
    <GestureHandlerRootView>
      <KeyboardProvider>
        <ServicesProvider value={services}>
          <QueryClientProvider client={queryClient}>
            <SessionProvider>{children}</SessionProvider>
          </QueryClientProvider>
        </ServicesProvider>
      </KeyboardProvider>
    </GestureHandlerRootView>
  );
}
