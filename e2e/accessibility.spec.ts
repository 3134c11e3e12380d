import AxeBuilder from '@axe-core/playwright';
import { applyColorScheme, expect, test } from './fixtures';
import { openScreenState, screenStates } from './states';

async function findSevereViolations(page) {
    const { violations } = await new AxeBuilder({ page }).analyze();
    return violations
        .filter(({ impact }) => impact === 'serious' || impact === 'critical')
        .flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id}: ${html}`));
}

for (const state of screenStates) {
    test(`${state.name} has no serious or critical axe violation`, async ({ page }) => {
        await openScreenState(page, state);

        for (const colorScheme of ['light', 'dark']) {
            await applyColorScheme(page, colorScheme);
            await expect.poll(() => findSevereViolations(page), { timeout: 15_000 }).toEqual([]);
        }
    });
}
