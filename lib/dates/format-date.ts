import { format } from 'date-fns/format';
import { type LocalDate, parseLocalDate } from './local-date';

/** "January 10" */
export function formatMonthDay(date: LocalDate): string {
    return format(parseLocalDate(date), 'MMMM d');
}

/** "Jan 10" */
export function formatShortMonthDay(date: LocalDate): string {
    return format(parseLocalDate(date), 'MMM d');
}

/** "January 10, 2027" */
export function formatFullDate(date: LocalDate): string {
    return format(parseLocalDate(date), 'MMMM d, yyyy');
}

/** "4:32 PM" or "16:32", following the device's locale. */
export function formatTime(time: Date): string {
    return time.toLocaleTimeString(undefined, { hour: 'numeric', minute: '2-digit' });
}

/** "0:12" */
export function formatDuration(durationSec: number): string {
    const totalSeconds = Math.round(durationSec);
    return `${Math.floor(totalSeconds / 60)}:${String(totalSeconds % 60).padStart(2, '0')}`;
}
