export { buildBearerHeader } from './AccessTokens';
export { GUEST_OWNER } from './session';
export type { SessionManager } from './SessionManager';
export { SessionProvider, useSession, useSessionManager } from './SessionProvider';
