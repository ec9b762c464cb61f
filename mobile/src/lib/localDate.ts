import { addDays, lightFormat, parseISO } from 'date-fns';
import { millisecondsInDay } from 'date-fns/constants';

/** A calendar date in the device's time zone, as YYYY-MM-DD. Sorts chronologically as text. */
export type LocalDate = string;

export function toLocalDate(instant: Date): LocalDate {
  return lightFormat(instant, 'yyyy-MM-dd');
}

/** Returns the first instant of `date` in the device's time zone. */
export function parseLocalDate(date: LocalDate): Date {
  return parseISO(date);
}

export function shiftDate(date: LocalDate, dayCount: number): LocalDate {
  return toLocalDate(addDays(parseLocalDate(date), dayCount));
}

/** Returns a positive count when `endDate` is after `startDate`. */
export function countDaysBetween(startDate: LocalDate, endDate: LocalDate): number {
  // A date without a time parses as UTC, where days are equally long. The streak calls this for
  // every active date, and local parsing is many times slower.
  return (Date.parse(endDate) - Date.parse(startDate)) / millisecondsInDay;
}
