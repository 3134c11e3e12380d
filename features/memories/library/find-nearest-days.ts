import { addLocalDays, getYear, type LocalDate } from '@/lib/dates/local-date';
import type { YearSection } from '../media-item';
import { type DaySelection, getMatchingMonthDays, getMonthDay } from '../rules/day-matching';
import { dateAssets } from './date-assets';
import { loadExifDates } from './exif-cache';
import { findCandidates } from './find-candidates';
import { loadDay } from './load-day';
import type { MemorySource } from './memory-source';

/** Distances in days, searched range by range so that a dense library reads few rows. */
const SEARCH_RANGES = [
    [1, 7],
    [8, 31],
    [32, 182],
    [183, 364],
] as const;

export interface NearestDay {
    date: LocalDate;
    direction: 'earlier' | 'later';
    distanceDays: number;
    sections: YearSection[];
}

async function findNearestDay(
    source: MemorySource,
    { date: origin, today }: DaySelection,
    direction: NearestDay['direction'],
    onLateExif: () => void
): Promise<NearestDay | null> {
    const getDate = (distance: number) =>
        addLocalDays(origin, direction === 'later' ? distance : -distance);

    for (const [nearest, farthest] of SEARCH_RANGES) {
        const assets = await findCandidates(source, {
            firstDate: getDate(direction === 'later' ? nearest : farthest),
            lastDate: getDate(direction === 'later' ? farthest : nearest),
            latestYear: getYear(today),
        });
        const datedAssets = dateAssets(assets, await loadExifDates(source, assets));
        const monthDays = new Set(datedAssets.map(({ capture }) => getMonthDay(capture.date)));
        for (let distanceDays = nearest; distanceDays <= farthest; distanceDays++) {
            const date = getDate(distanceDays);
            if (!getMatchingMonthDays(date).some((monthDay) => monthDays.has(monthDay))) continue;
            const sections = await loadDay(source, { date, today }, onLateExif);
            if (sections.length > 0) return { date, direction, distanceDays, sections };
        }
    }
    return null;
}

/** Returns the nearest earlier and later days with memories, wrapping around the year. */
export async function findNearestDays(
    source: MemorySource,
    selection: DaySelection,
    onLateExif: () => void
): Promise<NearestDay[]> {
    const [earlier, later] = await Promise.all([
        findNearestDay(source, selection, 'earlier', onLateExif),
        findNearestDay(source, selection, 'later', onLateExif),
    ]);
    if (earlier && later && getMonthDay(earlier.date) === getMonthDay(later.date)) {
        return [earlier.distanceDays < later.distanceDays ? earlier : later];
    }
    return [earlier, later].filter((day) => day !== null);
}
