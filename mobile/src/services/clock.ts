export interface Clock {
  getNow(): Date;
  /** Returns the IANA name of the device's time zone. */
  getTimeZone(): string;
}
