import type { TFunction } from 'i18next';
import { formatShortMonthDay } from '@/lib/dates/format-date';
import { getYear } from '@/lib/dates/local-date';
import type { HiddenEntry } from './hidden-entry';

/** "Mar 3, 2024", "Mar 3 – Apr 9, 2024" or "Mar 3, 2024 – Apr 9, 2025" */
export function formatEntryDates(t: TFunction, { startDate, endDate }: HiddenEntry): string {
    const parts = {
        start: formatShortMonthDay(startDate),
        startYear: getYear(startDate),
        end: formatShortMonthDay(endDate),
        endYear: getYear(endDate),
    };
    if (startDate === endDate) return t('hidden.dates.oneDay', parts);
    return t(
        `hidden.dates.${parts.startYear === parts.endYear ? 'oneYear' : 'acrossYears'}`,
        parts
    );
}
