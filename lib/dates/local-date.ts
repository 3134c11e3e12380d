import { addDays } from 'date-fns/addDays';
import { formatISO } from 'date-fns/formatISO';
import { parseISO } from 'date-fns/parseISO';

/** A calendar date as `YYYY-MM-DD`. Values order chronologically under string comparison. */
export type LocalDate = string;

/** Returns the date of `instant` in the device's time zone. */
export function toLocalDate(instant: Date | number): LocalDate {
    return formatISO(instant, { representation: 'date' });
}

/** Returns the first instant of `date` in the device's time zone. */
export function parseLocalDate(date: LocalDate): Date {
    return parseISO(date);
}

export function addLocalDays(date: LocalDate, dayCount: number): LocalDate {
    return toLocalDate(addDays(parseLocalDate(date), dayCount));
}

export function getYear(date: LocalDate): number {
    return Number(date.slice(0, 4));
}
