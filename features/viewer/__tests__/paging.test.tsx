import { act, screen } from '@testing-library/react-native';
import { AccessibilityInfo, BackHandler, Platform } from 'react-native';
import { performAccessibilityEscape } from '@/test/accessibility-escape';
import { buildAsset, buildAssets } from '@/test/assets';
import { advanceTime, pressButton } from '@/test/render-app';
import { WINDOW_SIZE } from '../page-window';
import {
    fireGesture,
    getCurrentLabel,
    HIDDEN_TOO,
    listActionLabels,
    listMountedUris,
    openViewer,
    PHOTOS,
    queryStage,
    runAction,
    swipeToNext,
    swipeToPrevious,
} from './viewer-helpers';

async function listViewedIds(database) {
    const rows = await database.getAllAsync('SELECT viewed_asset_ids FROM view_log', []);
    return rows.flatMap((row) => JSON.parse(row.viewed_asset_ids)).sort();
}

describe('opening', () => {
    test('a tile opens the Viewer at its item', async () => {
        await openViewer({ tile: 'Photo, 2 years ago, 2 of 3' });

        expect(getCurrentLabel()).toBe('Photo, 2 years ago, 2 of 3');
        expect(screen.getByText('2 of 3')).toBeOnTheScreen();
    });

    test('the header shows the age, date and time of the item', async () => {
        await openViewer();

        expect(screen.getByRole('heading', { name: '2 years ago' })).toBeOnTheScreen();
        expect(screen.getByText(/^January 10, 2025 · 12:00/)).toBeOnTheScreen();
    });

    test('the header omits the time of an item that has only a date', async () => {
        const asset = buildAsset('a', 0, { filename: 'IMG-20220110-WA0003.jpg' });
        await openViewer({ state: { assets: [{ ...asset, creationTime: null }] } });

        expect(screen.getByText('January 10, 2022')).toBeOnTheScreen();
    });
});

describe('swiping', () => {
    test('a swipe continues into the next year', async () => {
        await openViewer({ tile: 'Photo, 2 years ago, 3 of 3' });

        await swipeToNext();

        expect(getCurrentLabel()).toBe('Photo, 5 years ago, 1 of 2');
    });

    test('a swipe back from the first item stays on it', async () => {
        await openViewer();

        await swipeToPrevious();

        expect(getCurrentLabel()).toBe('Photo, 2 years ago, 1 of 3');
    });

    test('an accessibility action opens and announces the next item', async () => {
        await openViewer();

        await runAction('Next memory');

        expect(getCurrentLabel()).toBe('Photo, 2 years ago, 2 of 3');
        expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith(getCurrentLabel());
    });

    test('the first item has no action for a previous one', async () => {
        await openViewer();

        expect(listActionLabels()).toEqual(['Next memory', 'Zoom in', 'Hide controls', 'Close']);
    });
});

describe('a day of 2,000 items', () => {
    const assets = buildAssets('2025-01-10', 2000);

    async function countViewerViews(itemCount) {
        const { unmount } = await openViewer({ state: { assets: assets.slice(0, itemCount) } });
        const viewCount = queryStage().findAll(({ type }) => typeof type === 'string').length;
        unmount();
        return viewCount;
    }

    test('mounts at most 1.5 times the views of a day of 20', async () => {
        const smallCount = await countViewerViews(20);

        expect(await countViewerViews(2000)).toBeLessThanOrEqual(1.5 * smallCount);
    });

    test('mounts media for the current item and its neighbors only', async () => {
        await openViewer({ state: { assets } });

        await swipeToNext();
        await swipeToNext();

        expect(screen.getAllByTestId('media-page', HIDDEN_TOO)).toHaveLength(3);
        expect(listMountedUris()).toEqual(assets.slice(1, 4).map(({ uri }) => uri));
    });

    test('skips no item when swipes pass the end of the pager window', async () => {
        await openViewer({ state: { assets } });

        for (let swipeCount = 0; swipeCount < WINDOW_SIZE; swipeCount++) await swipeToNext();

        expect(getCurrentLabel()).toMatch(`Photo, 2 years ago, ${WINDOW_SIZE + 1} of`);
    });
});

describe('viewed marks', () => {
    test('each opened item is marked as viewed, and a mounted neighbor is not', async () => {
        const { database } = await openViewer();

        await swipeToNext();

        expect(await listViewedIds(database)).toEqual([PHOTOS[0].id, PHOTOS[1].id]);
    });

    test('an item opened after midnight earns no visit for the new day', async () => {
        const { database } = await openViewer({ now: '2027-01-10T23:59' });
        await advanceTime(120_000);

        await swipeToNext();

        expect(await listViewedIds(database)).toEqual([PHOTOS[0].id]);
    });
});

describe('closing', () => {
    test('Close returns to Today', async () => {
        await openViewer();

        await pressButton('Close');

        expect(queryStage()).toBeNull();
        expect(screen.getByRole('button', { name: 'Open menu' })).toBeOnTheScreen();
    });

    test('the system gesture for going back closes the Viewer', async () => {
        const addBackListener = jest.spyOn(BackHandler, 'addEventListener');
        await openViewer();

        if (Platform.OS === 'ios') await performAccessibilityEscape(queryStage());
        else await act(async () => addBackListener.mock.lastCall[1]());
        await advanceTime();

        expect(queryStage()).toBeNull();
    });

    test.each([
        ['a long drag down', { translationY: 200, velocityY: 0 }],
        ['a short, fast drag down', { translationY: 40, velocityY: 1500 }],
    ])('%s closes the Viewer', async (_name, event) => {
        await openViewer();

        await fireGesture('dismiss-pan', { translationX: 0, ...event });

        expect(queryStage()).toBeNull();
    });

    test('a short, slow drag down keeps the Viewer open', async () => {
        await openViewer();

        await fireGesture('dismiss-pan', { translationX: 0, translationY: 40, velocityY: 0 });

        expect(queryStage()).toBeOnTheScreen();
    });
});
