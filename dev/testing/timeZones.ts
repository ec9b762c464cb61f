import { runInThisContext } from 'node:vm';

/** Extreme and fractional offsets, and daylight-saving changes at midnight or of 30 minutes. */
export const TIME_ZONES = [
  'UTC',
  'Europe/Amsterdam',
  'America/Los_Angeles',
  'America/Santiago',
  'Africa/Cairo',
  'Africa/Casablanca',
  'Asia/Beirut',
  'Asia/Jakarta',
  'Asia/Kathmandu',
  'Australia/Lord_Howe',
  'Pacific/Kiritimati',
  'Pacific/Pago_Pago',
];

/** Dates shortly before daylight-saving changes, a leap day and a new year. */
export const BOUNDARY_DATES = [
  '2026-03-01',
  '2026-03-22',
  '2026-04-18',
  '2026-08-30',
  '2026-10-18',
  '2026-12-25',
  '2028-02-22',
];

/** Calls `run` with the process in `timeZone`. */
export function runInTimeZone<Result>(timeZone: string, run: () => Result): Result {
  // Jest gives tests a copy of process.env, and Date follows only the real one.
  const { env } = runInThisContext('process') as NodeJS.Process;
  const originalZone = env.TZ;
  env.TZ = timeZone;
  try {
    return run();
  } finally {
    if (originalZone === undefined) delete env.TZ;
    else env.TZ = originalZone;
  }
}

/** Shifts a YYYY-MM-DD date in UTC, as a reference that is independent of the app's date code. */
export function shiftUtcDate(date: string, dayCount: number): string {
  return new Date(Date.parse(date) + dayCount * 86_400_000).toISOString().slice(0, 10);
}
