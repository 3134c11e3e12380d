import { openDrawerScreen, pressButton, updateDevice } from '../fixtures';

const openGarden = (page) => openDrawerScreen(page, 'Garden');
const openSettings = (page) => openDrawerScreen(page, 'Settings');

export async function viewFirstMemory(page) {
    await page
        .getByRole('button', { name: /^Photo, / })
        .first()
        .click();
    await pressButton(page, 'Close');
}

async function openSubscription(page) {
    await openSettings(page);
    await page.getByRole('button', { name: /^Perennial Plus/ }).click();
}

function prepareGardenWith(deviceState) {
    return async (page) => {
        await updateDevice(page, deviceState);
        await openGarden(page);
    };
}

function preparePurchase(purchaseOutcome) {
    return async (page) => {
        await updateDevice(page, { purchaseOutcome });
        await openSubscription(page);
        await pressButton(page, 'Subscribe for $2.99 a month');
    };
}

async function switchReminderOn(page) {
    await openSettings(page);
    await page.getByRole('switch', { name: 'Remind me' }).click();
}

async function openDeleteSheet(page) {
    await openSettings(page);
    await pressButton(page, 'Delete local data');
}

export const membershipStates = [
    {
        name: 'subscription-ad-card',
        scenario: 'default',
        prepare: (page) => page.getByText('Slow Morning Coffee').first().scrollIntoViewIfNeeded(),
    },
    { name: 'garden-teaser', scenario: 'default', prepare: openGarden },
    { name: 'garden-teaser-expired', scenario: 'subscription-expired', prepare: openGarden },
    { name: 'garden-empty', scenario: 'subscriber-new', prepare: openGarden },
    {
        name: 'garden-first-petal',
        scenario: 'default',
        async prepare(page) {
            await preparePurchase('purchased')(page);
            await pressButton(page, 'Done');
            await openGarden(page);
        },
    },
    {
        name: 'garden-growing',
        scenario: 'subscriber',
        async prepare(page) {
            await openGarden(page);
            await page.getByRole('heading', { name: '67 petals' }).waitFor();
        },
    },
    { name: 'garden-cached', scenario: 'subscriber-offline', prepare: openGarden },
    { name: 'garden-large', scenario: 'garden-large', prepare: openGarden },
    { name: 'garden-shared', scenario: 'garden-shared', prepare: openGarden },
    {
        name: 'garden-petal-waiting',
        scenario: 'subscriber-offline',
        async prepare(page) {
            await updateDevice(page, { isOnline: true, isServerReachable: false });
            await viewFirstMemory(page);
            await openGarden(page);
            await page.getByText('Today’s petal is waiting to be sent').waitFor();
        },
    },
    {
        name: 'garden-offline',
        scenario: 'subscriber-new',
        prepare: prepareGardenWith({ isOnline: false }),
    },
    {
        name: 'garden-error',
        scenario: 'subscriber-new',
        prepare: prepareGardenWith({ isServerReachable: false }),
    },
    { name: 'subscription-offer', scenario: 'default', prepare: openSubscription },
    ...['purchased', 'pending', 'cancelled', 'failed'].map((outcome) => ({
        name: `subscription-${outcome}`,
        scenario: 'default',
        prepare: preparePurchase(outcome),
    })),
    {
        name: 'subscription-nothing-to-restore',
        scenario: 'default',
        async prepare(page) {
            await openSubscription(page);
            await pressButton(page, 'Restore purchases');
        },
    },
    { name: 'subscription-unavailable', scenario: 'store-unavailable', prepare: openSubscription },
    { name: 'subscription-active', scenario: 'subscriber-new', prepare: openSubscription },
    { name: 'subscription-last-known', scenario: 'subscriber-offline', prepare: openSubscription },
    { name: 'subscription-expired', scenario: 'subscription-expired', prepare: openSubscription },
    { name: 'settings-free', scenario: 'default', prepare: openSettings },
    { name: 'settings-limited-access', scenario: 'permission-limited', prepare: openSettings },
    { name: 'settings-reminder-on', scenario: 'subscriber-new', prepare: switchReminderOn },
    {
        name: 'settings-reminder-refused',
        scenario: 'notifications-denied',
        prepare: switchReminderOn,
    },
    {
        name: 'settings-reminder-time',
        scenario: 'default',
        async prepare(page) {
            await switchReminderOn(page);
            await page.getByRole('button', { name: /^Time/ }).click();
        },
    },
    {
        name: 'settings-other-region',
        scenario: 'non-us-region',
        async prepare(page) {
            await openSettings(page);
            await pressButton(page, 'Restore purchases');
            await page.getByText(/^Perennial \d/).scrollIntoViewIfNeeded();
        },
    },
    { name: 'settings-delete-confirmation', scenario: 'default', prepare: openDeleteSheet },
    {
        name: 'settings-deleted',
        scenario: 'default',
        async prepare(page) {
            await openDeleteSheet(page);
            await pressButton(page, 'Delete');
            await page.getByText('Your local data was deleted.').scrollIntoViewIfNeeded();
        },
    },
    {
        name: 'settings-privacy',
        scenario: 'default',
        async prepare(page) {
            await openSettings(page);
            await pressButton(page, 'What leaves your phone');
        },
    },
];
