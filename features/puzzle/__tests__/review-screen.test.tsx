import { act, fireEvent, screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';
import {
    countCalls,
    openFramingScreen,
    openReviewScreen,
    readOrderStatuses,
} from '@/test/ordering';
import { advanceTime, pressButton, updateDevice } from '@/test/render-app';

const CHECKOUT = 'Continue to checkout';

test('acceptance check 10: checkout uploads, creates the order, opens the browser, then Orders', async () => {
    const { device } = await openReviewScreen();

    await pressButton(CHECKOUT);

    const { serverOrders, browserUrl } = device.getState();
    expect(serverOrders).toMatchObject([{ pieces: 500, checkoutUrl: browserUrl }]);
    await updateDevice(device, { browserUrl: null });
    expect(screen.getByRole('heading', { name: 'Orders' })).toBeOnTheScreen();
    expect(screen.getByText('Awaiting payment')).toBeOnTheScreen();
});

test("the summary shows the size and the service's price", async () => {
    await openReviewScreen({ pieces: 252 });

    for (const text of ['252 pieces', '14 × 11 in, landscape', '$39.99']) {
        expect(screen.getByText(text)).toBeOnTheScreen();
    }
});

test('nothing but prices is requested before checkout', async () => {
    const { device } = await openReviewScreen();

    expect(new Set(device.getState().orderCalls)).toEqual(new Set(['getPrice']));
});

test('the exported file is the framed region', async () => {
    const { device } = await openFramingScreen({ state: { uploadPauseFraction: 0 } });
    await pressButton('Rotate');
    await pressButton('Next');

    await pressButton(CHECKOUT);

    expect(Object.values(device.getState().exportedFiles)).toMatchObject([
        { assetId: 'photo', isDownsampled: false, crop: { x: 807, y: 0, w: 2419, h: 3024 } },
    ]);
});

test('a 200-megapixel photo is exported from a downsampled decode', async () => {
    const { device } = await openReviewScreen({
        photo: { width: 16320, height: 12240 },
        state: { uploadPauseFraction: 0 },
    });

    await pressButton(CHECKOUT);

    expect(Object.values(device.getState().exportedFiles)).toMatchObject([
        { isDownsampled: true, photoSize: { w: 8160, h: 6120 }, crop: { w: 7650, h: 6120 } },
    ]);
});

test('the temporary file is deleted after the upload', async () => {
    const { device } = await openReviewScreen();

    await pressButton(CHECKOUT);

    expect(device.getState().exportedFiles).toEqual({});
});

test('upload progress is shown, and announced in quarters', async () => {
    await openReviewScreen({ state: { uploadPauseFraction: 0.64 } });

    await pressButton(CHECKOUT);

    expect(screen.getByRole('progressbar')).toHaveAccessibilityValue({ now: 64 });
    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith(
        'Sending your photo… 50%'
    );
});

test.each(['Cancel', 'Back'])('%s stops the upload and keeps a draft', async (buttonName) => {
    const { device, database } = await openReviewScreen({ state: { uploadPauseFraction: 0.5 } });
    await pressButton(CHECKOUT);

    await pressButton(buttonName);
    await updateDevice(device, { uploadPauseFraction: null });

    expect(device.getState()).toMatchObject({ serverOrders: [], exportedFiles: {} });
    expect(await readOrderStatuses(database)).toEqual(['draft']);
    expect(screen.queryByRole('alert')).toBeNull();
});

test('a double tap creates one order', async () => {
    const { device } = await openReviewScreen();
    const button = screen.getByRole('button', { name: CHECKOUT });

    act(() => {
        fireEvent.press(button);
        fireEvent.press(button);
    });
    await advanceTime();

    expect(countCalls(device, 'createUpload')).toBe(1);
    expect(device.getState().serverOrders).toHaveLength(1);
});

test('a cloud original is downloaded before the upload', async () => {
    const { device } = await openReviewScreen({
        photo: { isInCloud: true },
        state: { cloudDownloadResult: 'pending' },
    });

    await pressButton(CHECKOUT);
    expect(screen.getByText('Getting the original…')).toBeOnTheScreen();
    await updateDevice(device, { cloudDownloadResult: 'success' });

    expect(device.getState().serverOrders).toHaveLength(1);
});

test('a cloud download can be cancelled', async () => {
    await openReviewScreen({
        photo: { isInCloud: true },
        state: { cloudDownloadResult: 'pending' },
    });
    await pressButton(CHECKOUT);

    await pressButton('Cancel');

    expect(screen.getByRole('button', { name: CHECKOUT })).toBeEnabled();
});

test('going offline disables checkout and says why', async () => {
    const { device } = await openReviewScreen();

    await updateDevice(device, { isOnline: false });

    expect(screen.getByRole('button', { name: CHECKOUT })).toBeDisabled();
    expect(screen.getByText('You’re offline. Reconnect to order.')).toBeOnTheScreen();
});

test.each([
    ['the return link', { deepLink: { url: 'perennial://orders' } }],
    ['a deleted photo', { assets: [] }],
])('Orders opens after checkout, also when %s has closed the review', async (_name, state) => {
    const { device } = await openReviewScreen();
    await pressButton(CHECKOUT);

    await updateDevice(device, state);
    await updateDevice(device, { browserUrl: null });

    expect(screen.getByText('Awaiting payment')).toBeOnTheScreen();
});

test('without a browser, the order waits in Orders', async () => {
    await openReviewScreen({ state: { isBrowserInstalled: false } });

    await pressButton(CHECKOUT);

    expect(screen.getByRole('button', { name: 'Finish checkout' })).toBeOnTheScreen();
});
