import { buildAsset } from '@/test/assets';
import { EXIF_TIMEOUT_MS, loadDay } from '../library/load-day';
import { createMemorySource } from '../library/memory-source';
import { createLibrary, getAssetIds, loadAssetIds } from './library-fixture';

const TODAY = '2027-01-10';
// January 10 in New York, but captured on January 11 in Tokyo.
const TOKYO_PHOTO = buildAsset('photo', '2025-01-10T23:00Z', {
    exifDateTimeOriginal: '2025:01:11 08:00:00',
});

afterEach(() => jest.useRealTimers());

test('EXIF is read once and reused after a restart', async () => {
    const { source, photoLibrary } = await createLibrary([TOKYO_PHOTO]);
    const getExifDateTime = jest.spyOn(photoLibrary, 'getExifDateTime');
    await loadAssetIds(source, TODAY);

    const assetIds = await loadAssetIds(createMemorySource(source), '2027-01-11');

    expect(assetIds).toEqual(['photo']);
    expect(getExifDateTime).toHaveBeenCalledTimes(1);
});

test('a new modification time invalidates the cached value', async () => {
    const { source, device } = await createLibrary([TOKYO_PHOTO]);
    await loadAssetIds(source, TODAY);

    device.setState({
        assets: [{ ...TOKYO_PHOTO, modificationTime: 1.8e12, exifDateTimeOriginal: null }],
    });

    expect(await loadAssetIds(source, TODAY)).toEqual(['photo']);
});

test.each([
    ['a cloud-only photo', { isInCloud: true }],
    ['a video', { mediaType: 'video' }],
])('the file of %s is never opened', async (_name, fields) => {
    const { source, photoLibrary } = await createLibrary([{ ...TOKYO_PHOTO, ...fields }]);
    const getExifDateTime = jest.spyOn(photoLibrary, 'getExifDateTime');

    expect(await loadAssetIds(source, TODAY)).toEqual(['photo']);
    expect(getExifDateTime).not.toHaveBeenCalled();
});

test.each(['getExifDateTime', 'getSubtypes'])(
    'a failing %s leaves the photo on its library date',
    async (method) => {
        const { source, photoLibrary } = await createLibrary([
            buildAsset('photo', '2025-01-10T12:00'),
        ]);
        jest.spyOn(photoLibrary, method).mockRejectedValue(new Error('Unreadable file'));

        expect(await loadAssetIds(source, TODAY)).toEqual(['photo']);
    }
);

test('a failing cache write leaves the day loadable', async () => {
    const { source, database } = await createLibrary([buildAsset('photo', '2025-01-10T12:00')]);
    database.failurePattern = /INSERT/;

    expect(await loadAssetIds(source, TODAY)).toEqual(['photo']);
});

describe('with a slow EXIF read', () => {
    const READ_DURATION_MS = 5000;

    async function loadDayUntilTimeout(onLateExif) {
        const { source, photoLibrary } = await createLibrary([TOKYO_PHOTO]);
        jest.useFakeTimers();
        photoLibrary.getExifDateTime = () =>
            new Promise((resolve) =>
                setTimeout(resolve, READ_DURATION_MS, TOKYO_PHOTO.exifDateTimeOriginal)
            );
        const loading = loadDay(source, { date: TODAY, today: TODAY }, onLateExif);
        await jest.advanceTimersByTimeAsync(EXIF_TIMEOUT_MS);
        return loading;
    }

    test('the day loads at the timeout with the library dates', async () => {
        expect(getAssetIds(await loadDayUntilTimeout(() => {}))).toEqual(['photo']);
    });

    test('the caller is notified when the read ends', async () => {
        const onLateExif = jest.fn();
        await loadDayUntilTimeout(onLateExif);

        await jest.advanceTimersByTimeAsync(READ_DURATION_MS);

        expect(onLateExif).toHaveBeenCalledTimes(1);
    });
});
