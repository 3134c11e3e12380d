import { EventEmitter } from 'node:events';
import { act, render, screen } from '@testing-library/react-native';
import { createRef } from 'react';
import { LibraryVideo } from '../library-video';

let mockPlayer = null;
let mockAsset = null;
let mockDeletedUris = null;

jest.mock('expo-video', () => ({
    VideoView: require('react-native').View,
    useVideoPlayer(_source, setUpPlayer) {
        setUpPlayer(mockPlayer);
        return mockPlayer;
    },
}));
jest.mock('expo-media-library', () => ({ Asset: jest.fn(() => mockAsset) }));
jest.mock('expo-file-system', () => ({
    File: jest.fn((uri) => ({ delete: () => mockDeletedUris.push(uri) })),
}));

const PAIRED_URI = 'file:///tmp/paired.mov';
const ORIGINAL_URI = 'file:///DCIM/original.mov';
let playerEvents = null;

beforeEach(() => {
    playerEvents = new EventEmitter();
    mockDeletedUris = [];
    mockAsset = { getUri: async () => ORIGINAL_URI, getLivePhotoVideoUri: async () => PAIRED_URI };
    mockPlayer = {
        duration: 12,
        play: jest.fn(),
        replaceAsync: jest.fn(async () => {}),
        addListener(name, listener) {
            playerEvents.on(name, listener);
            return { remove: () => playerEvents.off(name, listener) };
        },
    };
});

async function renderVideo(overrides = {}) {
    const props = {
        ref: createRef(),
        assetId: 'ph://a',
        isLivePhoto: false,
        isMuted: true,
        onReady: jest.fn(),
        onPlayingChange: jest.fn(),
        onProgress: jest.fn(),
        onEnd: jest.fn(),
        onError: jest.fn(),
        ...overrides,
    };
    render(<LibraryVideo {...props} />);
    await act(async () => {});
    return props;
}

function listLoadedUris() {
    return mockPlayer.replaceAsync.mock.calls.flat();
}

describe('a video', () => {
    test('loads from its library URI into a texture view without native controls', async () => {
        await renderVideo();

        expect(listLoadedUris()).toEqual(['ph://a']);
        expect(screen.root.props).toMatchObject({
            surfaceType: 'textureView',
            nativeControls: false,
        });
    });

    test('starts when it is first ready, and not again after a seek', async () => {
        const { onReady } = await renderVideo();

        for (const status of ['loading', 'readyToPlay', 'loading', 'readyToPlay']) {
            playerEvents.emit('statusChange', { status });
        }

        expect(onReady).toHaveBeenCalledWith(12);
        expect(mockPlayer.play).toHaveBeenCalledTimes(1);
    });

    test('interrupts other audio only while it is audible', async () => {
        await renderVideo();

        expect(mockPlayer).toMatchObject({ muted: true, audioMixingMode: 'auto' });
    });

    test('forwards the events of the player', async () => {
        const { onPlayingChange, onProgress, onEnd } = await renderVideo();

        playerEvents.emit('statusChange', { status: 'readyToPlay' });
        playerEvents.emit('playingChange', { isPlaying: true });
        playerEvents.emit('timeUpdate', { currentTime: 3 });
        playerEvents.emit('playToEnd');

        expect(onPlayingChange).toHaveBeenCalledWith(true);
        expect(onProgress).toHaveBeenCalledWith(3);
        expect(onEnd).toHaveBeenCalled();
    });

    test('ignores an end that Android reports before it has loaded', async () => {
        const { onEnd } = await renderVideo();

        playerEvents.emit('playToEnd');

        expect(onEnd).not.toHaveBeenCalled();
    });

    test('seeks through its handle', async () => {
        const { ref } = await renderVideo();

        ref.current.seek(7);

        expect(mockPlayer.currentTime).toBe(7);
    });

    test('in slow motion falls back to its original file', async () => {
        mockPlayer.replaceAsync.mockRejectedValueOnce(new Error('Not an AVURLAsset'));

        const { onError } = await renderVideo();

        expect(listLoadedUris()).toEqual(['ph://a', ORIGINAL_URI]);
        expect(onError).not.toHaveBeenCalled();
    });

    test('reports an error when the fallback fails too', async () => {
        mockPlayer.replaceAsync.mockRejectedValue(new Error('Download failed'));

        const { onError } = await renderVideo();

        expect(onError).toHaveBeenCalledTimes(1);
    });

    test('reports an error of the decoder', async () => {
        const { onError } = await renderVideo();

        playerEvents.emit('statusChange', { status: 'error' });

        expect(onError).toHaveBeenCalledTimes(1);
    });
});

describe('a live photo', () => {
    test('loads its paired video without interrupting other audio', async () => {
        await renderVideo({ isLivePhoto: true });

        expect(listLoadedUris()).toEqual([PAIRED_URI]);
        expect(mockPlayer.audioMixingMode).toBe('mixWithOthers');
    });

    test('deletes the temporary file on unmount', async () => {
        await renderVideo({ isLivePhoto: true });
        expect(mockDeletedUris).toEqual([]);

        screen.unmount();

        expect(mockDeletedUris).toEqual([PAIRED_URI]);
    });

    test('deletes a file that arrives after unmount, without using the released player', async () => {
        let resolveUri = null;
        mockAsset.getLivePhotoVideoUri = () => new Promise((resolve) => (resolveUri = resolve));
        await renderVideo({ isLivePhoto: true });
        screen.unmount();

        await act(async () => resolveUri(PAIRED_URI));

        expect(mockDeletedUris).toEqual([PAIRED_URI]);
        expect(listLoadedUris()).toEqual([]);
    });

    test('reports an error when it has no paired video', async () => {
        mockAsset.getLivePhotoVideoUri = async () => null;

        const { onError } = await renderVideo({ isLivePhoto: true });

        expect(onError).toHaveBeenCalledTimes(1);
    });
});
