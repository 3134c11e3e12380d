import { getYear } from '@/lib/dates/local-date';
import type { AssetSubtypes, LibraryAsset } from '@/lib/services/photo-library';
import type { MediaItem, YearSection } from '../media-item';
import { type DatedAsset, removeRawDuplicates } from '../rules/asset-exclusions';
import { isPlausibleInstant } from '../rules/capture-date';
import {
    type DaySelection,
    getLatestYear,
    getMatchingMonthDays,
    getMonthDay,
} from '../rules/day-matching';
import { createMediaItem, groupByYear } from '../rules/year-sections';
import { dateAssets } from './date-assets';
import { cacheExifDates, type ExifDates, getUnreadAssets, loadExifDates } from './exif-cache';
import { findCandidates } from './find-candidates';
import { mapInBatches } from './map-in-batches';
import type { MemorySource } from './memory-source';

export const EXIF_TIMEOUT_MS = 200;
const LOOKUP_BATCH_SIZE = 50;
const NO_SUBTYPES: AssetSubtypes = { isLivePhoto: false, isScreenshot: false };

/** Waits up to `EXIF_TIMEOUT_MS` for uncached EXIF. Reads that end later call `onLateExif`. */
async function readExifDates(
    source: MemorySource,
    assets: LibraryAsset[],
    onLateExif: () => void
): Promise<ExifDates> {
    const cachedDates = await loadExifDates(source, assets);
    const unreadAssets = getUnreadAssets(source, assets, cachedDates);
    if (unreadAssets.length === 0) return cachedDates;

    await new Promise<void>((resolve) => {
        let hasTimedOut = false;
        const timer = setTimeout(() => {
            hasTimedOut = true;
            resolve();
        }, EXIF_TIMEOUT_MS);
        cacheExifDates(source, unreadAssets)
            .then(() => hasTimedOut && onLateExif())
            // A cache that cannot be written leaves the library's own dates in effect.
            .catch(() => {})
            .finally(() => {
                clearTimeout(timer);
                resolve();
            });
    });
    return loadExifDates(source, assets);
}

async function getSubtypes(source: MemorySource, assetId: string): Promise<AssetSubtypes> {
    const subtypes =
        source.subtypesByAssetId.get(assetId) ?? (await source.photoLibrary.getSubtypes(assetId));
    source.subtypesByAssetId.set(assetId, subtypes);
    return subtypes;
}

/** An index entry is outdated once its asset is deleted or gains a creation time. */
async function isOutdated({ photoLibrary }: MemorySource, asset: LibraryAsset): Promise<boolean> {
    const currentAsset = await photoLibrary.getAsset(asset.id).catch(() => asset);
    return currentAsset === null || isPlausibleInstant(currentAsset.creationTime);
}

async function loadItem(source: MemorySource, dated: DatedAsset): Promise<MediaItem | null> {
    const { asset } = dated;
    if (!isPlausibleInstant(asset.creationTime) && (await isOutdated(source, asset))) return null;
    const { isLivePhoto, isScreenshot } = await getSubtypes(source, asset.id).catch(
        () => NO_SUBTYPES
    );
    return isScreenshot ? null : createMediaItem(dated, isLivePhoto);
}

/** Loads a day's memories. Without `onLateExif` it opens no file and uses only cached EXIF. */
export async function loadDay(
    source: MemorySource,
    selection: DaySelection,
    onLateExif?: () => void
): Promise<YearSection[]> {
    const { date, today } = selection;
    const monthDays = getMatchingMonthDays(date);
    const latestYear = getLatestYear(selection);
    const assets = await findCandidates(source, { firstDate: date, lastDate: date, latestYear });
    const exifDates = onLateExif
        ? await readExifDates(source, assets, onLateExif)
        : await loadExifDates(source, assets);
    const isHidden = await source.loadHiddenFilter(source.database);

    const matches = removeRawDuplicates(dateAssets(assets, exifDates)).filter(
        ({ asset, capture }) =>
            monthDays.includes(getMonthDay(capture.date)) &&
            getYear(capture.date) <= latestYear &&
            !isHidden({ assetId: asset.id, captureDate: capture.date })
    );
    const items = await mapInBatches(matches, LOOKUP_BATCH_SIZE, (batch) =>
        Promise.all(batch.map((dated) => loadItem(source, dated)))
    );
    return groupByYear(
        items.filter((item) => item !== null),
        getYear(today)
    );
}
