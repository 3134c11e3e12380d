import type { Database } from '@/lib/database/database';
import type { LocalDate } from '@/lib/dates/local-date';

export type PetalStatus = 'queued' | 'sent' | 'failed';

/** A refused date is queued again, because a wrong clock may have made it premature. */
export async function queuePetal(database: Database, localDate: LocalDate): Promise<void> {
    await database.runAsync(
        `INSERT INTO petal_grants (local_date, status) VALUES (?, 'queued')
         ON CONFLICT (local_date) DO UPDATE SET status = 'queued' WHERE status = 'failed'`,
        [localDate]
    );
}

/** The least attempted date comes first, so that one failing date cannot block the others. */
export async function listQueuedDates(database: Database): Promise<LocalDate[]> {
    const rows = await database.getAllAsync<{ localDate: LocalDate }>(
        `SELECT local_date AS localDate FROM petal_grants
         WHERE status = 'queued' ORDER BY attempts, local_date`,
        []
    );
    return rows.map(({ localDate }) => localDate);
}

export async function recordAttempt(
    database: Database,
    localDate: LocalDate,
    status: PetalStatus
): Promise<void> {
    await database.runAsync(
        'UPDATE petal_grants SET status = ?, attempts = attempts + 1 WHERE local_date = ?',
        [status, localDate]
    );
}

export async function getPetalStatus(
    database: Database,
    localDate: LocalDate
): Promise<PetalStatus | null> {
    const row = await database.getFirstAsync<{ status: PetalStatus }>(
        'SELECT status FROM petal_grants WHERE local_date = ?',
        [localDate]
    );
    return row?.status ?? null;
}
