import { screen } from '@testing-library/react-native';
import {
    getSizeOption,
    openFramingScreen,
    openReviewScreen,
    openSizeScreen,
    openViewerMenu,
} from '@/test/ordering';
import { pressButton, pressElement, returnToForeground, updateDevice } from '@/test/render-app';

test('acceptance check 7: a 2000×1500 photo offers only 110 pieces', async () => {
    await openSizeScreen({ photo: { width: 2000, height: 1500 } });

    expect(getSizeOption(110)).toBeEnabled();
    for (const pieces of [252, 500, 1000]) {
        expect(getSizeOption(pieces)).toBeDisabled();
        expect(getSizeOption(pieces)).toHaveTextContent(/Photo resolution too low for this size/);
    }
});

test('acceptance check 8: a 4032×3024 photo stops at 500 pieces', async () => {
    await openSizeScreen();

    expect(getSizeOption(500)).toBeEnabled();
    expect(getSizeOption(1000)).toBeDisabled();
});

test("a size shows its price and its inches in the photo's orientation", async () => {
    await openSizeScreen({ photo: { width: 3024, height: 4032 } });

    expect(getSizeOption(252)).toHaveTextContent('252 pieces11 × 14 in$39.99');
});

test.each([
    [252, { width: 5712, height: 4284 }],
    [110, { width: 2000, height: 1500 }],
])('%i pieces is preselected for a photo of %j', async (pieces, photo) => {
    await openSizeScreen({ photo });

    expect(getSizeOption(pieces)).toBeChecked();
});

test('choosing a size updates the preview and plays a haptic', async () => {
    const { device } = await openSizeScreen();

    await pressElement(getSizeOption(110));

    expect(screen.getByRole('img', { name: 'Your photo as a 110-piece puzzle' })).toBeOnTheScreen();
    expect(device.getState().playedHaptics.at(-1)).toBe('selection');
});

test('a photo below every size has nothing to select', async () => {
    await openSizeScreen({ photo: { width: 1024, height: 768 } });

    expect(screen.getByText('This photo is too small to print')).toBeOnTheScreen();
    expect(screen.queryByRole('radio')).toBeNull();
    expect(screen.queryByRole('button', { name: 'Next' })).toBeNull();
});

test.each([null, 0, -1])('a reported width of %p is read from the image header', async (width) => {
    await openSizeScreen({ photo: { width } });

    expect(getSizeOption(500)).toBeEnabled();
});

test('a failed library read can be retried', async () => {
    const { device } = await openViewerMenu();
    device.setState({ isLibraryFailing: true });
    await pressButton('Order a Puzzle');
    expect(screen.getByText('Couldn’t open this photo')).toBeOnTheScreen();

    device.setState({ isLibraryFailing: false });
    await pressButton('Retry');

    expect(getSizeOption(500)).toBeOnTheScreen();
});

describe.each([
    ['Puzzle Size', openSizeScreen],
    ['Framing', openFramingScreen],
    ['Order Review', openReviewScreen],
])('while %s is open', (_name, openScreen) => {
    test('deleting the photo says that it is gone', async () => {
        const { device } = await openScreen();

        await updateDevice(device, { assets: [] });

        expect(screen.getByText('This photo is no longer available')).toBeOnTheScreen();
    });

    test('revoking access returns to Permission', async () => {
        const { device } = await openScreen();

        await updateDevice(device, { photoAccess: 'denied' });
        await returnToForeground();

        expect(screen.getByRole('button', { name: 'Open Settings' })).toBeOnTheScreen();
    });
});
