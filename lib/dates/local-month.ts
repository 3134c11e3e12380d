import { addMonths } from 'date-fns/addMonths';
import { daysInWeek } from 'date-fns/constants';
import { getDaysInMonth } from 'date-fns/getDaysInMonth';
import { type LocalDate, parseLocalDate, toLocalDate } from './local-date';

/** A calendar month as `YYYY-MM`. Values order chronologically under string comparison. */
export type LocalMonth = string;

export function toLocalMonth(date: LocalDate): LocalMonth {
    return date.slice(0, 7);
}

/** Returns the first instant of `month` in the device's time zone. */
export function parseLocalMonth(month: LocalMonth): Date {
    return parseLocalDate(`${month}-01`);
}

export function addLocalMonths(month: LocalMonth, monthCount: number): LocalMonth {
    return toLocalMonth(toLocalDate(addMonths(parseLocalMonth(month), monthCount)));
}

/** Returns the dates of `month` in weeks that start on Sunday, padded with null. */
export function getMonthWeeks(month: LocalMonth): (LocalDate | null)[][] {
    const firstDay = parseLocalMonth(month);
    const dayCount = getDaysInMonth(firstDay);
    const paddingCount = firstDay.getDay();
    const weekCount = Math.ceil((paddingCount + dayCount) / daysInWeek);
    return Array.from({ length: weekCount }, (_week, weekIndex) =>
        Array.from({ length: daysInWeek }, (_day, weekday) => {
            const day = weekIndex * daysInWeek + weekday - paddingCount + 1;
            return day >= 1 && day <= dayCount ? `${month}-${String(day).padStart(2, '0')}` : null;
        })
    );
}
