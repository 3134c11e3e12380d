import type { Database } from '@/lib/database/database';

/**
 * Empties every table except `subscription`, or none. The last known status stays, because the
 * store may be unreachable.
 */
export async function clearDatabase(database: Database): Promise<void> {
    const tables = await database.getAllAsync<{ name: string }>(
        `SELECT name FROM sqlite_master
         WHERE type = 'table' AND name NOT GLOB 'sqlite_*' AND name != 'subscription'`,
        []
    );
    const deletions = tables.map(({ name }) => `DELETE FROM "${name}";`).join('');
    // secure_delete overwrites the freed pages, which would otherwise keep the old rows readable.
    await database.withTransactionAsync(() =>
        database.execAsync(`PRAGMA secure_delete = ON; ${deletions}`)
    );
}
