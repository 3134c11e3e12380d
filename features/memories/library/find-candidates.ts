import { addLocalDays, type LocalDate } from '@/lib/dates/local-date';
import type { LibraryAsset, PhotoLibrary } from '@/lib/services/photo-library';
import { hasScreenshotName } from '../rules/asset-exclusions';
import {
    findNearbyEpoch,
    isPlausibleInstant,
    MAX_INSTANT,
    MAX_UTC_OFFSET_MS,
    MIN_INSTANT,
} from '../rules/capture-date';
import { getInstantWindow, getMatchingMonthDays, getMonthDay } from '../rules/day-matching';
import type { MemorySource } from './memory-source';
import { loadUndatedAssets } from './undated-index';

/** The index is built in one time zone and may be read in another, up to 26 hours apart. */
const INDEX_MARGIN_DAYS = 2;

interface CandidateQuery {
    firstDate: LocalDate;
    lastDate: LocalDate;
    latestYear: number;
}

/** Skips the instants that stand for a missing date, which would add a query per year since. */
async function findOldestInstant(photoLibrary: PhotoLibrary, start: number): Promise<number> {
    const [oldestAsset] = await photoLibrary.queryAssets({ start, end: MAX_INSTANT, limit: 1 });
    const instant = oldestAsset?.creationTime ?? MAX_INSTANT;
    const epoch = findNearbyEpoch(instant);
    if (epoch === undefined) return instant;
    return findOldestInstant(photoLibrary, epoch + MAX_UTC_OFFSET_MS + 1);
}

async function queryDatedAssets(
    { photoLibrary }: MemorySource,
    { firstDate, lastDate, latestYear }: CandidateQuery
): Promise<LibraryAsset[]> {
    const oldestInstant = await findOldestInstant(photoLibrary, MIN_INSTANT);
    const range = {
        first: getMonthDay(firstDate),
        last: getMatchingMonthDays(lastDate).at(-1) ?? getMonthDay(lastDate),
    };
    const queries: Promise<LibraryAsset[]>[] = [];
    for (let year = latestYear; getInstantWindow(year, range).end > oldestInstant; year--) {
        queries.push(photoLibrary.queryAssets(getInstantWindow(year, range)));
    }
    return (await Promise.all(queries))
        .flat()
        .filter((asset) => isPlausibleInstant(asset.creationTime));
}

/**
 * Returns the assets that may have been captured between the month and day of `firstDate` and
 * that of `lastDate`, in any year up to `latestYear`. Costs one library query per year.
 */
export async function findCandidates(
    source: MemorySource,
    query: CandidateQuery
): Promise<LibraryAsset[]> {
    const [undatedAssets, datedAssets] = await Promise.all([
        loadUndatedAssets(source, {
            first: getMonthDay(addLocalDays(query.firstDate, -INDEX_MARGIN_DAYS)),
            last: getMonthDay(addLocalDays(query.lastDate, INDEX_MARGIN_DAYS)),
        }),
        queryDatedAssets(source, query),
    ]);
    // An indexed asset that has gained a creation time is in both lists; the later entry wins.
    const assetsById = new Map(
        [...undatedAssets, ...datedAssets].map((asset) => [asset.id, asset])
    );
    return [...assetsById.values()].filter((asset) => !hasScreenshotName(asset));
}
