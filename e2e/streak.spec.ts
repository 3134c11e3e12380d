import { expect, openDrawerScreen, openScenario, pressButton, test } from './fixtures';

test('a new user grants access, views a memory and keeps the streak after a reload', async ({
    page,
}) => {
    await openScenario(page, 'first-launch');
    await pressButton(page, 'Allow photo access');
    await page
        .getByRole('button', { name: /^Photo, / })
        .first()
        .click();
    await pressButton(page, 'Close');
    await expect(page.getByRole('button', { name: 'Streak, 1 day' })).toBeVisible();

    await page.reload();
    await openDrawerScreen(page, 'Streak');

    await expect(page.getByLabel('Current streak: 1 day')).toBeVisible();
    await expect(page.getByRole('button', { name: /\d{4}, visited$/ })).toHaveCount(1);
});

test('a calendar day is 44 points wide on a 320-point screen', async ({ page }) => {
    await page.setViewportSize({ width: 320, height: 568 });
    await openScenario(page);
    await openDrawerScreen(page, 'Streak');

    const { width } = await page.getByRole('button', { name: /^\w+ 1, \d{4}$/ }).boundingBox();

    expect(width).toBeGreaterThanOrEqual(44);
});
