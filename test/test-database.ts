import initSqlJs from 'sql.js';
import { migrateDatabase } from '@/lib/database/migrate-database';

const sqlJs = initSqlJs();

/**
 * An in-memory SQLite database with expo-sqlite's interface. While `failurePattern` is set,
 * statements that match it reject without running.
 */
export async function openEmptyDatabase() {
    const sqlite = new (await sqlJs).Database();

    function checkFailure(source) {
        if (database.failurePattern?.test(source)) throw new Error(`Injected failure: ${source}`);
    }

    const database = {
        failurePattern: null,
        async execAsync(source) {
            checkFailure(source);
            sqlite.exec(source);
        },
        async runAsync(source, params) {
            checkFailure(source);
            sqlite.run(source, params);
            return { changes: sqlite.getRowsModified() };
        },
        async getAllAsync(source, params) {
            checkFailure(source);
            const statement = sqlite.prepare(source, params);
            const rows = [];
            while (statement.step()) rows.push(statement.getAsObject());
            statement.free();
            return rows;
        },
        async getFirstAsync(source, params) {
            return (await database.getAllAsync(source, params))[0] ?? null;
        },
        async withTransactionAsync(task) {
            sqlite.exec('BEGIN');
            try {
                await task();
                sqlite.exec('COMMIT');
            } catch (error) {
                sqlite.exec('ROLLBACK');
                throw error;
            }
        },
    };
    return database;
}

export async function openTestDatabase() {
    const database = await openEmptyDatabase();
    await migrateDatabase(database);
    return database;
}
