import { buildAsset } from '@/test/assets';
import { findNearestDays } from '../library/find-nearest-days';
import { createScannedSource } from './library-fixture';

async function findNearestDates(assets, today = '2027-01-10') {
    const source = await createScannedSource(assets);
    const days = await findNearestDays(source, { date: today, today }, () => {});
    return days.map(({ direction, date }) => [direction, date]);
}

function buildAssetsOn(...dates) {
    return dates.map((date) => buildAsset(date, `${date}T12:00`));
}

test('the nearest day is found in each direction', async () => {
    const assets = buildAssetsOn('2020-01-02', '2024-01-06', '2019-03-20', '2025-04-01');

    expect(await findNearestDates(assets)).toEqual([
        ['earlier', '2027-01-06'],
        ['later', '2027-03-20'],
    ]);
});

test('the search crosses New Year', async () => {
    const assets = buildAssetsOn('2026-12-30', '2021-01-12');

    expect(await findNearestDates(assets)).toEqual([
        ['earlier', '2026-12-30'],
        ['later', '2027-01-12'],
    ]);
});

test('a library’s only day is offered once, in the nearer direction', async () => {
    expect(await findNearestDates(buildAssetsOn('2022-11-05'))).toEqual([
        ['earlier', '2026-11-05'],
    ]);
});

test('a day that holds only screenshots is skipped', async () => {
    const screenshot = buildAsset('screenshot', '2024-01-11T12:00', { subtypes: ['screenshot'] });

    expect(await findNearestDates([screenshot, ...buildAssetsOn('2024-01-13')])).toEqual([
        ['later', '2027-01-13'],
    ]);
});

test('a leap day is offered as February 28 in a common year', async () => {
    expect(await findNearestDates(buildAssetsOn('2024-02-29'))).toEqual([['later', '2027-02-28']]);
});

test('an empty library has no nearest day', async () => {
    expect(await findNearestDates([])).toEqual([]);
});
