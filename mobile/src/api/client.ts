import { create, isAxiosError, type AxiosRequestConfig } from 'axios';

import type { Clock } from '@/services/clock';
import type { Http } from '@/services/http';

import { ApiError } from './errors';

export const REQUEST_TIMEOUT_MS = 20_000;

export interface ApiConnection {
  http: Http;
  clock: Clock;
  getAccessToken(): Promise<string | null>;
  /** Receives every 401 that answers a request sent with the session's token. */
  handleUnauthorized(error: ApiError): void;
}

export interface RequestOptions extends AxiosRequestConfig {
  /** Sends no session token. */
  isAnonymous?: boolean;
}

let activeConnection: ApiConnection | undefined;

export function connectApi(connection: ApiConnection): void {
  activeConnection = connection;
}

export function getConnection(): ApiConnection {
  if (!activeConnection) throw new Error('connectApi must be called before the first request.');
  return activeConnection;
}

/** The headers of an authenticated request, also for those that bypass axios. */
export async function buildSessionHeaders(): Promise<Record<string, string>> {
  const { getAccessToken, clock } = getConnection();
  const accessToken = await getAccessToken();
  return {
    'X-Timezone': clock.getTimeZone(),
    ...(accessToken && { Authorization: `Bearer ${accessToken}` }),
  };
}

const client = create({ adapter: 'fetch' });

/** Sends every generated request. Rejects with `ApiError`. */
export async function sendRequest<Result>(
  config: AxiosRequestConfig,
  { isAnonymous = false, timeout = REQUEST_TIMEOUT_MS, ...options }: RequestOptions = {},
): Promise<Result> {
  const { http, handleUnauthorized } = getConnection();
  const sessionHeaders = isAnonymous ? {} : await buildSessionHeaders();
  // axios recognizes its own timeout by `AbortSignal.reason`, which React Native lacks.
  let hasTimedOut = false;
  const timer = setTimeout(() => (hasTimedOut = true), timeout);
  try {
    const response = await client.request<Result>({
      ...config,
      ...options,
      baseURL: http.baseUrl,
      timeout,
      headers: { ...sessionHeaders, ...config.headers, ...options.headers },
      // A null Request makes axios call fetch(url, init) and leave the body untouched.
      env: {
        fetch: http.fetch,
        Request: null,
        Response: null,
      } as unknown as AxiosRequestConfig['env'],
    });
    // Android resolves an interrupted body with the bytes so far, and axios returns them as text.
    if (response.status === 200 && typeof response.data === 'string') {
      throw new ApiError('unreachable', `The response body of ${config.url} is not complete JSON.`);
    }
    return response.data;
  } catch (error) {
    if (hasTimedOut) throw new ApiError('timeout', `${config.url} took more than ${timeout} ms.`);
    if (!isAxiosError(error)) throw error;
    const apiError = ApiError.fromAxiosError(error);
    if (apiError.status === 401 && !isAnonymous) handleUnauthorized(apiError);
    throw apiError;
  } finally {
    clearTimeout(timer);
  }
}

/** Orval reads this name to type the errors of its hooks. */
export type ErrorType<_Body> = ApiError;
