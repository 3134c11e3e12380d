import { fireEvent, screen } from '@testing-library/react-native';
import { advanceTime, pressButton, updateDevice } from '@/test/render-app';
import {
    fireGesture,
    HIDDEN_TOO,
    LIVE_PHOTO,
    openViewer,
    PHOTOS,
    runAction,
    swipeToNext,
    VIDEO,
} from './viewer-helpers';

function openAsset(asset, { state = {}, ...options } = {}) {
    return openViewer({ ...options, state: { ...state, assets: [asset, ...PHOTOS] } });
}

function queryPlayer() {
    return screen.queryByTestId(/-video$/, HIDDEN_TOO);
}

function getScrubber() {
    return screen.getByRole('adjustable', { name: 'Playback position' });
}

describe('a video', () => {
    test('starts by itself, muted', async () => {
        await openAsset(VIDEO);

        expect(screen.getByRole('button', { name: 'Pause' })).toBeOnTheScreen();
        expect(screen.getByTestId('muted-video', HIDDEN_TOO)).toBeOnTheScreen();
    });

    test('waits for Play with reduce motion', async () => {
        await openAsset(VIDEO, { isMotionReduced: true });
        expect(queryPlayer()).toBeNull();

        await pressButton('Play');

        expect(screen.getByRole('button', { name: 'Pause' })).toBeOnTheScreen();
    });

    test('has no player while it is a neighbor of the current item', async () => {
        await openAsset(VIDEO);

        await swipeToNext();

        expect(queryPlayer()).toBeNull();
    });

    test('keeps its position while paused', async () => {
        await openAsset(VIDEO);
        await advanceTime(3000);

        await pressButton('Pause');
        await advanceTime(3000);

        expect(getScrubber()).toHaveAccessibilityValue({ text: '0:03 of 0:12' });
    });

    test('stays unmuted for the next video', async () => {
        await openViewer({
            state: { assets: [VIDEO, { ...VIDEO, id: 'video-2', filename: null }] },
        });
        await pressButton('Unmute');

        await swipeToNext();

        expect(screen.getByTestId('audible-video', HIDDEN_TOO)).toBeOnTheScreen();
    });

    test('returns to the start when it ends', async () => {
        await openAsset(VIDEO);

        await advanceTime(15_000);

        expect(screen.getByRole('button', { name: 'Play' })).toBeOnTheScreen();
        expect(getScrubber()).toHaveAccessibilityValue({ now: 0 });
    });

    test('seeks to where the scrubber is dragged', async () => {
        await openAsset(VIDEO);
        await pressButton('Pause');
        fireEvent(getScrubber(), 'layout', { nativeEvent: { layout: { width: 200 } } });
        await advanceTime();

        await fireGesture('scrubber-pan', { x: 150 });

        expect(getScrubber()).toHaveAccessibilityValue({ now: 9 });
    });

    test('seeks with an accessibility action', async () => {
        await openAsset(VIDEO);
        await pressButton('Pause');

        fireEvent(getScrubber(), 'accessibilityAction', {
            nativeEvent: { actionName: 'increment' },
        });
        await advanceTime();

        expect(getScrubber()).toHaveAccessibilityValue({ now: 1 });
    });

    test('that failed to load plays on Retry', async () => {
        const { device } = await openAsset({ ...VIDEO, videoUri: null });
        expect(screen.getByRole('alert')).toHaveTextContent('Couldn’t play this memory.');
        await updateDevice(device, { assets: [VIDEO, ...PHOTOS] });

        await pressButton('Retry');

        expect(screen.getByRole('button', { name: 'Pause' })).toBeOnTheScreen();
    });

    test('that never loads fails by timeout', async () => {
        await openAsset(VIDEO, { services: { Video: () => null } });

        await advanceTime(61_000);

        expect(screen.getByRole('alert')).toHaveTextContent('Couldn’t play this memory.');
    });

    test('in iCloud asks for a connection while offline', async () => {
        await openAsset({ ...VIDEO, isInCloud: true }, { state: { isOnline: false } });

        expect(screen.getByRole('alert')).toHaveTextContent(/in iCloud. Go online to play it/);
    });
});

describe('a live photo', () => {
    test('loads no video until it is played', async () => {
        await openAsset(LIVE_PHOTO);

        expect(queryPlayer()).toBeNull();
    });

    test.each([
        ['a long press', () => fireGesture('long-press')],
        ['an accessibility action', () => runAction('Play live photo')],
        ['its button', () => pressButton('Play live photo')],
    ])('plays with a haptic after %s', async (_name, play) => {
        const { device } = await openAsset(LIVE_PHOTO);

        await play();

        expect(screen.getByRole('button', { name: 'Stop live photo' })).toBeOnTheScreen();
        expect(device.getState().playedHaptics).toEqual(['impact']);
    });

    test('returns to its still when it ends', async () => {
        await openAsset(LIVE_PHOTO);
        await fireGesture('long-press');

        await advanceTime(15_000);

        expect(queryPlayer()).toBeNull();
    });

    test('without a paired video says that it cannot play', async () => {
        await openAsset({ ...LIVE_PHOTO, videoUri: null });

        await fireGesture('long-press');

        expect(screen.getByRole('alert')).toHaveTextContent('Couldn’t play this memory.');
    });
});
