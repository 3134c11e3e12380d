import type { LocalDate } from '@/lib/dates/local-date';
import type { LibraryAsset } from '@/lib/services/photo-library';
import { isPlausibleInstant } from '../rules/capture-date';
import { getMonthDay, type MonthDayRange } from '../rules/day-matching';
import { dateAssets } from './date-assets';
import { cacheExifDates, getUnreadAssets, loadExifDates } from './exif-cache';
import type { MemorySource } from './memory-source';

// No date range query returns an asset that lacks a creation time, so a background scan indexes
// those assets by the day of the year on which they were captured.

export const SCAN_PAGE_SIZE = 500;

export async function loadUndatedAssets(
    { database }: MemorySource,
    { first, last }: MonthDayRange
): Promise<LibraryAsset[]> {
    const operator = last < first ? 'OR' : 'AND';
    const rows = await database.getAllAsync<{ asset_json: string }>(
        `SELECT asset_json FROM undated_assets WHERE month_day >= ? ${operator} month_day <= ?`,
        [first, last]
    );
    return rows.map((row) => JSON.parse(row.asset_json));
}

/** Returns the number of index rows that were added or changed. */
async function indexPage(source: MemorySource, page: LibraryAsset[]): Promise<number> {
    const assets = page.filter(({ creationTime }) => !isPlausibleInstant(creationTime));
    if (assets.length === 0) return 0;
    await cacheExifDates(
        source,
        getUnreadAssets(source, assets, await loadExifDates(source, assets))
    );
    const rows = dateAssets(assets, await loadExifDates(source, assets)).map(
        ({ asset, capture }) => [asset.id, getMonthDay(capture.date), JSON.stringify(asset)]
    );
    const { changes } = await source.database.runAsync(
        `INSERT INTO undated_assets (asset_id, month_day, asset_json)
         SELECT value ->> 0, value ->> 1, value ->> 2 FROM json_each(?) WHERE true
         ON CONFLICT (asset_id) DO UPDATE
         SET month_day = excluded.month_day, asset_json = excluded.asset_json
         WHERE month_day != excluded.month_day OR asset_json != excluded.asset_json`,
        [JSON.stringify(rows)]
    );
    return changes;
}

/**
 * An interrupted scan resumes. A scan that was completed today continues with the assets added
 * since. Otherwise it restarts, because a copied file can keep an old modification time; so does
 * a library of less than one page, where restarting costs one query.
 */
async function loadStartOffset({ database }: MemorySource, today: LocalDate): Promise<number> {
    const row = await database.getFirstAsync<{ next_offset: number }>(
        `SELECT next_offset FROM undated_scan
         WHERE next_offset >= ? AND (completed_on IS NULL OR completed_on = ?)`,
        [SCAN_PAGE_SIZE, today]
    );
    return row?.next_offset ?? 0;
}

interface ScanOptions {
    today: LocalDate;
    signal: AbortSignal;
    /** The scan waits for it, so that the next page does not cancel the reload that it starts. */
    onIndexChange: () => Promise<void>;
}

export async function scanUndatedAssets(
    source: MemorySource,
    { today, signal, onIndexChange }: ScanOptions
): Promise<void> {
    let offset = await loadStartOffset(source, today);
    let isComplete = false;
    while (!isComplete && !signal.aborted) {
        const page = await source.photoLibrary.listAssets({ offset, limit: SCAN_PAGE_SIZE });
        if ((await indexPage(source, page)) > 0) await onIndexChange();
        offset += page.length;
        isComplete = page.length < SCAN_PAGE_SIZE;
        await source.database.runAsync(
            'INSERT OR REPLACE INTO undated_scan (id, next_offset, completed_on) VALUES (1, ?, ?)',
            [offset, isComplete ? today : null]
        );
    }
}
