import fc from 'fast-check';
import { createFakeAsset } from '@/dev/fakes/library/fake-asset';
import { buildAsset, buildAssets } from '@/test/assets';
import { setTimeZone } from '@/test/time-zone';
import { loadDay } from '../library/load-day';
import { createScannedSource, loadAssetIds } from './library-fixture';

describe('capture dates', () => {
    test('an instant is read in the time zone of the device', async () => {
        const source = await createScannedSource([buildAsset('photo', '2024-12-19T01:30Z')]);

        expect(await loadAssetIds(source, '2026-12-18')).toEqual(['photo']);
        expect(await loadAssetIds(source, '2026-12-19')).toEqual([]);
    });

    test('a photo from another time zone appears only on its EXIF date', async () => {
        setTimeZone('America/Los_Angeles');
        const source = await createScannedSource([
            buildAsset('photo', '2024-04-09T23:00Z', {
                exifDateTimeOriginal: '2024:04:10 08:00:00',
            }),
        ]);

        expect(await loadAssetIds(source, '2027-04-09')).toEqual([]);
        expect(await loadAssetIds(source, '2027-04-10')).toEqual(['photo']);
    });

    test('a date that the user corrected outranks EXIF', async () => {
        const source = await createScannedSource([
            buildAsset('photo', '2019-07-04T16:00Z', {
                exifDateTimeOriginal: '2003:01:01 00:00:00',
            }),
        ]);

        expect(await loadAssetIds(source, '2027-07-04')).toEqual(['photo']);
        expect(await loadAssetIds(source, '2027-01-01')).toEqual([]);
    });

    test('an undated photo appears only on the date in its file name', async () => {
        const source = await createScannedSource([
            createFakeAsset({
                id: 'photo',
                filename: 'IMG-20220314-WA0003.jpg',
                modificationTime: Date.parse('2025-09-01T16:00Z'),
            }),
        ]);

        expect(await loadAssetIds(source, '2027-03-14')).toEqual(['photo']);
        expect(await loadAssetIds(source, '2027-09-01')).toEqual([]);
    });

    test.each([0, null])(
        'a photo with instant %s appears only on its modification date',
        async (creationTime) => {
            const source = await createScannedSource([
                createFakeAsset({
                    id: 'photo',
                    creationTime,
                    modificationTime: Date.parse('2023-06-05T16:00Z'),
                }),
            ]);

            expect(await loadAssetIds(source, '2027-06-05')).toEqual(['photo']);
            expect(await loadAssetIds(source, '2026-12-31')).toEqual([]);
            expect(await loadAssetIds(source, '2027-01-01')).toEqual([]);
        }
    );

    test('years 0 and 123456 are ignored and add no query', async () => {
        const source = await createScannedSource([
            buildAsset('year-0', '0000-01-10T17:00Z'),
            buildAsset('valid', '2025-01-10T12:00'),
            buildAsset('year-123456', '+123456-01-10T17:00Z'),
        ]);
        const queryAssets = jest.spyOn(source.photoLibrary, 'queryAssets');

        const sections = await loadDay(source, { date: '2027-01-10', today: '2027-01-10' });

        expect(sections).toMatchObject([{ year: 2025, items: [{ assetId: 'valid' }] }]);
        expect(queryAssets).toHaveBeenCalledTimes(3);
    });

    test.each(['1970-01-01T00:00Z', '1904-01-01T00:00Z'])(
        'the missing date %s adds one query, not one per year',
        async (epoch) => {
            const source = await createScannedSource([
                buildAsset('missing-date', epoch),
                buildAsset('valid', '2025-01-10T12:00'),
            ]);
            const queryAssets = jest.spyOn(source.photoLibrary, 'queryAssets');

            const sections = await loadDay(source, { date: '2027-01-10', today: '2027-01-10' });

            expect(sections).toMatchObject([{ items: [{ assetId: 'valid' }] }]);
            expect(queryAssets).toHaveBeenCalledTimes(4);
        }
    );

    test('a scan dated 1965 is shown', async () => {
        const source = await createScannedSource([buildAsset('scan', '1965-01-10T12:00')]);

        expect(await loadAssetIds(source, '2027-01-10')).toEqual(['scan']);
    });
});

describe('February 29', () => {
    const assets = [
        buildAsset('feb-28', '2024-02-28T12:00'),
        buildAsset('feb-29', '2024-02-29T23:59'),
    ];

    test('joins February 28 in one section in a common year', async () => {
        const source = await createScannedSource(assets);

        const sections = await loadDay(source, { date: '2027-02-28', today: '2027-02-28' });

        expect(sections).toMatchObject([
            { yearsAgo: 3, items: [{ assetId: 'feb-28' }, { assetId: 'feb-29' }] },
        ]);
    });

    test.each([
        ['2027-03-01', []],
        ['2028-02-28', ['feb-28']],
        ['2028-02-29', ['feb-29']],
    ])('%s shows %j', async (today, expectedIds) => {
        expect(await loadAssetIds(await createScannedSource(assets), today)).toEqual(expectedIds);
    });
});

