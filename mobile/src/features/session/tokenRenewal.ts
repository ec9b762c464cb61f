import { jwtDecode } from 'jwt-decode';

const RENEWAL_WINDOW_MS = 14 * 24 * 60 * 60 * 1000;

export function isRenewalDue(accessToken: string, now: Date): boolean {
  const expiryMs = (jwtDecode(accessToken).exp ?? 0) * 1000;
  return expiryMs - now.getTime() < RENEWAL_WINDOW_MS;
}
