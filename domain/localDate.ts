import { addDays } from 'date-fns/addDays';
import { millisecondsInDay } from 'date-fns/constants';
import { formatISO } from 'date-fns/formatISO';
import { parseISO } from 'date-fns/parseISO';

/** A calendar day in the device's time zone, as YYYY-MM-DD. String order is date order. */
export type LocalDate = string;

export function toLocalDate(time: Date | number): LocalDate {
  return formatISO(time, { representation: 'date' });
}

/** Returns the calendar days from `startDate` to `endDate`; negative when `endDate` is earlier. */
export function countDaysBetween(startDate: LocalDate, endDate: LocalDate): number {
  // A date-only string parses as UTC midnight, so daylight saving cannot affect the difference.
  return (Date.parse(endDate) - Date.parse(startDate)) / millisecondsInDay;
}

export function addLocalDays(date: LocalDate, dayCount: number): LocalDate {
  return toLocalDate(addDays(parseISO(date), dayCount));
}
