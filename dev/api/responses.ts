import type { ErrorCode } from '@/api/generated';

/** Maps "METHOD /path" to a function of the parsed request body. */
export type StandInRoutes = Record<string, (body: never) => Response>;

export function respondWithJson(body: unknown, status = 200): Response {
  return new Response(JSON.stringify(body), {
    status,
    headers: { 'Content-Type': 'application/json' },
  });
}

export function respondWithError(status: number, code: ErrorCode, fields: object = {}): Response {
  return respondWithJson(
    { code, message: `The stand-in answered with ${code}.`, ...fields },
    status,
  );
}
