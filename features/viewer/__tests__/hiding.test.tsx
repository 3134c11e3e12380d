import { screen } from '@testing-library/react-native';
import { Image } from 'expo-image';
import { buildAssets } from '@/test/assets';
import { pressButton, renderApp } from '@/test/render-app';
import {
    getCurrentLabel,
    openViewer,
    PHOTOS,
    queryStage,
    swipeToNext,
    VIDEO,
} from './viewer-helpers';

async function hideItem() {
    await pressButton('More options');
    await pressButton('Hide this memory');
}

async function hideDay() {
    await pressButton('More options');
    await pressButton('Hide this whole day');
}

test('hiding an item shows the next one', async () => {
    await openViewer({ tile: 'Photo, 2 years ago, 3 of 3' });

    await hideItem();

    expect(getCurrentLabel()).toBe('Photo, 5 years ago, 1 of 2');
    expect(screen.getByText('Memory hidden')).toBeOnTheScreen();
});

test.each([
    ['is slow', { isLibraryStalled: true }],
    ['fails', { isLibraryFailing: true }],
])('a hidden item leaves the Viewer when the reload %s', async (_name, state) => {
    const { device } = await openViewer();
    device.setState(state);

    await hideItem();

    expect(getCurrentLabel()).toBe('Photo, 2 years ago, 1 of 2');
});

test('no image keeps drawing a hidden item while it loads the next one', async () => {
    await openViewer();

    await hideItem();

    // expo-image keeps its previous picture during a load, unless `recyclingKey` changes.
    const images = queryStage().findAllByType(Image);
    expect(images.map(({ props }) => props.recyclingKey)).toEqual(
        images.map(({ props }) => props.source.uri)
    );
});

test('hiding a day skips every item of that year', async () => {
    await openViewer({ tile: 'Photo, 2 years ago, 2 of 3' });

    await hideDay();

    expect(getCurrentLabel()).toBe('Photo, 5 years ago, 1 of 2');
    expect(screen.getByText('Day hidden')).toBeOnTheScreen();
});

test('hiding a day covers both February 28 and 29 of its section', async () => {
    const assets = [...buildAssets('2024-02-28', 1), ...buildAssets('2024-02-29', 1)];
    await openViewer({ now: '2027-02-28T09:00', state: { assets } });

    await hideDay();

    expect(screen.getByText('Nothing left on this day')).toBeOnTheScreen();
});

test('a hidden item stays out of Today after a restart', async () => {
    const { device, database, unmount } = await openViewer();
    await hideItem();
    unmount();

    await renderApp({ device, database });

    expect(screen.getAllByRole('button', { name: /^Photo, 2 years ago/ })).toHaveLength(2);
});

test('hiding leaves the photo library unchanged', async () => {
    const { device } = await openViewer();

    await hideDay();

    expect(device.getState().assets).toBe(PHOTOS);
});

test('a video has a menu with the hide entries and no puzzle entry', async () => {
    await openViewer({ state: { assets: [VIDEO] } });

    await pressButton('More options');

    expect(screen.getByRole('button', { name: 'Hide this memory' })).toBeOnTheScreen();
    expect(screen.queryByText('Order a Puzzle')).toBeNull();
});

describe('Undo', () => {
    test.each([
        ['an item', hideItem],
        ['a day', hideDay],
    ])('returns to the item that was open when %s was hidden', async (_name, hide) => {
        await openViewer({ tile: 'Photo, 2 years ago, 2 of 3' });
        await hide();

        await pressButton('Undo');

        expect(getCurrentLabel()).toBe('Photo, 2 years ago, 2 of 3');
        expect(screen.queryByRole('button', { name: 'Undo' })).toBeNull();
    });

    test('restores only the last of two hidden items', async () => {
        await openViewer();
        await hideItem();
        await hideItem();

        await pressButton('Undo');

        expect(getCurrentLabel()).toBe('Photo, 2 years ago, 1 of 2');
    });

    test('works when nothing is left', async () => {
        await openViewer({ state: { assets: [PHOTOS[0]] } });
        await hideItem();

        await pressButton('Undo');

        expect(getCurrentLabel()).toBe('Photo, 2 years ago, 1 of 1');
    });

    test('disappears with the next swipe', async () => {
        await openViewer();
        await hideItem();

        await swipeToNext();

        expect(screen.queryByRole('button', { name: 'Undo' })).toBeNull();
    });
});

test('Done returns to Today when nothing is left', async () => {
    await openViewer({ state: { assets: [PHOTOS[0]] } });
    await hideItem();

    await pressButton('Done');

    expect(screen.getByText('No memories on this date yet')).toBeOnTheScreen();
});

describe('a failing write', () => {
    test('keeps the item and says so', async () => {
        const { database } = await openViewer();
        database.failurePattern = /INSERT INTO hidden_memories/;

        await hideItem();

        expect(screen.getByRole('alert')).toHaveTextContent('Couldn’t hide that.');
        expect(getCurrentLabel()).toBe('Photo, 2 years ago, 1 of 3');
    });

    test('of a hide succeeds on Retry', async () => {
        const { database } = await openViewer();
        database.failurePattern = /INSERT INTO hidden_memories/;
        await hideItem();
        database.failurePattern = null;

        await pressButton('Retry');

        expect(getCurrentLabel()).toBe('Photo, 2 years ago, 1 of 2');
    });

    test('of an undo succeeds on Retry', async () => {
        const { database } = await openViewer();
        await hideItem();
        database.failurePattern = /DELETE FROM hidden_memories/;
        await pressButton('Undo');
        database.failurePattern = null;

        await pressButton('Retry');

        expect(getCurrentLabel()).toBe('Photo, 2 years ago, 1 of 3');
    });
});
