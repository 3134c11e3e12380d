import { openTestDatabase } from '@/test/test-database';
import { insertVisits } from '@/test/visits';
import { createVisit } from '../streak-rules';
import { getViewLog, listVisits, saveCompletion, saveVisit } from '../view-log-repository';

const DATE = '2027-01-10';
const MORNING = '2027-01-10T09:00';
const EVENING = '2027-01-10T21:00';

let database = null;
beforeEach(async () => {
    database = await openTestDatabase();
});

function visitAt(dateTime, assetId = undefined) {
    return saveVisit(database, createVisit(new Date(dateTime)), assetId);
}

function getStoredRow() {
    return database.getFirstAsync('SELECT * FROM view_log', []);
}

test('a date without a row is not visited', async () => {
    expect(await getViewLog(database, DATE)).toEqual({
        isVisited: false,
        hasViewedItem: false,
        isCompleted: false,
    });
});

test('a visit without an item has no viewed item', async () => {
    await visitAt(MORNING);

    expect(await getViewLog(database, DATE)).toMatchObject({
        isVisited: true,
        hasViewedItem: false,
    });
});

test('a date keeps the instant and UTC offset of its first visit', async () => {
    await visitAt(MORNING);
    await visitAt(EVENING, 'a');

    expect(await listVisits(database)).toEqual([
        { localDate: DATE, visitedAt: Date.parse('2027-01-10T14:00Z'), utcOffsetMinutes: -300 },
    ]);
});

test('each viewed id is stored once', async () => {
    for (const assetId of ['a', 'ph://"b"/L0/001', 'a', undefined]) await visitAt(MORNING, assetId);

    expect(JSON.parse((await getStoredRow()).viewed_asset_ids)).toEqual(['a', 'ph://"b"/L0/001']);
});

test('a date with a viewed item can be completed', async () => {
    await visitAt(MORNING, 'a');

    await saveCompletion(database, DATE, 1000);

    expect((await getViewLog(database, DATE)).isCompleted).toBe(true);
});

test('a date without a viewed item cannot be completed', async () => {
    await visitAt(MORNING);

    await saveCompletion(database, DATE, 1000);

    expect((await getViewLog(database, DATE)).isCompleted).toBe(false);
});

test('a date keeps the time of its first completion', async () => {
    await visitAt(MORNING, 'a');
    await saveCompletion(database, DATE, 1000);

    await saveCompletion(database, DATE, 2000);

    expect((await getStoredRow()).completed_at).toBe(1000);
});

test('visits are listed by date, whatever the order of their writes', async () => {
    await insertVisits(database, ['2027-01-10', '2026-12-31']);

    const visits = await listVisits(database);

    expect(visits.map(({ localDate }) => localDate)).toEqual(['2026-12-31', '2027-01-10']);
});
