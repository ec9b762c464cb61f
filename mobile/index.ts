import { registerRootComponent } from 'expo';
import { createElement } from 'react';

import { App } from '@/App';
import { createDeviceServices } from '@/services/device';

// app.config.ts refuses to build without this variable.
const services = createDeviceServices(process.env.EXPO_PUBLIC_API_URL as string);

registerRootComponent(() => createElement(App, { services }));
