import { fireEvent, screen } from '@testing-library/react-native';
import { getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import { advanceTime, pressButton, renderApp, updateDevice } from '@/test/render-app';
import {
    fireGesture,
    HIDDEN_TOO,
    listActionLabels,
    listPageImages,
    openViewer,
    PHOTOS,
    reportImageResult,
    runAction,
} from './viewer-helpers';

function getLargestImageWidth() {
    return Math.max(...listPageImages().map((image) => image.props.style.width));
}

describe('the opening transition', () => {
    async function startOpening(options) {
        await renderApp({ ...options, state: { assets: PHOTOS } });
        fireEvent.press(screen.getByRole('button', { name: 'Photo, 2 years ago, 1 of 3' }));
        return screen.getByTestId('stage-clip', HIDDEN_TOO);
    }

    test('starts at the size of the tile', async () => {
        expect(await startOpening()).toHaveStyle({ width: 180, height: 180, opacity: 1 });
    });

    test('is a fade with reduce motion', async () => {
        const clip = await startOpening({ isMotionReduced: true });

        expect(clip).toHaveStyle({ width: 390, height: 844, opacity: 0 });
    });
});

describe('zoom', () => {
    test.each([
        ['a double tap', () => fireGesture('double-tap', { x: 100, y: 400 })],
        ['an accessibility action', () => runAction('Zoom in')],
    ])('%s loads a sharper image', async (_name, zoomIn) => {
        await openViewer();
        expect(getLargestImageWidth()).toBe(390);

        await zoomIn();

        expect(getLargestImageWidth() * 3).toBeCloseTo(4096);
    });

    test('leaves the images untransformed, since iOS decodes at the transformed size', async () => {
        await openViewer();

        await runAction('Zoom in');

        expect(listPageImages().filter(({ props }) => props.style.transform)).toHaveLength(0);
    });

    test('disables swiping and dragging to close', async () => {
        await openViewer();

        await runAction('Zoom in');

        expect(getByGestureTestId('pager-pan').config.enabled).toBe(false);
        expect(getByGestureTestId('dismiss-pan').config.enabled).toBe(false);
    });

    test('ends when the item changes', async () => {
        await openViewer();
        await runAction('Zoom in');

        await runAction('Next memory');

        expect(listActionLabels()).toContain('Zoom in');
    });
});

describe('the controls', () => {
    test('hide on a tap', async () => {
        await openViewer();

        await fireGesture('single-tap');

        expect(screen.queryByRole('button', { name: 'Share' })).toBeNull();
    });

    test('return with an accessibility action', async () => {
        await openViewer();
        await fireGesture('single-tap');

        await runAction('Show controls');

        expect(screen.getByRole('button', { name: 'Share' })).toBeOnTheScreen();
    });
});

describe('a photo', () => {
    const cloudState = { isOnline: false, assets: [{ ...PHOTOS[0], isInCloud: true }] };

    test('that failed to load loads again on Retry', async () => {
        await openViewer();
        await reportImageResult('onError');
        expect(screen.getByRole('alert')).toHaveTextContent('Couldn’t load this photo.');
        const failedImage = listPageImages().find((image) => image.props.onError);

        await pressButton('Retry');

        expect(listPageImages().includes(failedImage)).toBe(false);
        expect(screen.queryByRole('alert')).toBeNull();
    });

    test('that reports no result fails by timeout', async () => {
        await openViewer();

        await advanceTime(21_000);

        expect(screen.getByRole('alert')).toHaveTextContent('Couldn’t load this photo.');
    });

    test('that loaded never times out', async () => {
        await openViewer();
        await reportImageResult('onLoad');

        await advanceTime(21_000);

        expect(screen.queryByRole('alert')).toBeNull();
    });

    test('in iCloud asks for a connection while offline', async () => {
        await openViewer({ state: cloudState });

        await advanceTime(1000);

        expect(screen.getByRole('alert')).toHaveTextContent(/in iCloud. Go online to see it/);
    });

    test('in iCloud loads again when the connection returns', async () => {
        const { device } = await openViewer({ state: cloudState });
        await advanceTime(1000);
        const offlineImage = listPageImages().find((image) => image.props.onError);

        await updateDevice(device, { isOnline: true });

        expect(listPageImages().includes(offlineImage)).toBe(false);
        expect(screen.queryByRole('alert')).toBeNull();
    });
});
