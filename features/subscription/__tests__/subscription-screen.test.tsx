import { screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';
import {
    ACTIVE_STATUS,
    openSubscription,
    pressSubscribe,
    renderSubscriberApp,
    restartApp,
} from '@/test/membership';
import { pressButton, renderApp, returnToForeground, updateDevice } from '@/test/render-app';

async function renderSubscription(state = {}) {
    const app = await renderApp({ state });
    await openSubscription();
    return app;
}

test('the offer shows the price and the renewal terms', async () => {
    await renderSubscription();

    expect(screen.getByRole('button', { name: 'Subscribe for $2.99 a month' })).toBeEnabled();
    expect(screen.getByText(/^Renews automatically/)).toBeOnTheScreen();
});

test('a purchase is confirmed on screen, by a haptic and to screen readers', async () => {
    const { device } = await renderSubscription();

    await pressSubscribe();

    expect(screen.getByText('You’re subscribed through February 10, 2027')).toBeOnTheScreen();
    expect(device.getState().playedHaptics).toEqual(['success']);
    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith(
        expect.stringMatching(/^Welcome/)
    );
});

test.each([
    ['pending', /waiting for approval/],
    ['cancelled', /You weren’t charged/],
    ['failed', /didn’t go through/],
    ['unavailable', /store isn’t available/],
])(
    'a purchase that ends as %s is explained and can be repeated',
    async (purchaseOutcome, message) => {
        await renderSubscription({ purchaseOutcome });

        await pressSubscribe();

        expect(screen.getByText(message)).toBeOnTheScreen();
        expect(screen.getByRole('button', { name: /^Subscribe/ })).toBeEnabled();
    }
);

test('a pending purchase takes effect once it is approved', async () => {
    const { device } = await renderSubscription({ purchaseOutcome: 'pending' });
    await pressSubscribe();

    await updateDevice(device, { storeSubscription: ACTIVE_STATUS });
    await returnToForeground();

    expect(screen.getByText(/^You’re subscribed/)).toBeOnTheScreen();
    expect(screen.queryByText(/waiting for approval/)).toBeNull();
});

test('a purchase counts even when it cannot be stored', async () => {
    const { database } = await renderSubscription();
    database.failurePattern = /INTO subscription/;

    await pressSubscribe();

    expect(screen.getByText(/^You’re subscribed/)).toBeOnTheScreen();
});

test('a purchase survives a restart with an unreachable store, even past its period', async () => {
    const app = await renderSubscription();
    await pressSubscribe();
    await updateDevice(app.device, { isStoreAvailable: false });

    await restartApp(app, { now: '2027-03-01T09:00' });
    await openSubscription();

    expect(screen.getByText('Subscribed as of January 10, 2027')).toBeOnTheScreen();
});

test('restoring finds a subscription from another app of the family', async () => {
    const { device } = await renderSubscription();
    await updateDevice(device, { storeSubscription: ACTIVE_STATUS });

    await pressButton('Restore purchases');

    expect(screen.getByText('Your subscription is restored.')).toBeOnTheScreen();
});

test('restoring without a subscription says so', async () => {
    await renderSubscription();

    await pressButton('Restore purchases');

    expect(screen.getByText(/^No active subscription was found/)).toBeOnTheScreen();
});

test('an unavailable store is reported, and Retry loads the offer', async () => {
    const { device } = await renderSubscription({ isStoreAvailable: false });
    expect(screen.getByRole('alert')).toHaveTextContent(/store isn’t available/);
    await updateDevice(device, { isStoreAvailable: true });

    await pressButton('Retry');

    expect(screen.getByRole('button', { name: /^Subscribe/ })).toBeOnTheScreen();
});

test('a subscriber is offered the store’s management page instead of a purchase', async () => {
    const { device } = await renderSubscriberApp();
    await openSubscription();

    await pressButton('Manage subscription');

    expect(device.getState().storeSubscriptionsOpenCount).toBe(1);
    expect(screen.queryByRole('button', { name: /^Subscribe/ })).toBeNull();
});

test('an expired subscription shows its end date', async () => {
    const expiresAt = new Date('2026-12-20T12:00').getTime();

    await renderSubscription({ storeSubscription: { ...ACTIVE_STATUS, active: false, expiresAt } });

    expect(screen.getByText('Subscription ended December 20, 2026')).toBeOnTheScreen();
});

test('Privacy is pushed as a full screen, not presented as a sheet', async () => {
    await renderSubscription();

    await pressButton('Privacy');

    const privacyScreen = screen.UNSAFE_root.find(({ props }) =>
        props.screenId?.startsWith('Privacy')
    );
    expect(privacyScreen.props.stackPresentation).toBe('push');
});
