import { expect, openScenario, pressButton, test } from './fixtures';
import { scrollToBloom, viewFirstItem } from './states/memories-states';

test('a new user allows access, views a memory and gets the bloom', async ({ page }) => {
    await openScenario(page, 'first-launch');

    await pressButton(page, 'Allow photo access');
    await viewFirstItem(page);
    await scrollToBloom(page);

    await expect(page.getByRole('img', { name: 'A flower in bloom' })).toBeVisible();
    await expect(page.getByText('1 day in a row · 3 memories wait tomorrow')).toBeVisible();
});

test('the streak survives a restart', async ({ page }) => {
    await openScenario(page);
    await viewFirstItem(page);
    await expect(page.getByRole('button', { name: 'Streak, 1 day' })).toBeVisible();

    await page.reload();

    await expect(page.getByRole('button', { name: 'Streak, 1 day' })).toBeVisible();
});

test('libraryUrl loads the library of a bug report', async ({ page }) => {
    await page.clock.setFixedTime('2027-03-14T12:00:00-04:00');
    const record = {
        id: 'a1',
        uri: '/missing.jpg',
        filename: 'IMG-20220314-WA0003.jpg',
        mediaType: 'image',
        width: 0,
        height: null,
        creationTime: null,
        modificationTime: Date.parse('2025-09-01T16:00Z'),
    };
    await page.route(
        (url) => url.pathname === '/library.json',
        (route) => route.fulfill({ json: [record] })
    );

    await page.goto('/?libraryUrl=/library.json');

    await expect(page.getByRole('button', { name: 'Photo, 5 years ago, 1 of 1' })).toBeVisible({
        timeout: 100_000,
    });
});
