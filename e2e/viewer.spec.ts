import { expect, openScenario, pressButton, test } from './fixtures';
import { dragFinger, pinchFingers } from './touch';

const PHOTO = 'Photo, 2 years ago, 1 of 3';
const LIVE_PHOTO = 'Live photo, 2 years ago, 2 of 3';
const VIDEO = 'Video, 2 years ago, 3 of 3';
const SCREEN_WIDTH = 390;
const SCREEN_HEIGHT = 844;
const CENTER = [195, 422];

function getStage(page, name) {
    return page.getByRole('img', { name });
}

function getFirstPageBox(page) {
    return page.getByTestId('media-page').first().boundingBox();
}

function expectZoomScale(page, scale) {
    return expect
        .poll(async () => (await getFirstPageBox(page)).width / SCREEN_WIDTH)
        .toBeCloseTo(scale, 1);
}

async function openViewer(page, tileName = PHOTO) {
    await openScenario(page);
    await page.getByRole('button', { name: tileName }).first().click();
    await expect(page.getByTestId('stage-clip')).toHaveCSS('height', `${SCREEN_HEIGHT}px`);
}

function swipeLeft(page) {
    return dragFinger(page, [340, 422], [40, 422]);
}

function getVideoTime(page) {
    return page.locator('video').evaluate((video) => video.currentTime);
}

test('a swipe opens the next item', async ({ page }) => {
    await openViewer(page);

    await swipeLeft(page);

    await expect(getStage(page, LIVE_PHOTO)).toBeVisible();
});

test('a mouse drag opens the next item', async ({ page }) => {
    await openViewer(page);

    await page.mouse.move(340, 422);
    await page.mouse.down();
    await page.mouse.move(40, 422, { steps: 12 });
    await page.mouse.up();

    await expect(getStage(page, LIVE_PHOTO)).toBeVisible();
});

test('a pinch zooms to at most 5×', async ({ page }) => {
    await openViewer(page);

    await pinchFingers(page, CENTER, 30, 360);

    await expectZoomScale(page, 5);
});

test('a drag pans a zoomed photo instead of changing the item', async ({ page }) => {
    await openViewer(page);
    await pinchFingers(page, CENTER, 30, 360);
    await expectZoomScale(page, 5);
    const { x: startX } = await getFirstPageBox(page);

    await expect(async () => {
        await swipeLeft(page);
        expect((await getFirstPageBox(page)).x).toBeLessThan(startX - 200);
    }).toPass();

    await expect(getStage(page, PHOTO)).toBeVisible();
});

test('a swipe works again after pinching back out', async ({ page }) => {
    await openViewer(page);
    await getStage(page, PHOTO).dblclick();
    await expectZoomScale(page, 2.5);
    await pinchFingers(page, CENTER, 360, 30);
    await expectZoomScale(page, 1);

    await expect(async () => {
        await swipeLeft(page);
        await expect(getStage(page, LIVE_PHOTO)).toBeVisible({ timeout: 2000 });
    }).toPass();
});

test('a second double tap zooms back out', async ({ page }) => {
    await openViewer(page);
    await getStage(page, PHOTO).dblclick();
    await expectZoomScale(page, 2.5);

    await getStage(page, PHOTO).dblclick();

    await expectZoomScale(page, 1);
});

test('a tap hides the controls', async ({ page }) => {
    await openViewer(page);

    await getStage(page, PHOTO).tap();

    await expect(page.getByText('Share', { exact: true })).toBeHidden();
});

test('a drag down closes the Viewer', async ({ page }) => {
    await openViewer(page);

    await dragFinger(page, [195, 300], [205, 620]);

    await expect(getStage(page, PHOTO)).toBeHidden();
    await expect(page.getByRole('button', { name: 'Open menu' })).toBeVisible();
});

test('a cancelled drag down returns the photo to its position', async ({ page }) => {
    await openViewer(page);
    const restingBox = await getFirstPageBox(page);

    await dragFinger(page, [195, 300], [195, 350], { holdMs: 300 });

    await expect.poll(() => getFirstPageBox(page)).toEqual(restingBox);
});

test('a long press plays a live photo once', async ({ page }) => {
    await openViewer(page, LIVE_PHOTO);

    const press = dragFinger(page, CENTER, CENTER, { holdMs: 600 });

    await expect(page.getByRole('button', { name: 'Stop live photo' })).toBeVisible();
    await press;
    await expect(page.locator('video')).toHaveCount(0);
});

test('the scrubber seeks a paused video', async ({ page }) => {
    await openViewer(page, VIDEO);
    await expect(page.getByRole('button', { name: 'Play', exact: true })).toBeVisible();
    const { x, y, width, height } = await page.getByRole('slider').boundingBox();

    await dragFinger(page, [x + 4, y + height / 2], [x + width * 0.8, y + height / 2]);

    await expect.poll(() => getVideoTime(page)).toBeGreaterThan(1);
});

test('Share opens the share sheet', async ({ page }) => {
    await openViewer(page);

    await pressButton(page, 'Share');

    await expect(page.getByRole('dialog', { name: 'Share sheet' })).toBeVisible();
});

for (const reducedMotion of ['no-preference', 'reduce']) {
    test(`the menu opens again after each way of closing it (${reducedMotion})`, async ({
        page,
    }) => {
        await page.emulateMedia({ reducedMotion });
        await openViewer(page);
        const menu = page.getByRole('dialog', { name: 'This photo' });
        const closeActions = [
            () => pressButton(page, 'Close'),
            () => page.touchscreen.tap(195, 200),
            async () => dragFinger(page, [195, (await menu.boundingBox()).y + 30], [195, 840]),
            () => pressButton(page, 'Hide this memory'),
        ];

        for (const closeMenu of closeActions) {
            await pressButton(page, 'More options');
            await expect(menu).toBeInViewport({ ratio: 0.99 });
            await closeMenu();
            await expect(page.getByText('It stays in your photo library')).toHaveCount(0);
        }
    });
}

test('Undo brings back a hidden day', async ({ page }) => {
    await openViewer(page);
    await pressButton(page, 'More options');
    await pressButton(page, 'Hide this whole day');
    await expect(getStage(page, /4 years ago, 1 of/)).toBeVisible();

    await pressButton(page, 'Undo');

    await expect(getStage(page, PHOTO)).toBeVisible();
});
