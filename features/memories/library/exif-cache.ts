import type { LibraryAsset } from '@/lib/services/photo-library';
import { mapInBatches } from './map-in-batches';
import type { MemorySource } from './memory-source';

const READ_BATCH_SIZE = 8;

/** `DateTimeOriginal` by asset id; null means that the file was read and has none. */
export type ExifDates = Map<string, string | null>;

type ExifRow = [assetId: string, modificationTime: number | null, dateTime: string | null];

/** Returns the cached values that were read from each asset's current version. */
export async function loadExifDates(
    { database }: MemorySource,
    assets: LibraryAsset[]
): Promise<ExifDates> {
    const rows = await database.getAllAsync<{
        asset_id: string;
        date_time_original: string | null;
    }>(
        `SELECT asset_id, date_time_original
         FROM json_each(?) AS version
         CROSS JOIN exif_dates ON asset_id = version.key AND modification_time IS version.value`,
        [
            JSON.stringify(
                Object.fromEntries(assets.map((asset) => [asset.id, asset.modificationTime]))
            ),
        ]
    );
    return new Map(rows.map((row) => [row.asset_id, row.date_time_original]));
}

export function getUnreadAssets(
    { assetIdsWithoutExifAccess }: MemorySource,
    assets: LibraryAsset[],
    exifDates: ExifDates
): LibraryAsset[] {
    return assets.filter(
        ({ id, mediaType }) =>
            mediaType === 'image' && !exifDates.has(id) && !assetIdsWithoutExifAccess.has(id)
    );
}

/** Resolves to null for a file that is unreadable, or that reading would download. */
async function readExifRow(
    { photoLibrary }: MemorySource,
    { id, modificationTime }: LibraryAsset
): Promise<ExifRow | null> {
    try {
        if (await photoLibrary.getIsInCloud(id)) return null;
        return [id, modificationTime, await photoLibrary.getExifDateTime(id)];
    } catch {
        return null;
    }
}

async function cacheBatch(source: MemorySource, batch: LibraryAsset[]): Promise<ExifRow[]> {
    // Another caller may have read these files while this batch was queued.
    const unreadAssets = getUnreadAssets(source, batch, await loadExifDates(source, batch));
    const rows: ExifRow[] = [];
    await Promise.all(
        unreadAssets.map(async (asset) => {
            const row = await readExifRow(source, asset);
            if (row) rows.push(row);
            else source.assetIdsWithoutExifAccess.add(asset.id);
        })
    );
    await source.database.runAsync(
        `INSERT OR REPLACE INTO exif_dates (asset_id, modification_time, date_time_original)
         SELECT value ->> 0, value ->> 1, value ->> 2 FROM json_each(?)`,
        [JSON.stringify(rows)]
    );
    return rows;
}

/** Reads EXIF from the files of `assets` into the cache. Concurrent callers alternate by batch. */
export async function cacheExifDates(source: MemorySource, assets: LibraryAsset[]): Promise<void> {
    await mapInBatches(assets, READ_BATCH_SIZE, (batch) =>
        source.enqueueExifBatch(() => cacheBatch(source, batch))
    );
}
