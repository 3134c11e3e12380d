import { screen } from '@testing-library/react-native';
import { createFakeDevice } from '@/dev/fakes/fake-device';
import { ApiError } from '@/lib/api/api-error';
import { countCalls, openReviewScreen, readOrderStatuses } from '@/test/ordering';
import {
    advanceTime,
    openDrawerScreen,
    pressButton,
    renderApp,
    updateDevice,
} from '@/test/render-app';

const CHECKOUT = 'Continue to checkout';

function expectFailure(title) {
    expect(screen.getByRole('alert')).toHaveTextContent(title, { exact: false });
}

async function expectOneUnpaidOrder({ device, database }) {
    expect(device.getState().serverOrders).toMatchObject([{ status: 'awaiting_payment' }]);
    expect(await readOrderStatuses(database)).toEqual(['awaiting_payment']);
}

/** Leaves a draft whose order exists on the server without the app knowing. */
async function loseOrderResponse() {
    const app = await openReviewScreen({ state: { lostResponses: ['createOrder'] } });
    await pressButton(CHECKOUT);
    app.device.setState({ lostResponses: [] });
    return app;
}

/** Starts the app again on a copy of the device, which the first launch can no longer change. */
function restartApp({ device, database, unmount }, state = {}) {
    const restartedDevice = createFakeDevice({ ...device.getState(), ...state });
    // A killed process runs no cleanup, so its writes must not reach the database either.
    const restartedDatabase = { ...database };
    database.runAsync = () => new Promise(() => {});
    unmount();
    return renderApp({ device: restartedDevice, database: restartedDatabase });
}

test.each([
    ['createUpload', 'Ordering unavailable right now'],
    ['uploadFile', 'Couldn’t send your photo'],
    ['createOrder', 'Ordering unavailable right now'],
])('a lost %s response leaves one draft, and a retry one order', async (call, title) => {
    const app = await openReviewScreen({ state: { lostResponses: [call] } });

    await pressButton(CHECKOUT);
    expectFailure(title);
    expect(await readOrderStatuses(app.database)).toEqual(['draft']);

    app.device.setState({ lostResponses: [] });
    await pressButton('Retry');
    await expectOneUnpaidOrder(app);
});

test.each([
    ['the draft', /INSERT OR REPLACE INTO puzzle_orders/],
    ['the uploading status', /SET status = 'uploading'/],
    ['the upload key', /SET upload_key/],
    ['the draft status', /SET status = 'draft'/],
    ['the order', /SET status = 'awaiting_payment'/],
])('a failed write of %s is reported, and a retry makes one order', async (_name, pattern) => {
    const app = await openReviewScreen();
    app.database.failurePattern = pattern;

    await pressButton(CHECKOUT);
    expectFailure('Couldn’t save your order');
    expect(app.device.getState()).toMatchObject({ browserUrl: null, exportedFiles: {} });

    app.database.failurePattern = null;
    await pressButton('Retry');
    await expectOneUnpaidOrder(app);
});

test('a retry does not upload a photo that the server has', async () => {
    const { device } = await loseOrderResponse();

    await pressButton('Retry');

    expect(countCalls(device, 'uploadFile')).toBe(1);
});

test('a retry uploads again when the server has deleted the upload', async () => {
    const app = await loseOrderResponse();
    app.device.setState({ serverOrders: [], serverUploads: {} });

    await pressButton('Retry');

    expect(countCalls(app.device, 'uploadFile')).toBe(2);
    await expectOneUnpaidOrder(app);
});

test('a new framing after a lost response cancels the first order', async () => {
    const { device } = await loseOrderResponse();

    for (const name of ['Back', 'Rotate', 'Next', CHECKOUT]) await pressButton(name);

    expect(device.getState().serverOrders).toMatchObject([
        { orientation: 'portrait', status: 'awaiting_payment' },
        { orientation: 'landscape', status: 'cancelled' },
    ]);
});

test('leaving while the order is created, then checking out again, makes one order', async () => {
    const app = await openReviewScreen();
    const { orderService } = app.services;
    const { createOrder } = orderService;
    jest.spyOn(orderService, 'createOrder').mockImplementationOnce(async (request) => {
        await new Promise((resolve) => setTimeout(resolve, 10_000));
        return createOrder(request);
    });
    await pressButton(CHECKOUT);
    await pressButton('Back');
    await advanceTime(10_000);

    await pressButton('Next');
    await pressButton(CHECKOUT);

    await expectOneUnpaidOrder(app);
});

