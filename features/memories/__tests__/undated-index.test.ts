import { createFakeAsset } from '@/dev/fakes/library/fake-asset';
import { buildAssets } from '@/test/assets';
import { setTimeZone } from '@/test/time-zone';
import { SCAN_PAGE_SIZE } from '../library/undated-index';
import { createLibrary, createScannedSource, loadAssetIds, scanLibrary } from './library-fixture';

const UNDATED_PHOTO = createFakeAsset({ id: 'undated', filename: 'IMG-20220314-WA0003.jpg' });
const FULL_PAGE = buildAssets('2020-06-01', SCAN_PAGE_SIZE);

test('an undated photo is indexed by its EXIF date', async () => {
    const source = await createScannedSource([
        { ...UNDATED_PHOTO, exifDateTimeOriginal: '2011:12:31 23:00:00' },
    ]);

    expect(await loadAssetIds(source, '2027-12-31')).toEqual(['undated']);
});

test('an interrupted scan resumes at the next page', async () => {
    const { source, photoLibrary } = await createLibrary([UNDATED_PHOTO, ...FULL_PAGE]);
    const controller = new AbortController();
    await scanLibrary(source, {
        signal: controller.signal,
        onIndexChange: () => controller.abort(),
    });
    const listAssets = jest.spyOn(photoLibrary, 'listAssets');

    await scanLibrary(source, { today: '2027-01-11' });

    expect(listAssets.mock.calls).toEqual([[{ offset: SCAN_PAGE_SIZE, limit: SCAN_PAGE_SIZE }]]);
});

test('the scan reads no further page until the reload after a change has ended', async () => {
    const { source, photoLibrary } = await createLibrary([UNDATED_PHOTO, ...FULL_PAGE]);
    const listAssets = jest.spyOn(photoLibrary, 'listAssets');
    let pageCountAfterReload = 0;

    await scanLibrary(source, {
        async onIndexChange() {
            await loadAssetIds(source, '2027-03-14');
            pageCountAfterReload = listAssets.mock.calls.length;
        },
    });

    expect(pageCountAfterReload).toBe(1);
});

test('a failed index write is repeated by the next scan', async () => {
    const { source, database } = await createLibrary([UNDATED_PHOTO, ...FULL_PAGE]);
    database.failurePattern = /INSERT INTO undated_assets/;
    await expect(scanLibrary(source)).rejects.toThrow('Injected failure');
    database.failurePattern = null;

    await scanLibrary(source);

    expect(await loadAssetIds(source, '2027-03-14')).toEqual(['undated']);
});

test('the next day’s scan finds a file that was copied with an old modification time', async () => {
    const { source, device } = await createLibrary(FULL_PAGE);
    await scanLibrary(source);
    device.setState({ assets: [UNDATED_PHOTO, ...FULL_PAGE] });

    await scanLibrary(source, { today: '2027-01-11' });

    expect(await loadAssetIds(source, '2027-03-14')).toEqual(['undated']);
});

test('a scan that finds nothing new reports no change', async () => {
    const source = await createScannedSource([UNDATED_PHOTO]);
    const onIndexChange = jest.fn();

    await scanLibrary(source, { onIndexChange });

    expect(onIndexChange).not.toHaveBeenCalled();
});

test.each([
    ['is deleted', []],
    [
        'is given a date by the user',
        [{ ...UNDATED_PHOTO, creationTime: Date.parse('2019-07-04T16:00Z') }],
    ],
])('an indexed photo that %s leaves its day at once', async (_change, assets) => {
    const { source, device } = await createLibrary([UNDATED_PHOTO]);
    await scanLibrary(source);

    device.setState({ assets });

    expect(await loadAssetIds(source, '2027-03-14')).toEqual([]);
});

test('a modification date follows a change of time zone without a new scan', async () => {
    const source = await createScannedSource([
        createFakeAsset({ id: 'undated', modificationTime: Date.parse('2023-06-05T22:00Z') }),
    ]);

    setTimeZone('Asia/Tokyo');

    expect(await loadAssetIds(source, '2027-06-06')).toEqual(['undated']);
});
