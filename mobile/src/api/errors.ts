import type { AxiosError } from 'axios';
import type { TFunction } from 'i18next';
import { z } from 'zod';

import type { ErrorCode } from './generated';

/** `unreachable` and `timeout` mean that no response arrived. */
export type ApiErrorCode = ErrorCode | 'unreachable' | 'timeout';

const errorBodySchema = z.object({ code: z.string(), message: z.string() });

export class ApiError extends Error {
  constructor(
    readonly code: ApiErrorCode,
    message: string,
    readonly status?: number,
  ) {
    super(message);
    this.name = 'ApiError';
  }

  /** A body in another format comes from a proxy in front of the API. */
  static fromResponse(status: number, body: unknown): ApiError {
    const { data } = errorBodySchema.safeParse(body);
    return data
      ? new ApiError(data.code as ErrorCode, data.message, status)
      : new ApiError('service_unavailable', `The server answered with status ${status}.`, status);
  }

  static fromAxiosError(error: AxiosError): ApiError {
    if (error.response) return ApiError.fromResponse(error.response.status, error.response.data);
    return new ApiError('unreachable', error.message);
  }
}

export function hasErrorCode(error: unknown, code: ApiErrorCode): boolean {
  return error instanceof ApiError && error.code === code;
}

/** Returns the translated sentence that tells the user what happened. */
export function describeError(error: unknown, t: TFunction): string {
  // The default covers a code that a newer server introduced.
  const defaultValue = t('errors.unknown');
  if (!(error instanceof ApiError)) return defaultValue;
  const key = `errors.${error.code}` satisfies Parameters<typeof t>[0];
  return t(key, { defaultValue });
}
