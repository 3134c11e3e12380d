import { openTestDatabase } from '@/test/test-database';
import { clearDatabase } from '../clear-database';

async function createFilledDatabase() {
    const database = await openTestDatabase();
    await database.execAsync(`
        INSERT INTO petal_grants (local_date, status) VALUES ('2027-01-10', 'queued');
        CREATE TABLE future_table (value TEXT);
        INSERT INTO future_table VALUES ('row');
    `);
    return database;
}

test('a table that the function does not know is emptied too', async () => {
    const database = await createFilledDatabase();

    await clearDatabase(database);

    expect(await database.getAllAsync('SELECT * FROM future_table', [])).toEqual([]);
});

test('a failure in one table leaves the others unchanged', async () => {
    const database = await createFilledDatabase();
    await database.execAsync(
        "CREATE TRIGGER fail BEFORE DELETE ON future_table BEGIN SELECT RAISE(FAIL, 'I/O error'); END"
    );

    await expect(clearDatabase(database)).rejects.toThrow('I/O error');

    expect(await database.getAllAsync('SELECT * FROM petal_grants', [])).toHaveLength(1);
});
