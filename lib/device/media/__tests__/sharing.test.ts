import { posix as mockPath } from 'node:path';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';
import { sharing } from '../sharing';

/** Maps the path of each copy to its source. */
const mockCopies = new Map();
const mockDirectories = new Set();
let mockAsset = null;

function mockCopyFile(from, to) {
    if (!mockDirectories.has(mockPath.dirname(to))) throw new Error(`No directory for ${to}`);
    if (mockCopies.has(to)) throw new Error(`File exists: ${to}`);
    mockCopies.set(to, from);
}

jest.mock('react-native', () => ({ Platform: {} }));
jest.mock('expo-crypto', () => require('node:crypto'));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.mock('expo-media-library', () => ({
    MediaType: { VIDEO: 'video' },
    Asset: jest.fn((id) => ({ id, ...mockAsset })),
}));
jest.mock('expo-file-system/legacy', () => ({
    copyAsync: async ({ from, to }) => mockCopyFile(from, to),
}));
jest.mock('expo-file-system', () => {
    const joinParts = (parts) => parts.map((part) => part.uri ?? part).join('/');
    return {
        Paths: { cache: '/cache', parse: (path) => mockPath.parse(path) },
        File: jest.fn((...parts) => {
            const uri = joinParts(parts);
            const copy = async (destination) => mockCopyFile(uri, destination.uri);
            return { uri, copy, extension: mockPath.extname(uri), type: 'image/heic' };
        }),
        Directory: jest.fn((...parts) => {
            const uri = joinParts(parts);
            const exists = [...mockDirectories].some((path) => path.startsWith(uri));
            return {
                uri,
                exists,
                create: () => mockDirectories.add(uri),
                delete() {
                    if (!exists) throw new Error(`No directory: ${uri}`);
                    for (const path of mockCopies.keys()) {
                        if (path.startsWith(uri)) mockCopies.delete(path);
                    }
                },
            };
        }),
    };
});

function setAsset({ platform = 'ios', mediaType = 'image', filename = 'IMG_1.HEIC' } = {}) {
    Platform.OS = platform;
    mockAsset = {
        getMediaType: async () => mediaType,
        getFilename: async () => filename,
        getUri: async () => '/photos/FullSizeRender.jpg',
    };
}

beforeEach(() => {
    mockCopies.clear();
    mockDirectories.clear();
    setAsset();
});

test('an edited iOS photo keeps its name and takes the extension of its file', async () => {
    const { uri } = await sharing.createCopy('ph://a');

    expect(uri).toMatch(/^\/cache\/.+\/IMG_1\.jpg$/);
    expect(mockCopies.get(uri)).toBe('/photos/FullSizeRender.jpg');
});

test('an iOS video is copied from its library URI, which keeps its edits', async () => {
    setAsset({ mediaType: 'video', filename: 'IMG_2.MOV' });

    const { uri } = await sharing.createCopy('ph://a');

    expect(uri).toMatch(/IMG_2\.MOV$/);
    expect(mockCopies.get(uri)).toBe('ph://a');
});

test('an Android asset is copied from its content URI and shared with its MIME type', async () => {
    setAsset({ platform: 'android' });

    await sharing.presentSheet(await sharing.createCopy('content://media/1'));

    const [uri, options] = shareAsync.mock.lastCall;
    expect(mockCopies.get(uri)).toBe('content://media/1');
    expect(options).toEqual({ mimeType: 'image/heic' });
});

test('sharing an asset again keeps the earlier copy for its receiver', async () => {
    await sharing.createCopy('ph://a');
    await sharing.createCopy('ph://a');

    expect(mockCopies.size).toBe(2);
});

test('deleteCopies removes every copy', async () => {
    await sharing.createCopy('ph://a');

    await sharing.deleteCopies();

    expect(mockCopies.size).toBe(0);
});

test('deleteCopies succeeds before the first share', async () => {
    await expect(sharing.deleteCopies()).resolves.toBeUndefined();
});
