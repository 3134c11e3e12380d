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
