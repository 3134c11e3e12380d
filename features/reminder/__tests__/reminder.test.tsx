import { act, screen } from '@testing-library/react-native';
import { buildAssets } from '@/test/assets';
import { restartApp } from '@/test/membership';
import {
    advanceTime,
    openDrawerScreen,
    pressButton,
    pressElement,
    renderApp,
    returnToForeground,
    updateDevice,
} from '@/test/render-app';
import { setTimeZone } from '@/test/time-zone';

const assets = [
    ...buildAssets('2016-01-10', 3),
    ...buildAssets('2024-01-10', 4),
    ...buildAssets('2021-01-11', 2),
];

const getSwitch = () => screen.getByRole('switch', { name: 'Remind me' });
const getFirstReminder = (device) => device.getState().scheduledReminders[0];

async function renderSettings({ state = {}, ...options } = {}) {
    const app = await renderApp({
        now: '2027-01-10T07:00',
        state: { assets, ...state },
        ...options,
    });
    await openDrawerScreen('Settings');
    return app;
}

async function renderWithReminder(options = {}) {
    const app = await renderSettings(options);
    await pressElement(getSwitch());
    return app;
}

test('the reminder is off by default, and nothing asks for permission', async () => {
    const { device } = await renderSettings();

    expect(getSwitch()).not.toBeChecked();
    expect(device.getState()).toMatchObject({
        areNotificationsPermitted: false,
        scheduledReminders: [],
    });
});

test('switching on schedules a reminder that knows the day', async () => {
    const { device } = await renderWithReminder();

    expect(getSwitch()).toBeChecked();
    expect(getFirstReminder(device)).toEqual({
        time: new Date('2027-01-10T08:30'),
        title: 'On this day',
        body: '7 memories from 2016 to 2024',
    });
});

test('switching off cancels every reminder', async () => {
    const { device } = await renderWithReminder();

    await pressElement(getSwitch());

    expect(device.getState().scheduledReminders).toEqual([]);
});

test('a plan that is still reading the library schedules nothing after switching off', async () => {
    const { device, services } = await renderSettings();
    jest.spyOn(services.photoLibrary, 'queryAssets').mockImplementation(
        () => new Promise((resolve) => setTimeout(resolve, 3000, []))
    );
    await pressElement(getSwitch());

    await pressElement(getSwitch());
    await advanceTime(60_000);

    expect(device.getState().scheduledReminders).toEqual([]);
});

test('a picked time moves the reminders', async () => {
    const DateTimePicker = jest.fn(() => null);
    const { device } = await renderWithReminder({ services: { DateTimePicker } });
    await pressButton(/^Time/);

    act(() => DateTimePicker.mock.lastCall[0].onConfirm(new Date('2027-01-15T19:45')));
    await advanceTime();

    expect(getFirstReminder(device).time).toEqual(new Date('2027-01-10T19:45'));
});

test('the picker opens in the current UTC offset of a time zone that had another', async () => {
    setTimeZone('Europe/Istanbul');
    const DateTimePicker = jest.fn(() => null);
    await renderWithReminder({ services: { DateTimePicker } });

    await pressButton(/^Time/);

    expect(DateTimePicker.mock.lastCall[0].value.toISOString()).toMatch(/T05:30/);
});

test('a refusal leaves the switch off and offers the system settings', async () => {
    const { device } = await renderWithReminder({ state: { notificationPromptResponse: 'deny' } });

    await pressButton('Open Settings');

    expect(getSwitch()).not.toBeChecked();
    expect(device.getState().systemSettingsOpenCount).toBe(1);
});

test('a permission that is revoked later is explained', async () => {
    const { device } = await renderWithReminder();

    await updateDevice(device, { areNotificationsPermitted: false });
    await returnToForeground();

    expect(screen.getByRole('alert')).toHaveTextContent(/^Notifications are turned off/);
});

test('a visit cancels today’s reminder', async () => {
    const { device } = await renderWithReminder();
    await openDrawerScreen('Today');

    await pressButton(/^Photo, 3 years ago, 1 of/);

    expect(getFirstReminder(device).time).toEqual(new Date('2027-01-11T08:30'));
});

test('an empty day has a reminder when the streak depends on it', async () => {
    const { device } = await renderWithReminder({ state: { assets: [] } });

    expect(getFirstReminder(device).body).toMatch(/keeps your 1-day streak/);
});

test('a library change updates the counts', async () => {
    const { device } = await renderWithReminder();

    await updateDevice(device, { assets: assets.slice(3) });

    expect(getFirstReminder(device).body).toBe('4 memories from 2024');
});

test('a return to the foreground in another time zone keeps the wall-clock time', async () => {
    const { device } = await renderWithReminder();

    setTimeZone('America/Los_Angeles');
    await returnToForeground();

    expect(getFirstReminder(device).time.toISOString()).toBe('2027-01-10T16:30:00.000Z');
});

test('a later launch renews the reminders', async () => {
    const app = await renderWithReminder();

    await restartApp(app, { now: '2028-01-10T07:00' });

    expect(getFirstReminder(app.device).time).toEqual(new Date('2028-01-10T08:30'));
});

test('a failed write leaves the switch off and is reported', async () => {
    const { database } = await renderSettings();
    database.failurePattern = /INTO reminder_settings/;

    await pressElement(getSwitch());

    expect(getSwitch()).not.toBeChecked();
    expect(screen.getByRole('alert')).toHaveTextContent(/^Couldn’t save/);
});

test('after scheduling fails, Retry schedules the reminders', async () => {
    const { device } = await renderWithReminder({ state: { isSchedulerFailing: true } });
    await updateDevice(device, { isSchedulerFailing: false });

    await pressButton('Retry');

    expect(getFirstReminder(device)).toBeDefined();
});

test('a tap on a reminder opens Today from another screen', async () => {
    const { device } = await renderWithReminder();
    await pressButton('What leaves your phone');

    await updateDevice(device, { reminderTapCount: 1 });

    expect(screen.getByRole('button', { name: /^Photo, 3 years ago, 1 of/ })).toBeOnTheScreen();
});
