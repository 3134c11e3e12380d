import { screen } from '@testing-library/react-native';
import { insertHiddenEntry } from '@/features/hidden/hidden-repository';
import {
    ACTIVE_STATUS,
    buildThreeYears,
    pressSubscribe,
    renderSubscriberApp,
} from '@/test/membership';
import {
    openDrawerScreen,
    pressButton,
    pressElement,
    renderApp,
    updateDevice,
} from '@/test/render-app';
import { openTestDatabase } from '@/test/test-database';

async function renderSettings(state = {}, options = {}) {
    const app = await renderApp({ state, ...options });
    await openDrawerScreen('Settings');
    return app;
}

test('the photo access row opens the system settings', async () => {
    const { device } = await renderSettings();

    await pressButton('Photo access, All photos');

    expect(device.getState().systemSettingsOpenCount).toBe(1);
});

test('under limited access the selection can be changed', async () => {
    const { device } = await renderSettings({ photoAccess: 'limited', unselectedAssetIds: ['a'] });

    await pressButton('Change selection');

    expect(device.getState().unselectedAssetIds).toEqual([]);
});

test('under full access there is no selection to change', async () => {
    await renderSettings();

    expect(screen.queryByRole('button', { name: 'Change selection' })).toBeNull();
});

test.each([
    [{}, 'Available in the US', /where puzzles ship/],
    [{ isOnline: false }, 'Offline', /Reconnect to order/],
    [{ regionCode: 'DE' }, 'Not available', /region settings say DE/],
    [{ regionCode: null }, 'Not available', /name no country/],
])('the country check for %j reads "%s" with its reason', async (state, status, reason) => {
    await renderSettings(state);

    expect(screen.getByText(status)).toBeOnTheScreen();
    expect(screen.getByText(reason)).toBeOnTheScreen();
});

test('restoring purchases updates the subscription row', async () => {
    const { device } = await renderSettings();
    await updateDevice(device, { storeSubscription: ACTIVE_STATUS });

    await pressButton('Restore purchases');

    expect(screen.getByRole('button', { name: 'Perennial Plus, Active' })).toBeOnTheScreen();
});

test('the result of an empty restore is gone after subscribing', async () => {
    await renderSettings();
    await pressButton('Restore purchases');

    await pressButton(/^Perennial Plus/);
    await pressSubscribe();
    await pressButton('Done');

    expect(screen.getByRole('button', { name: 'Perennial Plus, Active' })).toBeOnTheScreen();
    expect(screen.queryByText(/^No active subscription/)).toBeNull();
});

test('the version is shown', async () => {
    await renderSettings({}, { services: { appVersion: '2.4.1' } });

    expect(screen.getByText('Perennial 2.4.1')).toBeOnTheScreen();
});

test('the privacy page says when a photo leaves the phone', async () => {
    await renderSettings();

    await pressButton('What leaves your phone');

    expect(screen.getByText(/sends that one cropped photo/)).toBeOnTheScreen();
});

describe('Delete local data', () => {
    const HIDDEN_RANGE = { assetId: null, startDate: '2025-01-10', endDate: '2025-01-10' };

    async function openConfirmation() {
        const database = await openTestDatabase();
        await insertHiddenEntry(database, HIDDEN_RANGE);
        const app = await renderSettings({ assets: buildThreeYears() }, { database });
        await pressElement(screen.getByRole('switch', { name: 'Remind me' }));
        await pressButton('Delete local data');
        return app;
    }

    test('cancelling deletes nothing', async () => {
        await openConfirmation();

        await pressButton('Cancel');

        expect(screen.getByRole('button', { name: 'Hidden memories, 1' })).toBeOnTheScreen();
    });

    test('confirming resets the open screen', async () => {
        await openConfirmation();

        await pressButton('Delete');

        expect(screen.getByText('Your local data was deleted.')).toBeOnTheScreen();
        expect(screen.getByRole('button', { name: 'Hidden memories, None' })).toBeOnTheScreen();
        expect(screen.getByRole('switch', { name: 'Remind me' })).not.toBeChecked();
    });

    test('the success notice is gone when Settings is opened again', async () => {
        await openConfirmation();
        await pressButton('Delete');

        await openDrawerScreen('Today');
        await openDrawerScreen('Settings');

        expect(screen.queryByText('Your local data was deleted.')).toBeNull();
    });

    test('confirming cancels the reminders and clears the image caches', async () => {
        const { device } = await openConfirmation();
        expect(device.getState().scheduledReminders).not.toEqual([]);

        await pressButton('Delete');

        expect(device.getState()).toMatchObject({
            scheduledReminders: [],
            imageCacheClearCount: 1,
        });
    });

    test('confirming deletes the temporary copies of photos', async () => {
        const { device } = await openConfirmation();
        await updateDevice(device, {
            shareCopyCount: 2,
            exportedFiles: { 'file:///crop.jpg': {} },
        });

        await pressButton('Delete');

        expect(device.getState().shareCopyCount).toBe(0);
        expect(device.getState().exportedFiles).toEqual({});
    });

    test('hidden memories show again', async () => {
        await openConfirmation();

        await pressButton('Delete');
        await openDrawerScreen('Today');

        expect(screen.getByRole('button', { name: /^Photo, 2 years ago/ })).toBeOnTheScreen();
    });

    test('a failed write is reported, and the reminders stay', async () => {
        const { device, database } = await openConfirmation();
        database.failurePattern = /DELETE FROM/;

        await pressButton('Delete');

        expect(screen.getByRole('alert')).toHaveTextContent(/Nothing was removed/);
        expect(device.getState().scheduledReminders).not.toEqual([]);
    });

    test('an offline subscriber stays subscribed', async () => {
        await renderSubscriberApp({ state: { isOnline: false } });
        await openDrawerScreen('Settings');
        await pressButton('Delete local data');

        await pressButton('Delete');

        expect(screen.getByRole('button', { name: 'Perennial Plus, Active' })).toBeOnTheScreen();
    });

    test('a subscriber’s garden comes back with the same total', async () => {
        await renderSubscriberApp({ state: { petalDates: ['2027-01-09'] } });
        await openDrawerScreen('Settings');
        await pressButton('Delete local data');

        await pressButton('Delete');
        await openDrawerScreen('Garden');

        expect(screen.getByRole('heading', { name: '2 petals' })).toBeOnTheScreen();
    });
});
