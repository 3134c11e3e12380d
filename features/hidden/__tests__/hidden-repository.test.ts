import { openTestDatabase } from '@/test/test-database';
import { createItemEntry } from '../hidden-entry';
import {
    deleteHiddenEntry,
    insertHiddenEntry,
    listHiddenEntries,
    loadHiddenFilter,
} from '../hidden-repository';

const ITEM = { assetId: 'a', captureDate: '2024-03-05' };
const ITEM_ENTRY = createItemEntry(ITEM);
const DAY_ENTRY = { ...ITEM_ENTRY, assetId: null };
const RANGE_ENTRY = { assetId: null, startDate: '2023-12-30', endDate: '2024-01-02' };

async function openDatabaseWith(...entries) {
    const database = await openTestDatabase();
    for (const entry of entries) await insertHiddenEntry(database, entry);
    return database;
}

test('a hidden item hides no other item of its date', async () => {
    const isHidden = await loadHiddenFilter(await openDatabaseWith(ITEM_ENTRY));

    expect(isHidden(ITEM)).toBe(true);
    expect(isHidden({ ...ITEM, assetId: 'b' })).toBe(false);
});

test('an item stays hidden when its capture date changes', async () => {
    const isHidden = await loadHiddenFilter(await openDatabaseWith(ITEM_ENTRY));

    expect(isHidden({ ...ITEM, captureDate: '2024-03-06' })).toBe(true);
});

test.each([
    ['2023-12-29', false],
    ['2023-12-30', true],
    ['2024-01-02', true],
    ['2024-01-03', false],
    ['2025-01-01', false],
])('an item of %s is inside the hidden range: %s', async (captureDate, expected) => {
    const isHidden = await loadHiddenFilter(await openDatabaseWith(RANGE_ENTRY));

    expect(isHidden({ assetId: 'a', captureDate })).toBe(expected);
});

test('hiding an entry again stores it once', async () => {
    const database = await openDatabaseWith(ITEM_ENTRY, RANGE_ENTRY, ITEM_ENTRY, RANGE_ENTRY);

    expect(await listHiddenEntries(database)).toEqual([RANGE_ENTRY, ITEM_ENTRY]);
});

test('restoring a day keeps an item of that day hidden', async () => {
    const database = await openDatabaseWith(ITEM_ENTRY, DAY_ENTRY);

    await deleteHiddenEntry(database, DAY_ENTRY);

    expect(await listHiddenEntries(database)).toEqual([ITEM_ENTRY]);
});

test('a range that ends before it starts is rejected', async () => {
    const reversedRange = { ...RANGE_ENTRY, endDate: '2020-01-01' };

    await expect(openDatabaseWith(reversedRange)).rejects.toThrow('CHECK constraint failed');
});
