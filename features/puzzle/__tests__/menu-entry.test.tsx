import { screen } from '@testing-library/react-native';
import { openViewerMenu } from '@/test/ordering';
import { advanceTime, pressButton, returnToForeground, updateDevice } from '@/test/render-app';

const queryEntry = () => screen.queryByRole('button', { name: 'Order a Puzzle' });

test('acceptance check 9: in Germany the menu has no Order a Puzzle entry', async () => {
    await openViewerMenu({ state: { regionCode: 'DE' } });

    expect(screen.getByRole('heading', { name: 'This photo' })).toBeOnTheScreen();
    expect(queryEntry()).toBeNull();
});

test('the entry is hidden offline', async () => {
    await openViewerMenu({ state: { isOnline: false } });

    expect(queryEntry()).toBeNull();
});

test('the entry is hidden for a video', async () => {
    await openViewerMenu({ photo: { mediaType: 'video', durationMs: 3000 } });

    expect(queryEntry()).toBeNull();
});

test('the entry is shown for a live photo', async () => {
    await openViewerMenu({ photo: { subtypes: ['livePhoto'] } });

    expect(queryEntry()).toBeOnTheScreen();
});

test('the region is read again on return to the foreground', async () => {
    const { device } = await openViewerMenu({ state: { regionCode: 'DE' } });

    await updateDevice(device, { regionCode: 'US' });
    await returnToForeground();

    expect(queryEntry()).toBeOnTheScreen();
});

test('showing the entry sends no request', async () => {
    const { device } = await openViewerMenu();

    await advanceTime(120_000);

    expect(device.getState().orderCalls).toEqual([]);
});

test('an unreachable service turns the entry into "Ordering unavailable right now"', async () => {
    await openViewerMenu({ state: { isServerReachable: false } });

    await pressButton('Order a Puzzle');

    expect(screen.getByRole('button', { name: 'Ordering unavailable right now' })).toBeEnabled();
});

test('the unavailable entry works once the service is back', async () => {
    const { device } = await openViewerMenu({ state: { isServerReachable: false } });
    await pressButton('Order a Puzzle');
    await updateDevice(device, { isServerReachable: true });

    await pressButton('Ordering unavailable right now');

    expect(screen.getByRole('heading', { name: 'Choose a size' })).toBeOnTheScreen();
});
