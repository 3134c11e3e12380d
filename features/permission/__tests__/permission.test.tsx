import { screen } from '@testing-library/react-native';
import { createFakeDevice } from '@/dev/fakes/fake-device';
import { createFakePhotoLibrary } from '@/dev/fakes/library/fake-photo-library';
import { buildAssets } from '@/test/assets';
import {
    advanceTime,
    pressButton,
    renderApp,
    returnToForeground,
    updateDevice,
} from '@/test/render-app';

const BANNER_TEXT = 'Only selected photos are visible';
const assets = buildAssets('2025-01-10', 2);

function renderWithAccess(photoAccess, state = {}) {
    return renderApp({ state: { assets, photoAccess, ...state } });
}

const queryTiles = () => screen.queryAllByRole('button', { name: /^Photo, 2 years ago/ });

test('the first launch explains the access before the system asks for it', async () => {
    const { device } = await renderWithAccess('undetermined');

    expect(screen.getByText(/Your library is read on this phone only/)).toBeOnTheScreen();
    expect(device.getState().photoAccess).toBe('undetermined');
});

test('granting full access opens Today without a banner', async () => {
    await renderWithAccess('undetermined');

    await pressButton('Allow photo access');

    expect(queryTiles()).toHaveLength(2);
    expect(screen.queryByText(BANNER_TEXT)).not.toBeOnTheScreen();
});

test('granting limited access opens Today with a banner', async () => {
    await renderWithAccess('undetermined', { photoAccessResponse: 'limited' });

    await pressButton('Allow photo access');

    expect(screen.getByText(BANNER_TEXT)).toBeOnTheScreen();
});

test('"Change selection" shows the newly selected photos', async () => {
    await renderWithAccess('limited', { unselectedAssetIds: [assets[0].id] });
    expect(queryTiles()).toHaveLength(1);

    await pressButton('Change selection');
    await advanceTime(1000);

    expect(queryTiles()).toHaveLength(2);
});

test('acceptance check 2: denying access shows the empty state with "Open Settings"', async () => {
    await renderWithAccess('undetermined', { photoAccessResponse: 'denied' });

    await pressButton('Allow photo access');

    expect(screen.getByRole('heading', { name: 'Photo access is off' })).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Open Settings' })).toBeEnabled();
});

test('"Open Settings" opens the system settings', async () => {
    const { device } = await renderWithAccess('denied');

    await pressButton('Open Settings');

    expect(device.getState().systemSettingsOpenCount).toBe(1);
});

test('access that is granted in the system settings opens Today on return', async () => {
    const { device } = await renderWithAccess('denied');

    await updateDevice(device, { photoAccess: 'full' });
    await returnToForeground();

    expect(queryTiles()).toHaveLength(2);
});

test('revoked access returns the app to Permission', async () => {
    const { device } = await renderWithAccess('full');

    await updateDevice(device, { photoAccess: 'denied' });
    await returnToForeground();

    expect(screen.getByRole('button', { name: 'Open Settings' })).toBeOnTheScreen();
    expect(queryTiles()).toHaveLength(0);
});

test('a failed permission request shows an error and can be repeated', async () => {
    const device = createFakeDevice({ assets, photoAccess: 'undetermined' });
    const photoLibrary = createFakePhotoLibrary(device);
    jest.spyOn(photoLibrary, 'requestAccess').mockRejectedValueOnce(new Error('No activity'));
    await renderApp({ device, services: { photoLibrary } });

    await pressButton('Allow photo access');
    expect(screen.getByRole('alert')).toHaveTextContent(/Couldn’t ask for photo access/);
    await pressButton('Allow photo access');

    expect(queryTiles()).toHaveLength(2);
});

test('a failure to open the system settings says where to find them', async () => {
    const openSystemSettings = () => Promise.reject(new Error('No activity'));
    await renderApp({ state: { photoAccess: 'denied' }, services: { openSystemSettings } });

    await pressButton('Open Settings');

    expect(screen.getByRole('alert')).toHaveTextContent(/Open it from your home screen/);
});
