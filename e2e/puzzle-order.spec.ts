import sharp from 'sharp';
import { expect, openScenario, pressButton, test } from './fixtures';
import { openFraming, openOrders, openReview } from './ordering';
import { dragFinger, pinchFingers } from './touch';

const ORIGINAL_PATH = 'dev/sample-library/dogs-in-park.jpg';
const ORIGINAL_HEIGHT = 2100;
/** Two JPEG encodings change a channel by about 1 of 255; a shift of one pixel, by about 5. */
const MAX_MEAN_DIFFERENCE = 2;

async function measureMeanDifference(firstImage, secondImage) {
    const [first, second] = await Promise.all(
        [firstImage, secondImage].map((image) => image.raw().toBuffer())
    );
    expect(first.length).toBe(second.length);
    const total = first.reduce((sum, value, index) => sum + Math.abs(value - second[index]), 0);
    return total / first.length;
}

/** Pinches the frame smaller, then drags it against the photo's bottom left corner. */
async function frameBottomLeft(page) {
    const { x, y, width, height } = await page.getByRole('slider', { name: 'Frame' }).boundingBox();
    const [centerX, centerY] = [x + width / 2, y + height / 2];
    await pinchFingers(page, [centerX, centerY], 360, 284);
    await dragFinger(page, [centerX, centerY], [centerX - 120, centerY + 120]);
}

/** The region of the original that the Review screen shows, in the original's pixels. */
async function readPreviewRegion(page) {
    const preview = page.getByRole('img', { name: /puzzle$/ });
    const visible = await preview.boundingBox();
    const photo = await preview.locator('img').first().boundingBox();
    const scale = ORIGINAL_HEIGHT / photo.height;
    return {
        x: (visible.x - photo.x) * scale,
        y: (visible.y - photo.y) * scale,
        w: visible.width * scale,
        h: visible.height * scale,
    };
}

async function openStore(page, buttonName) {
    const popup = page.waitForEvent('popup', { timeout: 60_000 });
    await pressButton(page, buttonName);
    return popup;
}

async function payInStore(store) {
    await store.getByLabel('Full name').fill('Robin Gardner');
    await store.getByLabel('Street address').fill('12 Alder Lane');
    await store.getByLabel('City').fill('Portland');
    await store.getByLabel('State').selectOption('OR');
    await store.getByLabel('ZIP code').fill('97201');
    await pressButton(store, 'Pay $39.99');
    await expect(store.getByRole('heading', { name: 'Payment received' })).toBeVisible();
}

test('a framed photo is stored at full resolution, paid for and delivered', async ({ page }) => {
    await openScenario(page);
    await openFraming(page);
    await frameBottomLeft(page);
    await pressButton(page, 'Next');
    const previewRegion = await readPreviewRegion(page);

    const orderRequest = page.waitForRequest(
        (request) => request.method() === 'POST' && request.url().endsWith('/orders')
    );
    const store = await openStore(page, 'Continue to checkout');
    const { crop } = (await orderRequest).postDataJSON();
    expect(crop).toMatchObject({ x: 0, y: ORIGINAL_HEIGHT - crop.h });
    expect(crop.h).toBeLessThan(ORIGINAL_HEIGHT - 100);
    for (const key of ['x', 'y', 'w', 'h']) expect(previewRegion[key]).toBeCloseTo(crop[key], 0);

    await payInStore(store);
    const photoResponse = await page.request.get(store.url().replace('/checkout', '/photo'));
    const storedImage = sharp(await photoResponse.body());
    const { exif, width, height } = await storedImage.metadata();
    expect({ exif, width, height }).toEqual({ exif: undefined, width: crop.w, height: crop.h });
    const framedRegion = sharp(ORIGINAL_PATH).extract({ left: crop.x, top: crop.y, width, height });
    expect(await measureMeanDifference(storedImage, framedRegion)).toBeLessThan(
        MAX_MEAN_DIFFERENCE
    );

    await store.getByRole('link', { name: 'Open fulfilment page' }).click();
    await pressButton(store, 'Start printing');
    await pressButton(store, 'Mark as shipped');
    await expect(store.getByRole('button', { name: 'Mark as delivered' })).toBeVisible();
    await store.close();
    await expect(page.getByRole('img', { name: 'Shipped, step 3 of 4' })).toBeVisible();
    await expect(page.getByText(/^We delete our copy of your photo on/)).toBeVisible();

    const tracking = await openStore(page, 'Track package');
    await pressButton(tracking, 'Mark as delivered');
    await expect(tracking.getByText('This puzzle has been delivered.')).toBeVisible();
    await pressButton(page, 'Refresh orders');
    await expect(page.getByRole('img', { name: 'Delivered, step 4 of 4' })).toBeVisible();
});

test('a lost response and a reload leave one order, which can be paid', async ({ page }) => {
    await openScenario(page);
    await openReview(page);
    await page.route('**/orders', async (route) => {
        await route.fetch();
        await route.abort();
    });
    await pressButton(page, 'Continue to checkout');
    await expect(page.getByText('Ordering unavailable right now')).toBeVisible();
    await page.unroute('**/orders');

    await openScenario(page);
    await openOrders(page);
    const store = await openStore(page, 'Finish checkout');
    await payInStore(store);
    await store.close();

    await expect(page.getByRole('img', { name: 'Paid, step 1 of 4' })).toBeVisible();
    await expect(page.getByText('252 pieces')).toHaveCount(1);
});

test('the existing-orders scenario lists its orders without the server', async ({ page }) => {
    await page.route(/\/(price|uploads|orders)(\?|$)/, (route) => route.abort());
    await openScenario(page, 'existing-orders');

    await openOrders(page);

    await expect(page.getByText('Awaiting payment')).toBeVisible();
    await expect(page.getByText('Couldn’t check for updates.')).toBeVisible();
});

test('at 200% text, the four steps of an order form two equal rows', async ({ page }) => {
    await openScenario(page, 'existing-orders');
    await openOrders(page);
    const progress = page.getByRole('img', { name: 'Paid, step 1 of 4' });
    await progress.waitFor();

    await page.addStyleTag({ content: 'html { font-size: 200% }' });

    const [paid, printing, shipped, delivered] = await Promise.all(
        ['Paid', 'Printing', 'Shipped', 'Delivered'].map((label) =>
            progress.getByText(label).last().boundingBox()
        )
    );
    expect([shipped.x, delivered.x]).toEqual([paid.x, printing.x]);
});
