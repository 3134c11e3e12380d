import { openEmptyDatabase } from '@/test/test-database';
import { migrateDatabase } from '../migrate-database';
import { migrations } from '../migrations';

const CREATE_NOTES = "CREATE TABLE notes (body TEXT); INSERT INTO notes VALUES ('first')";

async function getVersion(database) {
    return (await database.getFirstAsync('PRAGMA user_version', [])).user_version;
}

function getSchema(database) {
    return database.getAllAsync('SELECT sql FROM sqlite_master ORDER BY name', []);
}

test('a new database reaches the latest version', async () => {
    const database = await openEmptyDatabase();

    await migrateDatabase(database);

    expect(await getVersion(database)).toBe(migrations.length);
});

test('an upgrade runs only the pending scripts and keeps the rows', async () => {
    const database = await openEmptyDatabase();
    await migrateDatabase(database, [CREATE_NOTES]);

    await migrateDatabase(database, [CREATE_NOTES, 'ALTER TABLE notes ADD COLUMN author TEXT']);

    expect(await database.getAllAsync('SELECT * FROM notes', [])).toEqual([
        { body: 'first', author: null },
    ]);
});

test('a script that fails halfway is rolled back', async () => {
    const database = await openEmptyDatabase();

    await expect(
        migrateDatabase(database, [CREATE_NOTES, 'DELETE FROM notes; INVALID SQL'])
    ).rejects.toThrow();

    expect(await database.getAllAsync('SELECT * FROM notes', [])).toEqual([{ body: 'first' }]);
});

test.each(migrations.map((_script, index) => index + 1))(
    'an interruption in migration %d is repaired by the next launch',
    async (version) => {
        const expectedDatabase = await openEmptyDatabase();
        await migrateDatabase(expectedDatabase);
        const database = await openEmptyDatabase();
        database.failurePattern = new RegExp(`user_version = ${version}$`);
        await expect(migrateDatabase(database)).rejects.toThrow('Injected failure');
        database.failurePattern = null;

        await migrateDatabase(database);

        expect(await getSchema(database)).toEqual(await getSchema(expectedDatabase));
    }
);

test('a database from a later release is refused', async () => {
    const database = await openEmptyDatabase();
    await database.execAsync('PRAGMA user_version = 99');

    await expect(migrateDatabase(database)).rejects.toThrow('user_version 99 exceeds');
});
