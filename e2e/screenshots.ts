import { applyColorScheme, test } from './fixtures';
import { openScreenState, screenStates } from './states';

const LAYOUT_DURATION_MS = 400;
const DEVICES = [
    { name: '390x844', width: 390, height: 844, insets: { top: 47, bottom: 34 }, textScale: 1 },
    { name: '320x568', width: 320, height: 568, insets: { top: 20, bottom: 0 }, textScale: 1 },
    { name: '430x932', width: 430, height: 932, insets: { top: 59, bottom: 34 }, textScale: 1 },
    { name: 'large-text', width: 390, height: 844, insets: { top: 47, bottom: 34 }, textScale: 2 },
];

async function emulateDevice(page, { width, height, insets, textScale }) {
    const session = await page.context().newCDPSession(page);
    await session.send('Emulation.setSafeAreaInsetsOverride', { insets });
    await page.setViewportSize({ width, height });
    await page.evaluate((scale) => {
        document.documentElement.style.fontSize = `${scale * 100}%`;
    }, textScale);
}

for (const state of screenStates) {
    test(state.name, async ({ page }) => {
        await emulateDevice(page, DEVICES[0]);
        await openScreenState(page, state);
        for (const device of DEVICES) {
            await emulateDevice(page, device);
            for (const colorScheme of ['light', 'dark']) {
                await applyColorScheme(page, colorScheme);
                await page.waitForTimeout(LAYOUT_DURATION_MS);
                await page.screenshot({
                    path: `screenshots/${state.name}.${device.name}.${colorScheme}.png`,
                });
            }
        }
    });
}
