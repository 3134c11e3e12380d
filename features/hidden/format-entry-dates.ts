import type { TFunction } from 'i18next';
import { formatFullDate, formatMonthDay } from '@/lib/dates/format-date';
import { getYear } from '@/lib/dates/local-date';
import type { HiddenEntry } from './hidden-entry';

/** "March 3, 2024", "March 3 – April 9, 2024" or "March 3, 2024 – April 9, 2025" */
export function formatEntryDates(t: TFunction, { startDate, endDate }: HiddenEntry): string {
    const end = formatFullDate(endDate);
    if (startDate === endDate) return end;
    const formatStart = getYear(startDate) === getYear(endDate) ? formatMonthDay : formatFullDate;
    return t('hidden.dateRange', { start: formatStart(startDate), end });
}
