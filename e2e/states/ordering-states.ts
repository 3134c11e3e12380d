import { pressButton, updateDevice } from '../fixtures';
import { openFraming, openOrders, openReview, startPuzzle, TILES } from '../ordering';

const CHECKOUT = 'Continue to checkout';
const SLOW_UPLOAD_BYTES_PER_SECOND = 20_000;

/** Builds a state whose `prepare` runs `steps` in order. A string presses the button of that name. */
function defineState(name, scenario, ...steps) {
    async function prepare(page) {
        for (const step of steps) {
            await (typeof step === 'string' ? pressButton(page, step) : step(page));
        }
    }
    return { name, scenario, prepare };
}

const setDevice = (state) => (page) => updateDevice(page, state);
const waitForText = (text) => (page) => page.getByText(text).waitFor();

const chooseLargestSize = (page) => page.getByRole('radio', { name: /^1000 pieces/ }).click();

async function throttleUploads(page) {
    const session = await page.context().newCDPSession(page);
    await session.send('Network.enable');
    await session.send('Network.emulateNetworkConditions', {
        offline: false,
        latency: 0,
        downloadThroughput: -1,
        uploadThroughput: SLOW_UPLOAD_BYTES_PER_SECOND,
    });
}

const scrollOrders = (distance) => async (page) => {
    await page.getByText('Awaiting payment').hover();
    await page.mouse.wheel(0, distance);
};

export const orderingStates = [
    defineState(
        'puzzle-entry-unavailable',
        'server-unreachable',
        startPuzzle,
        waitForText('Ordering unavailable right now')
    ),
    defineState('puzzle-size', 'default', startPuzzle),
    defineState(
        'puzzle-size-all',
        'high-resolution-photo',
        (page) => startPuzzle(page, TILES.highResolution),
        chooseLargestSize
    ),
    defineState('puzzle-size-too-small', 'default', (page) => startPuzzle(page, TILES.tooSmall)),
    defineState(
        'puzzle-photo-deleted',
        'default',
        startPuzzle,
        waitForText('Choose a size'),
        setDevice({ assets: [] })
    ),
    defineState('puzzle-framing', 'default', openFraming, 'Make the frame smaller'),
    defineState(
        'puzzle-framing-too-small',
        'default',
        (page) => openFraming(page, TILES.portrait),
        ...Array(4).fill('Make the frame smaller')
    ),
    defineState(
        'puzzle-framing-rotate-back',
        'high-resolution-photo',
        (page) => startPuzzle(page, TILES.highResolution),
        chooseLargestSize,
        'Next',
        'Rotate'
    ),
    defineState('puzzle-review', 'default', openReview),
    defineState(
        'puzzle-review-offline',
        'default',
        (page) => openReview(page, TILES.portrait),
        setDevice({ isOnline: false })
    ),
    defineState(
        'puzzle-review-downloading',
        'original-download-failure',
        openReview,
        setDevice({ cloudDownloadResult: 'pending' }),
        CHECKOUT
    ),
    defineState('puzzle-review-download-failed', 'original-download-failure', openReview, CHECKOUT),
    defineState(
        'puzzle-review-uploading',
        'default',
        openReview,
        throttleUploads,
        CHECKOUT,
        waitForText(/Sending your photo… [1-9]/)
    ),
    defineState(
        'puzzle-review-upload-failed',
        'default',
        openReview,
        (page) => page.route('**/uploads/*', (route) => route.abort()),
        CHECKOUT,
        waitForText('Couldn’t send your photo')
    ),
    defineState('orders-empty', 'default', openOrders),
    defineState('orders', 'existing-orders', openOrders),
    defineState('orders-shipped', 'existing-orders', openOrders, scrollOrders(760)),
    defineState('orders-closed', 'existing-orders', openOrders, scrollOrders(3000)),
    defineState('orders-offline', 'existing-orders', openOrders, setDevice({ isOnline: false })),
    defineState(
        'orders-update-failed',
        'existing-orders',
        setDevice({ isServerReachable: false }),
        openOrders
    ),
    defineState('orders-cancel', 'existing-orders', openOrders, 'Cancel order'),
];
