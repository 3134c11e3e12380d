import type { Database } from '@/lib/database/database';
import { createHiddenFilter, type HiddenEntry } from './hidden-entry';

/** Returns the most recently hidden entry first. */
export function listHiddenEntries(database: Database): Promise<HiddenEntry[]> {
    return database.getAllAsync<HiddenEntry>(
        `SELECT asset_id AS assetId, start_date AS startDate, end_date AS endDate
         FROM hidden_memories ORDER BY id DESC`,
        []
    );
}

export async function loadHiddenFilter(database: Database) {
    return createHiddenFilter(await listHiddenEntries(database));
}

/** Does nothing when the entry exists. */
export async function insertHiddenEntry(database: Database, entry: HiddenEntry): Promise<void> {
    await database.runAsync(
        `INSERT INTO hidden_memories (asset_id, start_date, end_date) VALUES (?, ?, ?)
         ON CONFLICT DO NOTHING`,
        [entry.assetId, entry.startDate, entry.endDate]
    );
}

export async function deleteHiddenEntry(database: Database, entry: HiddenEntry): Promise<void> {
    await database.runAsync(
        'DELETE FROM hidden_memories WHERE asset_id IS ? AND start_date = ? AND end_date = ?',
        [entry.assetId, entry.startDate, entry.endDate]
    );
}
