import { App } from '@/App';
import { LanguageProvider } from '@/i18n';
import type { Services } from '@/services';
import { registerRootComponent } from 'expo';
import { useEffect, useState, type ReactElement } from 'react';

import { createDevServices } from './createDevServices';
import { DevMenu } from './menu/DevMenu';
import { loadSwitches } from './switches';

function DevApp(): ReactElement | null {
  const [services, setServices] = useState<Services>();
  useEffect(() => {
    void loadSwitches().then(() => setServices(createDevServices()));
  }, []);

  if (!services) return null;
  return (
    <App services={services}>
      <LanguageProvider language="en">
        <DevMenu />
      </LanguageProvider>
    </App>
  );
}

registerRootComponent(DevApp);
