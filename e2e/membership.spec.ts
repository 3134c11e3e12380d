import {
    expect,
    openDrawerScreen,
    openScenario,
    pressButton,
    test,
    updateDevice,
} from './fixtures';
import { viewFirstMemory } from './states/membership-states';

/** Returns a live list of the requests that go anywhere but the preview, as "METHOD /path". */
function recordServerRequests(page, baseURL) {
    const requests = [];
    page.on('request', (request) => {
        const { origin, protocol, pathname } = new URL(request.url());
        if (protocol.startsWith('http') && origin !== baseURL) {
            requests.push(`${request.method()} ${pathname}`);
        }
    });
    return requests;
}

test('subscribing removes the ads and plants the first petal', async ({ page }) => {
    await openScenario(page);
    await page.getByRole('button', { name: 'Remove ads' }).first().click();

    await pressButton(page, 'Subscribe for $2.99 a month');
    await pressButton(page, 'Done');

    await expect(page.getByText('Advertisement')).toHaveCount(0);
    await openDrawerScreen(page, 'Garden');
    await expect(page.getByRole('heading', { name: '1 petal' })).toBeVisible();
});

test('an offline visit reaches the real server once, also across a restart', async ({
    page,
    baseURL,
}) => {
    const requests = recordServerRequests(page, baseURL);
    await openScenario(page, 'subscriber-new');
    await updateDevice(page, { isOnline: false });
    await viewFirstMemory(page);
    await openDrawerScreen(page, 'Garden');

    await updateDevice(page, { isOnline: true });
    await expect(page.getByText('Today’s petal is in')).toBeVisible();
    await openScenario(page, 'subscriber-new');
    await openDrawerScreen(page, 'Garden');

    await expect(page.getByRole('heading', { name: '1 petal' })).toBeVisible();
    expect(requests.filter((request) => request === 'POST /petals')).toHaveLength(1);
});

test('deleting local data empties the app for good and keeps the garden', async ({ page }) => {
    await openScenario(page, 'subscriber-new');
    await viewFirstMemory(page);
    await openDrawerScreen(page, 'Settings');
    const reminderSwitch = page.getByRole('switch', { name: 'Remind me' });
    await reminderSwitch.click();
    await expect(reminderSwitch).toBeChecked();

    await pressButton(page, 'Delete local data');
    await pressButton(page, 'Delete');
    await expect(page.getByText('Your local data was deleted.')).toBeVisible();
    await openScenario(page, 'subscriber-new');

    await expect(page.getByRole('button', { name: 'Streak, 0 days' })).toBeVisible();
    await openDrawerScreen(page, 'Settings');
    await expect(reminderSwitch).not.toBeChecked();
    await openDrawerScreen(page, 'Garden');
    await expect(page.getByRole('heading', { name: '1 petal' })).toBeVisible();
});

test('a free user who visits every screen and never orders sends no request', async ({
    page,
    baseURL,
}) => {
    const requests = recordServerRequests(page, baseURL);
    await openScenario(page, 'first-launch');

    await pressButton(page, 'Allow photo access');
    await viewFirstMemory(page);
    for (const name of ['Streak', 'Orders', 'Garden']) await openDrawerScreen(page, name);
    await pressButton(page, 'Get Perennial Plus');
    await pressButton(page, 'Restore purchases');
    await pressButton(page, 'Close');
    await openDrawerScreen(page, 'Settings');
    await page.getByRole('switch', { name: 'Remind me' }).click();
    await pressButton(page, 'Hidden memories, None');
    await pressButton(page, 'Back');
    await pressButton(page, 'What leaves your phone');
    await expect(page.getByRole('heading', { name: 'Privacy' })).toBeVisible();

    expect(requests).toEqual([]);
});