describe('exclusions', () => {
    test.each([
        ['file name', { filename: 'Screenshot_20230504-101500.png' }],
        ['subtype', { subtypes: ['screenshot'] }],
    ])('a screenshot is recognized by its %s', async (_source, fields) => {
        const source = await createScannedSource([
            buildAsset('screenshot', '2023-05-04T10:15', fields),
        ]);

        expect(await loadAssetIds(source, '2027-05-04')).toEqual([]);
    });

    test('a RAW file and its JPEG from the same second are one item, the JPEG', async () => {
        const source = await createScannedSource([
            buildAsset('raw', '2025-01-10T12:00:00.100', { filename: 'DSC_0042.NEF' }),
            buildAsset('jpeg', '2025-01-10T12:00:00.700', { filename: 'DSC_0042.JPG' }),
        ]);

        expect(await loadAssetIds(source, '2027-01-10')).toEqual(['jpeg']);
    });

    test('a RAW file is shown when the JPEG of the same name is from another time', async () => {
        const source = await createScannedSource([
            buildAsset('raw', '2025-01-10T12:00', { filename: 'DSC_0042.NEF' }),
            buildAsset('jpeg', '2025-01-10T15:00', { filename: 'DSC_0042.JPG' }),
        ]);

        expect(await loadAssetIds(source, '2027-01-10')).toEqual(['raw', 'jpeg']);
    });

    test('photos from today itself are not memories yet', async () => {
        const source = await createScannedSource(buildAssets('2027-01-10', 1));

        expect(await loadAssetIds(source, '2027-01-10')).toEqual([]);
    });
});

test('a picked date that has passed this year includes this year', async () => {
    const source = await createScannedSource([buildAsset('photo', '2027-01-04T12:00')]);

    expect(await loadAssetIds(source, '2027-01-10', '2027-01-04')).toEqual(['photo']);
});

test('years are newest first, and items are ordered by time, then id', async () => {
    const source = await createScannedSource([
        buildAsset('oldest', '2020-01-10T08:00'),
        buildAsset('c', '2025-01-10T12:00'),
        buildAsset('b', '2025-01-10T12:00'),
        buildAsset('z', '2025-01-10T09:00'),
    ]);

    expect(await loadAssetIds(source, '2027-01-10')).toEqual(['z', 'b', 'c', 'oldest']);
});

test.each([
    [null, null],
    [0, 0],
    [-4, -3],
    [4032, 0],
    [1e9, 1],
])('the size %s×%s is treated as square', async (width, height) => {
    const source = await createScannedSource(buildAssets('2025-01-10', 1, { width, height }));

    const [section] = await loadDay(source, { date: '2027-01-10', today: '2027-01-10' });

    expect(section.items[0].aspectRatio).toBe(1);
});

test('in every time zone, a day holds exactly the earlier assets with its month and day', async () => {
    const timeZones = [
        'Pacific/Kiritimati',
        'Pacific/Pago_Pago',
        'Asia/Kolkata',
        'America/Sao_Paulo',
        'Europe/Berlin',
    ];
    const monthDays = ['01-01', '03-29', '10-18', '12-31'];
    const offsets = fc.array(
        fc.tuple(fc.integer({ min: 2012, max: 2027 }), fc.integer({ min: -2400, max: 3600 }))
    );

    await fc.assert(
        fc.asyncProperty(
            fc.constantFrom(...timeZones),
            fc.constantFrom(...monthDays),
            offsets,
            async (timeZone, monthDay, pairs) => {
                setTimeZone(timeZone);
                const assets = pairs.map(([year, minutes], index) =>
                    buildAsset(
                        `asset-${index}`,
                        Date.parse(`${year}-${monthDay}T00:00Z`) + minutes * 60_000
                    )
                );
                const expectedIds = assets
                    .filter(({ creationTime }) => {
                        const date = new Date(creationTime).toLocaleDateString('sv', { timeZone });
                        return date.endsWith(monthDay) && date < '2027';
                    })
                    .map(({ id }) => id);

                const assetIds = await loadAssetIds(
                    await createScannedSource(assets),
                    `2027-${monthDay}`
                );

                expect(assetIds.sort()).toEqual(expectedIds.sort());
            }
        )
    );
});
