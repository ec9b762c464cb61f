import { fetch } from 'expo/fetch';

import type { Http } from '../http';

export function createDeviceHttp(apiUrl: string): Http {
  return { baseUrl: apiUrl.replace(/\/+$/, ''), fetch };
}
