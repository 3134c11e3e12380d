import { Platform } from 'react-native';

const ASSET_GETTERS = [
    'Filename',
    'MediaType',
    'Shape',
    'Duration',
    'CreationTime',
    'ModificationTime',
    'Favorite',
    'Uri',
    'MediaSubtypes',
    'IsInCloud',
    'Exif',
];
const mockNative = { rows: [], queries: [], asset: {} };

class Query {
    constructor() {
        this.calls = [];
        mockNative.queries.push(this.calls);
    }
    async exeForMetadata() {
        return mockNative.rows;
    }
}
for (const method of ['within', 'gte', 'lt', 'orderBy', 'offset', 'limit']) {
    Query.prototype[method] = function recordCall(...args) {
        this.calls.push([method, ...args]);
        return this;
    };
}

class Asset {}
for (const name of ASSET_GETTERS) {
    Asset.prototype[`get${name}`] = async () => {
        if (!(name in mockNative.asset)) throw new Error(`Asset has no ${name}`);
        return mockNative.asset[name];
    };
}

const nativeModule = {
    Query,
    Asset,
    Album: class {},
    getPermissionsAsync: jest.fn(),
    requestPermissionsAsync: jest.fn(),
    addListener: jest.fn(),
};

// Only the native module is replaced, so the package's own platform checks still run.
require('expo');
jest.spyOn(require('expo-modules-core'), 'requireNativeModule').mockReturnValueOnce(nativeModule);
const photoLibrary = require('../photo-library').createPhotoLibrary();
const isIos = Platform.OS === 'ios';
const MEDIA_TYPE_FILTER = ['within', 'mediaType', ['image', 'video']];

beforeEach(() => Object.assign(mockNative, { rows: [], queries: [], asset: {} }));

test.each([
    [{ granted: true, status: 'granted', accessPrivileges: 'all' }, 'full'],
    [{ granted: true, status: 'granted' }, 'full'],
    [{ granted: true, status: 'granted', accessPrivileges: 'limited' }, 'limited'],
    [{ granted: false, status: 'denied', accessPrivileges: 'none' }, 'denied'],
    [{ granted: false, status: 'undetermined', accessPrivileges: 'none' }, 'undetermined'],
])('the permission response %j is %s access', async (response, expectedAccess) => {
    nativeModule.getPermissionsAsync.mockResolvedValue(response);

    expect(await photoLibrary.getAccess()).toBe(expectedAccess);
});

test('access is requested for reading photos and videos only', async () => {
    nativeModule.requestPermissionsAsync.mockResolvedValue({ granted: true });

    await photoLibrary.requestAccess();

    expect(nativeModule.requestPermissionsAsync.mock.lastCall).toEqual(
        isIos ? [false] : [false, ['photo', 'video']]
    );
});

test('a range query is half-open and excludes other file types', async () => {
    await photoLibrary.queryAssets({ start: 1000, end: 2000 });

    expect(mockNative.queries).toEqual([
        [
            MEDIA_TYPE_FILTER,
            ['gte', 'creationTime', 1000],
            ['lt', 'creationTime', 2000],
            ['orderBy', { key: 'creationTime', ascending: true }],
        ],
    ]);
});

test('a page has no date predicate, so it includes undated assets', async () => {
    await photoLibrary.listAssets({ offset: 500, limit: 500 });

    expect(mockNative.queries).toEqual([
        [
            MEDIA_TYPE_FILTER,
            ['orderBy', { key: 'modificationTime', ascending: true }],
            ['offset', 500],
            ['limit', 500],
        ],
    ]);
});

test('a row uses its id as the image source', async () => {
    mockNative.rows = [{ id: 'ph://1', mediaType: 'video', duration: 12_000, creationTime: 0 }];

    expect(await photoLibrary.queryAssets({ start: 0, end: 1 })).toEqual([
        { id: 'ph://1', uri: 'ph://1', mediaType: 'video', durationMs: 12_000, creationTime: 0 },
    ]);
});

test('a range query reports the creation time 0, which Android returns as null', async () => {
    mockNative.rows = [{ id: 'content://media/1', mediaType: 'image', creationTime: null }];

    expect(await photoLibrary.queryAssets({ start: -1, end: 1 })).toMatchObject([
        { creationTime: 0 },
    ]);
});

test('an asset is read without resolving its file', async () => {
    mockNative.asset = {
        Filename: 'a.jpg',
        MediaType: 'image',
        Shape: { width: 30, height: 40 },
        Duration: null,
        CreationTime: 5,
        ModificationTime: 6,
        Favorite: true,
    };

    expect(await photoLibrary.getAsset('id')).toMatchObject({
        filename: 'a.jpg',
        width: 30,
        height: 40,
        creationTime: 5,
        isFavorite: true,
    });
});

test('a deleted asset is null', async () => {
    expect(await photoLibrary.getAsset('id')).toBeNull();
});

test('a screenshot is recognized by subtype on iOS and by directory on Android', async () => {
    mockNative.asset = isIos
        ? { MediaSubtypes: ['screenshot'] }
        : { Uri: 'file:///storage/emulated/0/Pictures/Screenshots/1.png' };

    expect(await photoLibrary.getSubtypes('id')).toEqual({
        isLivePhoto: false,
        isScreenshot: true,
    });
});

test('only iOS has live photos', async () => {
    mockNative.asset = { MediaSubtypes: ['livePhoto'], Uri: 'file:///DCIM/Camera/1.MP.jpg' };

    expect((await photoLibrary.getSubtypes('id')).isLivePhoto).toBe(isIos);
});

test('only iOS has cloud-only originals', async () => {
    mockNative.asset = { IsInCloud: true };

    expect(await photoLibrary.getIsInCloud('id')).toBe(isIos);
});

test('DateTimeOriginal is read from the platform’s EXIF layout', async () => {
    const exif = { DateTimeOriginal: '2024:04:10 08:00:00' };
    mockNative.asset = { Exif: isIos ? { '{Exif}': exif } : exif };

    expect(await photoLibrary.getExifDateTime('id')).toBe('2024:04:10 08:00:00');
});

test('a file without EXIF has no date', async () => {
    mockNative.asset = { Exif: {} };

    expect(await photoLibrary.getExifDateTime('id')).toBeNull();
});

test('unsubscribing removes the native listener', () => {
    const remove = jest.fn();
    nativeModule.addListener.mockReturnValue({ remove });

    photoLibrary.subscribe(() => {})();

    expect(remove).toHaveBeenCalledTimes(1);
});
