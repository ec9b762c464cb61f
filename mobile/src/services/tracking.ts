export interface Tracking {
  /** Shows the system prompt where there is one, and resolves to whether tracking is allowed. */
  requestPermission(): Promise<boolean>;
  /** The user can withdraw the permission in the system settings at any time. */
  hasPermission(): Promise<boolean>;
  /** Returns null when the system withholds it. */
  getAdvertisingId(): string | null;
}
