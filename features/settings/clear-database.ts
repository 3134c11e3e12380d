import type { Database } from '@/lib/database/database';

/** Empties every table, or none. The schema and its version stay. */
export async function clearDatabase(database: Database): Promise<void> {
    const tables = await database.getAllAsync<{ name: string }>(
        "SELECT name FROM sqlite_master WHERE type = 'table' AND name NOT GLOB 'sqlite_*'",
        []
    );
    const deletions = tables.map(({ name }) => `DELETE FROM "${name}";`).join('');
    // secure_delete overwrites the freed pages, which would otherwise keep the old rows readable.
    await database.withTransactionAsync(() =>
        database.execAsync(`PRAGMA secure_delete = ON; ${deletions}`)
    );
}
