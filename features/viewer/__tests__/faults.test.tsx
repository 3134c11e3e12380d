import { screen } from '@testing-library/react-native';
import { buildAssets } from '@/test/assets';
import {
    advanceTime,
    pressButton,
    renderApp,
    returnToForeground,
    updateDevice,
} from '@/test/render-app';
import {
    getCurrentLabel,
    listMountedUris,
    openViewer,
    PHOTOS,
    swipeToNext,
} from './viewer-helpers';

test('the Viewer keeps its items at midnight', async () => {
    const assets = [...PHOTOS, ...buildAssets('2027-01-10', 1), ...buildAssets('2025-01-11', 1)];
    await openViewer({ now: '2027-01-10T23:59', state: { assets } });

    await advanceTime(120_000);
    await returnToForeground();

    expect(getCurrentLabel()).toBe('Photo, 2 years ago, 1 of 3');
    expect(listMountedUris()).toEqual([PHOTOS[0].uri, PHOTOS[1].uri]);
});

test('deleting an earlier asset keeps the current item', async () => {
    const { device } = await openViewer({ tile: 'Photo, 2 years ago, 2 of 3' });

    await updateDevice(device, { assets: PHOTOS.slice(1) });

    expect(getCurrentLabel()).toBe('Photo, 2 years ago, 1 of 2');
});

test('deleting the current asset shows the next item', async () => {
    const { device } = await openViewer({ tile: 'Photo, 2 years ago, 3 of 3' });

    await updateDevice(device, { assets: PHOTOS.filter((asset) => asset !== PHOTOS[2]) });

    expect(getCurrentLabel()).toBe('Photo, 5 years ago, 1 of 2');
});

test('deleting every asset says that nothing is left', async () => {
    const { device } = await openViewer();

    await updateDevice(device, { assets: [] });

    expect(screen.getByText('These memories are no longer in your library.')).toBeOnTheScreen();
});

test('a failed reload keeps the current item', async () => {
    const { device } = await openViewer();

    await updateDevice(device, { isLibraryFailing: true, assets: [...PHOTOS] });

    expect(getCurrentLabel()).toBe('Photo, 2 years ago, 1 of 3');
});

test('revoked access returns to Permission, also with the menu open', async () => {
    const { device } = await openViewer();
    await pressButton('More options');

    await updateDevice(device, { photoAccess: 'denied' });
    await returnToForeground();

    expect(screen.getByRole('button', { name: 'Open Settings' })).toBeOnTheScreen();
});

test('a failing view log does not interrupt swiping', async () => {
    const { database } = await openViewer();
    database.failurePattern = /INSERT/;

    await swipeToNext();

    expect(getCurrentLabel()).toBe('Photo, 2 years ago, 2 of 3');
});

test('a day that failed to load opens at the chosen item on Retry', async () => {
    const { device } = await renderApp({ state: { assets: PHOTOS } });
    // After a change of the date, the Viewer cannot reuse the day that Today has loaded.
    jest.setSystemTime(new Date('2027-01-11T09:00'));
    device.setState({ isLibraryFailing: true });
    await pressButton('Photo, 2 years ago, 2 of 3');
    expect(screen.getByRole('heading', { name: 'Couldn’t open this day' })).toBeOnTheScreen();
    device.setState({ isLibraryFailing: false });

    await pressButton('Retry');

    expect(getCurrentLabel()).toBe('Photo, 2 years ago, 2 of 3');
});
