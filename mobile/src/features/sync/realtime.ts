import { z } from 'zod';

import type { Sockets } from '@/services/sockets';

const FIRST_RETRY_DELAY_MS = 1000;
const MAX_RETRY_DELAY_MS = 60_000;
const CLOSE_UNAUTHORIZED = 4401;

const eventSchema = z.object({
  type: z.enum(['ready', 'sync', 'entitlement', 'usage']),
  revision: z.int().optional(),
});

export type RealtimeEvent = z.infer<typeof eventSchema>;

interface RealtimeOptions {
  sockets: Sockets;
  baseUrl: string;
  getAccessToken(): Promise<string | null>;
  onEvent(event: RealtimeEvent): void;
}

/** Keeps a socket to `/realtime` open. Returns the function that ends it. */
export function connectRealtime(options: RealtimeOptions): () => void {
  let failureCount = 0;
  let isStopped = false;
  let cancelAttempt: (() => void) | undefined;

  function scheduleRetry(): void {
    const delayMs = Math.min(FIRST_RETRY_DELAY_MS * 2 ** failureCount++, MAX_RETRY_DELAY_MS);
    // Jitter spreads the reconnections that follow a server restart.
    const timer = setTimeout(() => void connect(), delayMs * (0.5 + Math.random() / 2));
    cancelAttempt = () => clearTimeout(timer);
  }

  function handleMessage(text: string): void {
    // A newer server can send types that this app does not know.
    const event = eventSchema.safeParse(JSON.parse(text)).data;
    if (event?.type === 'ready') failureCount = 0;
    if (event) options.onEvent(event);
  }

  function handleClose(code: number): void {
    // The sync request gets the same refusal, and the session handles it there.
    if (code === CLOSE_UNAUTHORIZED) options.onEvent({ type: 'sync' });
    scheduleRetry();
  }

  async function connect(): Promise<void> {
    const accessToken = await options.getAccessToken().catch(() => null);
    if (isStopped) return;
    if (!accessToken) return scheduleRetry();
    cancelAttempt = options.sockets.openSocket({
      url: `${options.baseUrl.replace(/^http/, 'ws')}/realtime`,
      firstMessage: JSON.stringify({ accessToken }),
      onMessage: handleMessage,
      onClose: handleClose,
    });
  }

  void connect();
  return () => {
    isStopped = true;
    cancelAttempt?.();
  };
}
