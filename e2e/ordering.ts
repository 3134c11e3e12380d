import { openDrawerScreen, pressButton } from './fixtures';

/** Today's tiles in the sample library. */
export const TILES = {
    /** dogs-in-park.jpg, 2800×2100 */
    landscape: 'Photo, 5 years ago, 1 of 2',
    /** dogs-on-roots.jpg, 1024×768 */
    tooSmall: 'Photo, 5 years ago, 2 of 2',
    /** dogs-at-window.jpg, 2056×3088 */
    portrait: 'Photo, 2 years ago, 1 of 3',
    /** nuthatch.jpg, 5600×3150, in the scenario high-resolution-photo */
    highResolution: 'Photo, 3 years ago, 1 of 1',
};

export async function startPuzzle(page, tileName = TILES.landscape) {
    const tile = page.getByRole('button', { name: tileName, exact: true });
    // The list mounts a section only when it is near the viewport.
    await page.mouse.move(195, 400);
    while (!(await tile.count())) {
        await page.mouse.wheel(0, 300);
        await page.waitForTimeout(200);
    }
    await tile.click();
    await pressButton(page, 'More options');
    await pressButton(page, 'Order a Puzzle');
}

export async function openFraming(page, tileName) {
    await startPuzzle(page, tileName);
    await pressButton(page, 'Next');
    await page.getByRole('slider', { name: 'Frame' }).waitFor();
}

export async function openReview(page, tileName) {
    await openFraming(page, tileName);
    await pressButton(page, 'Next');
}

export async function openOrders(page) {
    await openDrawerScreen(page, 'Orders');
}
