import type { Database } from './database';
import { migrations } from './migrations';

/** Applies each pending script together with its `user_version` in one transaction. */
export async function migrateDatabase(
    database: Database,
    scripts: readonly string[] = migrations
): Promise<void> {
    const row = await database.getFirstAsync<{ user_version: number }>('PRAGMA user_version', []);
    const currentVersion = row?.user_version ?? 0;
    if (currentVersion > scripts.length) {
        throw new Error(
            `Database user_version ${currentVersion} exceeds the supported version ${scripts.length}`
        );
    }
    for (const [index, script] of scripts.entries()) {
        if (index < currentVersion) continue;
        await database.withTransactionAsync(async () => {
            await database.execAsync(script);
            await database.execAsync(`PRAGMA user_version = ${index + 1}`);
        });
    }
}