test('after a lost response and a restart, Orders turns the draft into its order', async () => {
    const app = await restartApp(await loseOrderResponse());

    await openDrawerScreen('Orders');

    await expectOneUnpaidOrder(app);
});

test('a draft that a sync turns into its order after it was resumed is not ordered twice', async () => {
    const app = await restartApp(await loseOrderResponse());
    let finishSync = null;
    const response = new Promise((resolve) => {
        finishSync = resolve;
    });
    jest.spyOn(app.services.orderService, 'listOrders').mockReturnValueOnce(response);
    await openDrawerScreen('Orders');
    await pressButton('Resume order');
    finishSync(app.device.getState().serverOrders);
    await advanceTime();

    await pressButton(CHECKOUT);

    await expectOneUnpaidOrder(app);
});

test('an app killed during the upload restarts with a draft that can be resumed', async () => {
    const firstLaunch = await openReviewScreen({ state: { uploadPauseFraction: 0.5 } });
    await pressButton(CHECKOUT);
    expect(await readOrderStatuses(firstLaunch.database)).toEqual(['uploading']);

    const app = await restartApp(firstLaunch, { uploadPauseFraction: null });
    expect(await readOrderStatuses(app.database)).toEqual(['draft']);
    expect(app.device.getState().exportedFiles).toEqual({});

    await openDrawerScreen('Orders');
    await pressButton('Resume order');
    await pressButton(CHECKOUT);
    await expectOneUnpaidOrder(app);
});

test('a retry after an expired upload URL requests a new one', async () => {
    const app = await openReviewScreen();
    const uploadFile = jest.spyOn(app.services.printFiles, 'uploadFile');
    uploadFile.mockRejectedValueOnce(new ApiError(403, 'upload_url_expired'));
    await pressButton(CHECKOUT);

    await pressButton('Retry');

    const [firstUrl, secondUrl] = uploadFile.mock.calls.map(([, uploadUrl]) => uploadUrl);
    expect(secondUrl).not.toBe(firstUrl);
    await expectOneUnpaidOrder(app);
});

test('an upload without progress for a minute fails', async () => {
    await openReviewScreen({ state: { uploadPauseFraction: 0.5 } });
    await pressButton(CHECKOUT);

    await advanceTime(61_000);

    expectFailure('Couldn’t send your photo');
});

test.each(['failure', 'pending'])(
    'a cloud download that ends in %s is reported',
    async (cloudDownloadResult) => {
        await openReviewScreen({ photo: { isInCloud: true }, state: { cloudDownloadResult } });
        await pressButton(CHECKOUT);

        await advanceTime(121_000);

        expectFailure("Couldn't get the full-quality photo");
    }
);

test('a file over 50 MB is not sent', async () => {
    const { device } = await openReviewScreen({ state: { exportedByteCount: 50 * 2 ** 20 + 1 } });

    await pressButton(CHECKOUT);

    expectFailure('This photo is too large to send');
    expect(countCalls(device, 'createUpload')).toBe(0);
});

test('resolution_too_low names the cause and leads back to the sizes', async () => {
    const { services } = await openReviewScreen();
    const error = new ApiError(422, 'resolution_too_low');
    jest.spyOn(services.orderService, 'createOrder').mockRejectedValue(error);

    await pressButton(CHECKOUT);
    expectFailure('Photo resolution too low for this size');

    await pressButton('Change size or framing');
    expect(screen.getByRole('heading', { name: 'Choose a size' })).toBeOnTheScreen();
});

test('a photo deleted during the export is named as the cause', async () => {
    const { services } = await openReviewScreen();
    jest.spyOn(services.printFiles, 'exportCrop').mockImplementation(async () => {
        jest.spyOn(services.photoLibrary, 'getAsset').mockResolvedValue(null);
        throw new Error('Image not found');
    });

    await pressButton(CHECKOUT);

    expectFailure('This photo is no longer available');
});

test('a photo that was resized after framing must be framed again', async () => {
    const { device } = await openReviewScreen();
    const [asset] = device.getState().assets;
    await updateDevice(device, { assets: [{ ...asset, width: 3024, height: 4032 }] });

    await pressButton(CHECKOUT);

    expectFailure('This photo has been edited');
});
