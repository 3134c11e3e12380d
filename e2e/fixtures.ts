import { test as baseTest, expect } from '@playwright/test';
import { palettes } from '../theme/colors';

export { expect };

// Chromium logs the requests that tests make fail, and Reanimated logs that motion is reduced.
const EXPECTED_NOTICE_PATTERN = /^(Failed to load resource|\[Reanimated\] Reduced motion setting)/;

/** Fails each test during which the page throws or logs a warning. */
export const test = baseTest.extend({
    page: async ({ page }, use) => {
        const errorMessages = [];
        page.on('pageerror', (error) => errorMessages.push(error.message));
        page.on('console', (message) => {
            const isProblem = message.type() === 'warning' || message.type() === 'error';
            if (isProblem && !EXPECTED_NOTICE_PATTERN.test(message.text())) {
                errorMessages.push(message.text());
            }
        });
        await use(page);
        expect(errorMessages).toEqual([]);
    },
});

export async function openScenario(page, scenario = 'default') {
    await page.goto(`/?scenario=${scenario}`);
    // The first request also builds the bundle.
    await page.getByRole('heading').first().waitFor({ timeout: 100_000 });
}

export async function pressButton(page, name) {
    await page.getByRole('button', { name, exact: true }).click();
}

export async function openDrawerScreen(page, name) {
    await pressButton(page, 'Open menu');
    await page.getByRole('link', { name, exact: true }).click();
}

/** Resolves once the app has rendered in `colorScheme`. */
export async function applyColorScheme(page, colorScheme) {
    const rootThemeScope = page.locator('[style*="--color-background"]').first();
    const { background } = palettes[colorScheme];
    // The app can miss a change that arrives during a render, so each attempt makes a new one.
    await expect(async () => {
        await page.emulateMedia({ colorScheme: colorScheme === 'dark' ? 'light' : 'dark' });
        await page.evaluate(() => new Promise(requestAnimationFrame));
        await page.emulateMedia({ colorScheme });
        await page.evaluate(() => new Promise(requestAnimationFrame));
        await expect(rootThemeScope).toHaveCSS('--color-background', background, { timeout: 3000 });
    }).toPass();
}

/** Changes the fake device while the app runs. */
export async function updateDevice(page, state) {
    await page.evaluate((newState) => globalThis.fakeDevice.setState(newState), state);
}
