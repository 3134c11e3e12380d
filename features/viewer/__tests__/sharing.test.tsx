import { screen } from '@testing-library/react-native';
import { advanceTime, pressButton, renderApp, updateDevice } from '@/test/render-app';
import { openViewer, PHOTOS, swipeToNext } from './viewer-helpers';

/** Opens the Viewer and starts a share whose copy takes `durationMs`. */
async function startSlowShare(durationMs) {
    const { device, services } = await openViewer();
    services.sharing.createCopy = (assetId) =>
        new Promise((resolve) => setTimeout(() => resolve({ assetId }), durationMs));
    await pressButton('Share');
    return device;
}

test('Share opens the sheet for the current item', async () => {
    const { device } = await openViewer();
    await swipeToNext();

    await pressButton('Share');

    expect(device.getState().sharedAssetIds).toEqual([PHOTOS[1].id]);
});

test('a second press during the copy opens no second sheet', async () => {
    const device = await startSlowShare(5000);

    await pressButton('Share');
    await advanceTime(10_000);

    expect(device.getState().sharedAssetIds).toHaveLength(1);
});

test.each([
    ['a swipe', swipeToNext],
    ['closing the Viewer', () => pressButton('Close')],
])('a copy that finishes after %s opens no sheet', async (_name, leaveItem) => {
    const device = await startSlowShare(5000);

    await leaveItem();
    await advanceTime(10_000);

    expect(device.getState().sharedAssetIds).toEqual([]);
});

test('a copy that takes too long fails and opens no sheet', async () => {
    const device = await startSlowShare(150_000);

    await advanceTime(160_000);

    expect(screen.getByRole('alert')).toHaveTextContent('Couldn’t share this memory.');
    expect(device.getState().sharedAssetIds).toEqual([]);
});

test('a failed share succeeds on Retry', async () => {
    const { device } = await openViewer({ state: { isShareFailing: true } });
    await pressButton('Share');
    await updateDevice(device, { isShareFailing: false });

    await pressButton('Retry');

    expect(device.getState().sharedAssetIds).toEqual([PHOTOS[0].id]);
    expect(screen.queryByRole('alert')).toBeNull();
});

test('a sheet that fails to open is reported', async () => {
    const { services } = await openViewer();
    services.sharing.presentSheet = () => Promise.reject(new Error('No view controller'));

    await pressButton('Share');

    expect(screen.getByRole('alert')).toHaveTextContent('Couldn’t share this memory.');
});

test('a share failure does not follow to the next item', async () => {
    await openViewer({ state: { isShareFailing: true } });
    await pressButton('Share');

    await swipeToNext();

    expect(screen.queryByRole('alert')).toBeNull();
});

test('sharing an item in iCloud asks for a connection while offline', async () => {
    await openViewer({ state: { isOnline: false, assets: [{ ...PHOTOS[0], isInCloud: true }] } });

    await pressButton('Share');

    expect(screen.getByRole('alert')).toHaveTextContent(/in iCloud. Go online to share it/);
});

test('a copy is kept until the next launch', async () => {
    const { device, database, unmount } = await openViewer();
    await pressButton('Share');
    await pressButton('Close');
    expect(device.getState().shareCopyCount).toBe(1);
    unmount();

    await renderApp({ device, database });

    expect(device.getState().shareCopyCount).toBe(0);
});
