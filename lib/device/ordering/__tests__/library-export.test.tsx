import { Image } from 'expo-image';
import { ImageManipulator } from 'expo-image-manipulator';
import { Platform } from 'react-native';
import { downloadOriginal, exportCrop, readPhotoSize } from '../library-export';

const mockAsset = { getShape: jest.fn(), getUri: jest.fn() };

jest.mock('expo-media-library', () => ({ Asset: jest.fn(() => mockAsset) }));
jest.mock('expo-file-system', () => ({ File: jest.fn(() => ({ size: 1234 })) }));
jest.mock('expo-image', () => ({ Image: { loadAsync: jest.fn(), clearDiskCache: jest.fn() } }));
jest.mock('expo-image-manipulator', () => ({
    ImageManipulator: { manipulate: jest.fn() },
    SaveFormat: { JPEG: 'jpeg' },
}));

const REQUEST = {
    assetId: 'asset-id',
    photoSize: { w: 4032, h: 3024 },
    isDownsampled: false,
    crop: { x: 126, y: 0, w: 3780, h: 3024 },
};

/** Mirrors the native context: each transform applies to the result of the previous one. */
function mockDecodedImage(width, height) {
    let size = { width, height };
    const savedImages = [];
    const openObjects = new Set();
    function trackRelease(object) {
        openObjects.add(object);
        return Object.assign(object, { release: () => openObjects.delete(object) });
    }
    const context = trackRelease({
        crop: jest.fn((rect) => {
            size = { width: rect.width, height: rect.height };
        }),
        resize: jest.fn((newSize) => {
            size = { height: Math.round((size.height * newSize.width) / size.width), ...newSize };
        }),
        renderAsync: async () =>
            trackRelease({
                ...size,
                async saveAsync(options) {
                    savedImages.push({ ...size, ...options });
                    return { uri: `file:///cache/${savedImages.length}.jpg`, base64: 'QUJD' };
                },
            }),
    });
    ImageManipulator.manipulate.mockReturnValue(context);
    return { context, savedImages, openObjects };
}

beforeEach(() => {
    jest.clearAllMocks();
    mockAsset.getUri.mockResolvedValue('file:///photos/original.heic');
});

test('the crop is saved at full resolution as JPEG at quality 0.92', async () => {
    const { context, savedImages } = mockDecodedImage(4032, 3024);

    const file = await exportCrop(REQUEST);

    expect(context.crop).toHaveBeenCalledWith({
        originX: 126,
        originY: 0,
        width: 3780,
        height: 3024,
    });
    expect(savedImages[0]).toEqual({ width: 3780, height: 3024, format: 'jpeg', compress: 0.92 });
    expect(file).toMatchObject({ uri: 'file:///cache/1.jpg', byteCount: 1234 });
});

test('the thumbnail is a small data URI of the crop', async () => {
    const { savedImages } = mockDecodedImage(4032, 3024);

    const { thumbnail } = await exportCrop(REQUEST);

    expect(savedImages[1]).toMatchObject({ width: 280, height: 224, base64: true });
    expect(thumbnail).toBe('data:image/jpeg;base64,QUJD');
});

test('every native image is released', async () => {
    const { openObjects } = mockDecodedImage(4032, 3024);

    await exportCrop(REQUEST);

    expect(openObjects.size).toBe(0);
});

test('a decode of another size is rejected, and released, before it is cropped', async () => {
    const { context, openObjects } = mockDecodedImage(2048, 1536);

    await expect(exportCrop(REQUEST)).rejects.toThrow('2048x1536 px, expected 4032x3024 px');

    expect(context.crop).not.toHaveBeenCalled();
    expect(openObjects.size).toBe(0);
});

test('a decode that is one pixel short is resized, so that the crop fits', async () => {
    const { context } = mockDecodedImage(4032, 3023);

    await exportCrop(REQUEST);

    expect(context.resize).toHaveBeenNthCalledWith(1, { width: 4032, height: 3024 });
});

describe('an oversized photo', () => {
    const image = { release: jest.fn() };
    beforeEach(async () => {
        mockDecodedImage(4032, 3024);
        Image.loadAsync.mockResolvedValue(image);
        await exportCrop({ ...REQUEST, isDownsampled: true });
    });

    test('is decoded with a size limit, and never by the manipulator', () => {
        const uri = Platform.OS === 'ios' ? 'file:///photos/original.heic' : 'asset-id';

        expect(Image.loadAsync).toHaveBeenCalledWith({ uri }, { maxWidth: 4032, maxHeight: 3024 });
        expect(ImageManipulator.manipulate.mock.calls).toEqual([[image]]);
    });

    test('leaves no copy in memory or in the disk cache', () => {
        expect(image.release).toHaveBeenCalled();
        expect(Image.clearDiskCache).toHaveBeenCalled();
    });
});

test.each([
    [
        { width: 640, height: 480 },
        { w: 640, h: 480 },
    ],
    [null, null],
])('the shape %j is read as %j', async (shape, expectedSize) => {
    mockAsset.getShape.mockResolvedValue(shape);

    expect(await readPhotoSize('asset-id')).toEqual(expectedSize);
});

test('a failed download rejects', async () => {
    mockAsset.getUri.mockRejectedValue(new Error('Missing content editing input'));

    await expect(downloadOriginal('asset-id')).rejects.toThrow('Missing content editing input');
});
