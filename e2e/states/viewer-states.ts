import { openDrawerScreen, pressButton, updateDevice } from '../fixtures';

const PHOTO = 'Photo, 2 years ago, 1 of 3';
const LIVE_PHOTO = 'Live photo, 2 years ago, 2 of 3';
const VIDEO = 'Video, 2 years ago, 3 of 3';
const MENU = 'More options';

function pressButtons(...names) {
    return async (page) => {
        for (const name of names) await pressButton(page, name);
    };
}

/** The Viewer loads its own day only when the date has changed since Today rendered the tile. */
function openAfterMidnight(deviceState) {
    return async (page) => {
        const tile = page.getByRole('button', { name: PHOTO, exact: true });
        await tile.waitFor();
        await updateDevice(page, deviceState);
        await tile.evaluate((element) => {
            const getRealTime = Date.now;
            Date.now = () => getRealTime() + 24 * 60 * 60 * 1000;
            element.click();
        });
    };
}

async function openHiddenMemories(page) {
    await openDrawerScreen(page, 'Settings');
    await page.getByRole('button', { name: /^Hidden memories/ }).click();
}

export const viewerStates = [
    { name: 'viewer-photo', scenario: 'default', prepare: pressButtons(PHOTO) },
    { name: 'viewer-live-photo', scenario: 'default', prepare: pressButtons(LIVE_PHOTO) },
    { name: 'viewer-video', scenario: 'default', prepare: pressButtons(VIDEO) },
    {
        name: 'viewer-zoomed',
        scenario: 'default',
        async prepare(page) {
            await pressButton(page, PHOTO);
            await page.getByRole('img', { name: PHOTO }).dblclick();
        },
    },
    {
        name: 'viewer-controls-hidden',
        scenario: 'default',
        async prepare(page) {
            await pressButton(page, PHOTO);
            await page.getByRole('img', { name: PHOTO }).tap();
        },
    },
    {
        name: 'viewer-busy-day',
        scenario: 'busy-day',
        prepare: (page) =>
            page
                .getByRole('button', { name: /3 years ago/ })
                .nth(2)
                .click(),
    },
    { name: 'viewer-share', scenario: 'default', prepare: pressButtons(PHOTO, 'Share') },
    { name: 'viewer-menu', scenario: 'default', prepare: pressButtons(PHOTO, MENU) },
    {
        name: 'viewer-undo',
        scenario: 'default',
        prepare: pressButtons(PHOTO, MENU, 'Hide this memory'),
    },
    {
        name: 'viewer-nothing-left',
        scenario: 'busy-day',
        async prepare(page) {
            await page
                .getByRole('button', { name: /3 years ago/ })
                .first()
                .click();
            await pressButtons(MENU, 'Hide this whole day')(page);
            await page.getByText('Nothing left on this day').waitFor();
        },
    },
    {
        name: 'viewer-assets-deleted',
        scenario: 'default',
        async prepare(page) {
            await pressButton(page, PHOTO);
            await updateDevice(page, { assets: [] });
            await page.getByText('Nothing left on this day').waitFor();
        },
    },
    {
        name: 'viewer-loading',
        scenario: 'default',
        prepare: openAfterMidnight({ isLibraryStalled: true }),
    },
    {
        name: 'viewer-day-error',
        scenario: 'default',
        prepare: openAfterMidnight({ isLibraryFailing: true }),
    },
    { name: 'viewer-cloud-only', scenario: 'cloud-only-offline', prepare: pressButtons(PHOTO) },
    { name: 'viewer-photo-error', scenario: 'unreadable-media', prepare: pressButtons(PHOTO) },
    { name: 'viewer-video-error', scenario: 'unreadable-media', prepare: pressButtons(VIDEO) },
    { name: 'hidden-empty', scenario: 'default', prepare: openHiddenMemories },
    { name: 'hidden-list', scenario: 'hidden-memories', prepare: openHiddenMemories },
    {
        name: 'hidden-date-range',
        scenario: 'hidden-memories',
        async prepare(page) {
            await openHiddenMemories(page);
            await page.getByRole('button', { name: 'Show preview' }).first().click();
            await pressButtons('From: Choose', 'Previous year', 'Done')(page);
        },
    },
];
