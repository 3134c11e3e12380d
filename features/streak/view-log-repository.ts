import type { Database } from '@/lib/database/database';
import type { LocalDate } from '@/lib/dates/local-date';
import type { LocalMonth } from '@/lib/dates/local-month';
import type { Visit } from './streak-rules';

export interface ViewLog {
    isVisited: boolean;
    hasViewedItem: boolean;
    isCompleted: boolean;
}

export type DayStatus = 'visited' | 'completed';

/** Keeps the first visit of each date, and adds `assetId` to that date's viewed items once. */
export async function saveVisit(
    database: Database,
    { localDate, visitedAt, utcOffsetMinutes }: Visit,
    assetId?: string
): Promise<void> {
    await database.runAsync(
        `INSERT INTO view_log (local_date, visited_at, utc_offset_minutes, viewed_asset_ids)
         VALUES (?, ?, ?, ?)
         ON CONFLICT (local_date) DO UPDATE SET viewed_asset_ids = (
             SELECT json_group_array(value) FROM (
                 SELECT value FROM json_each(view_log.viewed_asset_ids)
                 UNION SELECT value FROM json_each(excluded.viewed_asset_ids)
             )
         )`,
        [
            localDate,
            visitedAt,
            utcOffsetMinutes,
            JSON.stringify(assetId === undefined ? [] : [assetId]),
        ]
    );
}

/** Has no effect on a date that is already completed or has no viewed item. */
export async function saveCompletion(
    database: Database,
    date: LocalDate,
    completedAt: number
): Promise<void> {
    await database.runAsync(
        `UPDATE view_log SET completed_at = ?
         WHERE local_date = ? AND completed_at IS NULL AND json_array_length(viewed_asset_ids) > 0`,
        [completedAt, date]
    );
}

export async function getViewLog(database: Database, date: LocalDate): Promise<ViewLog> {
    const row = await database.getFirstAsync<{ viewedCount: number; completedAt: number | null }>(
        `SELECT json_array_length(viewed_asset_ids) AS viewedCount, completed_at AS completedAt
         FROM view_log WHERE local_date = ?`,
        [date]
    );
    return {
        isVisited: row !== null,
        hasViewedItem: row !== null && row.viewedCount > 0,
        isCompleted: row !== null && row.completedAt !== null,
    };
}

export function listVisits(database: Database): Promise<Visit[]> {
    return database.getAllAsync<Visit>(
        `SELECT local_date AS localDate, visited_at AS visitedAt,
                utc_offset_minutes AS utcOffsetMinutes
         FROM view_log ORDER BY local_date`,
        []
    );
}

/** Returns the status of each visited date in `month`. */
export async function getMonthStatuses(
    database: Database,
    month: LocalMonth
): Promise<Record<LocalDate, DayStatus>> {
    const rows = await database.getAllAsync<{ localDate: LocalDate; status: DayStatus }>(
        `SELECT local_date AS localDate, iif(completed_at IS NULL, 'visited', 'completed') AS status
         FROM view_log WHERE local_date BETWEEN ? AND ?`,
        [`${month}-01`, `${month}-31`]
    );
    return Object.fromEntries(rows.map(({ localDate, status }) => [localDate, status]));
}
