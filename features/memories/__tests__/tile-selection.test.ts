import fc from 'fast-check';
import { selectTileItems } from '../rules/tile-selection';

/** A trailing `*` marks a favorite. */
function selectTimes(times) {
    const items = times.map((time) => ({
        assetId: time,
        captureTime: time.slice(0, 8),
        isFavorite: time.endsWith('*'),
    }));
    return selectTileItems(items).map(({ assetId }) => assetId);
}

test('four items are all shown', () => {
    const times = ['09:00:00', '09:00:01', '09:00:02', '09:00:03'];

    expect(selectTimes(times)).toEqual(times);
});

test('one frame of a burst is shown, and the fifth tile is the first item not shown', () => {
    const burst = ['09:00:00', '09:00:01', '09:00:02', '09:00:03'];

    expect(selectTimes([...burst, '12:00:00', '15:00:00', '20:00:00'])).toEqual([
        '09:00:00',
        '12:00:00',
        '15:00:00',
        '20:00:00',
        '09:00:01',
    ]);
});

test('favorites are shown before items that would spread the tiles further', () => {
    const times = [
        '06:00:00',
        '09:00:00',
        '12:00:00*',
        '12:05:00*',
        '12:10:00*',
        '18:00:00',
        '22:00:00',
    ];

    expect(selectTimes(times).slice(0, 4)).toEqual([
        '12:00:00*',
        '12:05:00*',
        '12:10:00*',
        '22:00:00',
    ]);
});

test('favorites from one burst share one tile', () => {
    const times = ['09:00:00*', '09:00:01*', '09:00:02*', '12:00:00', '15:00:00', '20:00:00'];

    expect(selectTimes(times).slice(0, 4)).toEqual([
        '09:00:00*',
        '12:00:00',
        '15:00:00',
        '20:00:00',
    ]);
});

test('a busy day always gives five different items', () => {
    const item = fc.record({
        captureTime: fc.constantFrom(null, '09:00:00', '09:00:05', '23:59:59'),
        isFavorite: fc.boolean(),
    });

    fc.assert(
        fc.property(
            fc.array(item, { minLength: 5, maxLength: 40 }),
            (items) => new Set(selectTileItems(items)).size === 5
        )
    );
});
