import { screen } from '@testing-library/react-native';
import { createFakeDevice } from '@/dev/fakes/fake-device';
import { createFakeBilling } from '@/dev/fakes/membership/fake-billing';
import {
    ACTIVE_STATUS,
    buildThreeYears,
    countAds,
    pressSubscribe,
    renderSubscriberApp,
    restartApp,
} from '@/test/membership';
import {
    advanceTime,
    pressButton,
    renderApp,
    returnToForeground,
    updateDevice,
} from '@/test/render-app';

const state = { assets: buildThreeYears() };

test('acceptance check 12: ad cards disappear as soon as a free user subscribes', async () => {
    await renderApp({ state });
    expect(countAds()).toBe(1);

    await pressButton('Remove ads');
    await pressSubscribe();

    expect(countAds()).toBe(0);
});

test('ads disappear when the device goes offline', async () => {
    const { device } = await renderApp({ state });

    await updateDevice(device, { isOnline: false });

    expect(countAds()).toBe(0);
});

test('ads appear when a device that launched offline reconnects', async () => {
    const { device } = await renderApp({ state: { ...state, isOnline: false } });

    await updateDevice(device, { isOnline: true });

    expect(countAds()).toBe(1);
});

test('no ad renders at launch after another app of the family sold the subscription', async () => {
    const app = await renderApp({ state });
    const AdSlot = jest.fn(() => null);
    const getStatus = () => new Promise((resolve) => setTimeout(resolve, 3000, ACTIVE_STATUS));

    await restartApp(app, {
        services: { AdSlot, billing: { ...app.services.billing, getStatus } },
    });
    await advanceTime(5000);

    expect(AdSlot).not.toHaveBeenCalled();
});

test('a subscriber sees no ad while the store is unreachable', async () => {
    await renderSubscriberApp({ state: { ...state, isStoreAvailable: false } });

    expect(countAds()).toBe(0);
});

test('no ad shows while the store has never answered', async () => {
    await renderApp({ state: { ...state, isStoreAvailable: false } });

    expect(countAds()).toBe(0);
});

test('ads return when the subscription expires', async () => {
    const { device } = await renderSubscriberApp({ state });

    await updateDevice(device, { storeSubscription: { ...ACTIVE_STATUS, active: false } });
    await returnToForeground();

    expect(countAds()).toBe(1);
});

test('a slot without an ad leaves no frame', async () => {
    await renderApp({ state, services: { AdSlot: () => null } });

    expect(screen.queryByRole('button', { name: 'Remove ads' })).toBeNull();
});

test('a store check that began before the purchase does not bring the ads back', async () => {
    const device = createFakeDevice(state);
    const billing = createFakeBilling(device);
    await renderApp({ device, services: { billing } });
    await pressButton('Remove ads');
    const freeStatus = device.getState().storeSubscription;
    billing.getStatus = () => new Promise((resolve) => setTimeout(resolve, 3000, freeStatus));
    await returnToForeground();

    await pressSubscribe();
    await advanceTime(5000);

    expect(countAds()).toBe(0);
});
