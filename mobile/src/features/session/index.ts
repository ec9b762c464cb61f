export type { Session } from './session';
export { SessionProvider, useSession, useSessionManager } from './SessionProvider';
