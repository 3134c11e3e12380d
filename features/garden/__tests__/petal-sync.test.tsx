import { screen } from '@testing-library/react-native';
import { createFakeDevice } from '@/dev/fakes/fake-device';
import { createFakeGardenService } from '@/dev/fakes/membership/fake-garden-service';
import { addLocalDays } from '@/lib/dates/local-date';
import {
    ACTIVE_STATUS,
    buildThreeYears,
    openSubscription,
    pressSubscribe,
    renderSubscriberApp,
    restartApp,
} from '@/test/membership';
import {
    advanceTime,
    openDrawerScreen,
    pressButton,
    renderApp,
    returnToForeground,
    updateDevice,
} from '@/test/render-app';
import { openTestDatabase } from '@/test/test-database';
import { setTimeZone } from '@/test/time-zone';

const MINUTE_MS = 60_000;

/** Renders a subscriber's app. `requestedDates` lists every grant request, successful or not. */
async function renderWithRequestLog({ state = {}, latencyMs = 0, ...options } = {}) {
    const device = createFakeDevice({ storeSubscription: ACTIVE_STATUS, ...state });
    const fakeService = createFakeGardenService(device);
    const requestedDates = [];
    const gardenService = {
        ...fakeService,
        async grantPetal(localDate) {
            requestedDates.push(localDate);
            await new Promise((resolve) => setTimeout(resolve, latencyMs));
            await fakeService.grantPetal(localDate);
        },
    };
    const app = await renderSubscriberApp({ ...options, device, services: { gardenService } });
    const restart = (now) => restartApp(app, { now, services: { gardenService } });
    return { ...app, requestedDates, restart };
}

async function returnAt(time) {
    jest.setSystemTime(new Date(time));
    await returnToForeground();
}

test('acceptance check 11: an offline visit sends exactly one petal after reconnecting', async () => {
    const { device, requestedDates } = await renderWithRequestLog({
        state: {
            isOnline: false,
            assets: buildThreeYears(),
            petalDates: ['2027-01-08', '2027-01-09'],
        },
    });
    await pressButton(/^Photo, 2 years ago/);
    await pressButton('Close');
    expect(requestedDates).toEqual([]);

    await updateDevice(device, { isOnline: true });
    await openDrawerScreen('Garden');

    expect(requestedDates).toEqual(['2027-01-10']);
    expect(screen.getByRole('heading', { name: '3 petals' })).toBeOnTheScreen();
});

test('a subscriber earns no petal before the visit counts', async () => {
    const { requestedDates } = await renderWithRequestLog({ state: { assets: buildThreeYears() } });

    expect(requestedDates).toEqual([]);
});

test('a free user’s visit earns no petal', async () => {
    const { device } = await renderApp();

    expect(device.getState().petalDates).toEqual([]);
});

test('subscribing earns today’s petal without a visit', async () => {
    const { device } = await renderApp({ state: { assets: buildThreeYears() } });
    await openSubscription();

    await pressSubscribe();

    expect(device.getState().petalDates).toEqual(['2027-01-10']);
});

test('a restart on the same date sends nothing again', async () => {
    const { requestedDates, restart } = await renderWithRequestLog();

    await restart('2027-01-10T18:00');

    expect(requestedDates).toEqual(['2027-01-10']);
});

test('a failed grant is retried after 1, 5 and 30 minutes, and then no more', async () => {
    const { requestedDates } = await renderWithRequestLog({ state: { isServerReachable: false } });
    const retryMinutes = [];

    for (let minute = 1; minute <= 80; minute++) {
        const previousCount = requestedDates.length;
        await advanceTime(MINUTE_MS);
        if (requestedDates.length > previousCount) retryMinutes.push(minute);
    }

    expect(retryMinutes).toEqual([1, 6, 36]);
});

test('a grant whose retries ran out is sent on the next launch', async () => {
    const { device, restart } = await renderWithRequestLog({ state: { isServerReachable: false } });
    await advanceTime(60 * MINUTE_MS);
    await updateDevice(device, { isServerReachable: true });

    await restart('2027-01-10T18:00');

    expect(device.getState().petalDates).toEqual(['2027-01-10']);
});

test('three weeks offline lose no petal and send none twice', async () => {
    const dates = Array.from({ length: 21 }, (_, index) => addLocalDays('2027-01-10', index));
    const { device, requestedDates } = await renderWithRequestLog({ state: { isOnline: false } });
    for (const date of dates) await returnAt(`${date}T10:00`);

    await updateDevice(device, { isOnline: true });

    expect(requestedDates).toEqual(dates);
});

test('a reconnect during a request does not repeat it', async () => {
    const { device, requestedDates } = await renderWithRequestLog({ latencyMs: 5000 });

    await updateDevice(device, { isOnline: false });
    await updateDevice(device, { isOnline: true });
    await advanceTime(20_000);

    expect(requestedDates).toEqual(['2027-01-10']);
});

test('petals that were earned before the subscription expired are still sent', async () => {
    const { device } = await renderWithRequestLog({ state: { isOnline: false } });
    await returnAt('2027-01-11T10:00');

    await updateDevice(device, {
        isOnline: true,
        storeSubscription: { ...ACTIVE_STATUS, active: false },
    });

    expect(device.getState().petalDates).toEqual(['2027-01-10', '2027-01-11']);
});

test('a petal is not sent until it is stored', async () => {
    const database = await openTestDatabase();
    database.failurePattern = /INSERT INTO petal_grants/;
    const { requestedDates } = await renderWithRequestLog({ database });
    expect(requestedDates).toEqual([]);

    database.failurePattern = null;
    await advanceTime(2 * MINUTE_MS);

    expect(requestedDates).toEqual(['2027-01-10']);
});

test('flying back into an earlier date earns no second petal for it', async () => {
    setTimeZone('Asia/Tokyo');
    const { requestedDates } = await renderWithRequestLog({ now: '2027-01-10T20:00' });
    await returnAt('2027-01-11T08:00');

    setTimeZone('Pacific/Honolulu');
    await returnAt('2027-01-10T21:00');

    expect(requestedDates).toEqual(['2027-01-10', '2027-01-11']);
});
