export { buildBearerHeader } from './AccessTokens';
export { GUEST_OWNER, type Session } from './session';
export type { SessionManager } from './SessionManager';
export { SessionProvider, useSession, useSessionManager } from './SessionProvider';
