import type { LocalDate } from '@/lib/dates/local-date';

export interface HideableItem {
    assetId: string;
    captureDate: LocalDate;
}

/** One asset, with its capture date as both dates, or an inclusive date range. */
export interface HiddenEntry {
    /** Null for a date range. */
    assetId: string | null;
    startDate: LocalDate;
    endDate: LocalDate;
}

/** Returns a predicate that is true for each item that `entries` hide. */
export function createHiddenFilter(entries: HiddenEntry[]): (item: HideableItem) => boolean {
    const assetIds = new Set(entries.map(({ assetId }) => assetId));
    const ranges = entries.filter(({ assetId }) => assetId === null);
    return ({ assetId, captureDate }) =>
        assetIds.has(assetId) ||
        ranges.some(({ startDate, endDate }) => startDate <= captureDate && captureDate <= endDate);
}

export function createItemEntry({ assetId, captureDate }: HideableItem): HiddenEntry {
    return { assetId, startDate: captureDate, endDate: captureDate };
}

/** Covers the capture dates of `item` and `dayItems`, which can be both February 28 and 29. */
export function createDayEntry(item: HideableItem, dayItems: HideableItem[]): HiddenEntry {
    let startDate = item.captureDate;
    let endDate = item.captureDate;
    for (const { captureDate } of dayItems) {
        if (captureDate < startDate) startDate = captureDate;
        if (captureDate > endDate) endDate = captureDate;
    }
    return { assetId: null, startDate, endDate };
}

/** Sets one bound of a date range. The other bound follows when it is unset or would cross. */
export function setRangeBound(
    range: HiddenEntry | null,
    bound: 'start' | 'end',
    date: LocalDate
): HiddenEntry {
    const keepsStart = bound === 'end' && range !== null && range.startDate < date;
    const keepsEnd = bound === 'start' && range !== null && range.endDate > date;
    return {
        assetId: null,
        startDate: keepsStart ? range.startDate : date,
        endDate: keepsEnd ? range.endDate : date,
    };
}
