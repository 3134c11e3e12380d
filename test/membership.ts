import { screen } from '@testing-library/react-native';
import { createActiveStatus } from '@/dev/fakes/membership/fake-billing';
import { saveSubscription } from '@/features/subscription/subscription-repository';
import { buildAssets } from './assets';
import { openDrawerScreen, pressButton, renderApp } from './render-app';
import { openTestDatabase } from './test-database';

export const ACTIVE_STATUS = createActiveStatus(new Date('2027-01-01T09:00'));

/** Three year sections on January 10, so that a free user gets one ad card. */
export function buildThreeYears() {
    return ['2025', '2023', '2020'].flatMap((year) => buildAssets(`${year}-01-10`, 1));
}

/** Renders the app for a user who subscribed on January 1. With no assets, launching is a visit. */
export async function renderSubscriberApp({ state = {}, database = undefined, ...options } = {}) {
    const appDatabase = database ?? (await openTestDatabase());
    await saveSubscription(appDatabase, {
        ...ACTIVE_STATUS,
        activationDate: '2027-01-01',
        lastCheckedAt: new Date('2027-01-08T09:00').getTime(),
    });
    return renderApp({
        ...options,
        database: appDatabase,
        state: { storeSubscription: ACTIVE_STATUS, ...state },
    });
}

export function restartApp({ unmount, device, database }, options = {}) {
    unmount();
    return renderApp({ device, database, ...options });
}

export async function openSubscription() {
    await openDrawerScreen('Settings');
    await pressButton(/^Perennial Plus/);
}

export function pressSubscribe() {
    return pressButton('Subscribe for $2.99 a month');
}

export function countAds() {
    return screen.queryAllByText('Advertisement', { includeHiddenElements: true }).length;
}
