import { addLocalDays, getYear, type LocalDate } from '@/lib/dates/local-date';
import { MAX_UTC_OFFSET_MS, MIN_UTC_OFFSET_MS } from './capture-date';

/** A day of the year as `MM-DD`. */
export type MonthDay = string;

/** The memories of `date`'s month and day, as they appear when the current date is `today`. */
export interface DaySelection {
    date: LocalDate;
    today: LocalDate;
}

export function getMonthDay(date: LocalDate): MonthDay {
    return date.slice(5);
}

/** February 28 of a common year also stands for February 29. */
export function getMatchingMonthDays(date: LocalDate): MonthDay[] {
    const monthDay = getMonthDay(date);
    const isLeapDaySkipped = monthDay === '02-28' && getMonthDay(addLocalDays(date, 1)) === '03-01';
    return isLeapDaySkipped ? [monthDay, '02-29'] : [monthDay];
}

/** The current year counts only for a day that has already passed in it. */
export function getLatestYear({ date, today }: DaySelection): number {
    return getMonthDay(date) < getMonthDay(today) ? getYear(today) : getYear(today) - 1;
}

/** Consecutive days of the year; `last` is before `first` when they span New Year. */
export interface MonthDayRange {
    first: MonthDay;
    last: MonthDay;
}

function getUtcMidnight(year: number, monthDay: MonthDay, dayOffset: number): number {
    return Date.UTC(year, Number(monthDay.slice(0, 2)) - 1, Number(monthDay.slice(3)) + dayOffset);
}

/** Returns the instants at which some time zone is in `range`, which starts in `year`. */
export function getInstantWindow(year: number, { first, last }: MonthDayRange) {
    return {
        start: getUtcMidnight(year, first, 0) - MAX_UTC_OFFSET_MS,
        end: getUtcMidnight(last < first ? year + 1 : year, last, 1) - MIN_UTC_OFFSET_MS,
    };
}
