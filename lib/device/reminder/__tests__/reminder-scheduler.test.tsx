import { openURL } from 'expo-linking';
import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';
import { createReminderServices } from '..';

jest.mock('expo-linking', () => ({ openURL: jest.fn() }));
jest.mock('expo-notifications', () => ({
    ...jest.requireActual('expo-notifications/build/Notifications.types'),
    ...jest.requireActual('expo-notifications/build/NotificationChannelManager.types'),
    getPermissionsAsync: jest.fn(),
    requestPermissionsAsync: jest.fn(),
    setNotificationChannelAsync: jest.fn(),
    getAllScheduledNotificationsAsync: jest.fn(),
    scheduleNotificationAsync: jest.fn(),
    cancelScheduledNotificationAsync: jest.fn(),
    addNotificationResponseReceivedListener: jest.fn(),
}));

/** The system's pending requests by identifier. */
const pendingRequests = new Map();
const { reminderScheduler } = createReminderServices();

beforeEach(() => {
    jest.resetAllMocks();
    pendingRequests.clear();
    Notifications.getAllScheduledNotificationsAsync.mockImplementation(async () => [
        ...pendingRequests.values(),
    ]);
    Notifications.scheduleNotificationAsync.mockImplementation(async (request) =>
        pendingRequests.set(request.identifier, request)
    );
    Notifications.cancelScheduledNotificationAsync.mockImplementation(async (identifier) =>
        pendingRequests.delete(identifier)
    );
});

function buildReminders(...dates) {
    return dates.map((date) => ({ time: new Date(`${date}T08:30`), title: 'Title', body: 'Body' }));
}

test('a reminder has text only, and a wall-clock trigger on iOS or an instant on Android', async () => {
    await reminderScheduler.replaceReminders(buildReminders('2027-01-11'));

    expect(pendingRequests.get('2027-01-11')).toEqual({
        identifier: '2027-01-11',
        content: { title: 'Title', body: 'Body', sound: true },
        trigger: Platform.select({
            ios: { type: 'calendar', year: 2027, month: 1, day: 11, hour: 8, minute: 30 },
            android: {
                type: 'date',
                date: new Date('2027-01-11T13:30Z'),
                channelId: 'daily-reminder',
            },
        }),
    });
});

test('overlapping calls leave only the reminders of the last one', async () => {
    await Promise.all([
        reminderScheduler.replaceReminders(buildReminders('2027-01-11', '2027-01-12')),
        reminderScheduler.replaceReminders(buildReminders('2027-01-12', '2027-01-13')),
    ]);

    expect([...pendingRequests.keys()]).toEqual(['2027-01-12', '2027-01-13']);
});

test('an interrupted renewal keeps the reminders that are still due', async () => {
    const reminders = buildReminders('2027-01-11', '2027-01-12');
    await reminderScheduler.replaceReminders(reminders);
    Notifications.scheduleNotificationAsync.mockRejectedValue(new Error('Failed to schedule'));

    await expect(reminderScheduler.replaceReminders(reminders)).rejects.toThrow();

    expect(pendingRequests.size).toBe(2);
});

test.each([
    [{ status: 'granted', granted: true }, true],
    [{ status: 'denied', granted: true }, false],
    [{ status: 'undetermined', granted: false }, false],
])('the permission response %j means %s', async (response, expected) => {
    Notifications.getPermissionsAsync.mockResolvedValue(response);

    expect(await reminderScheduler.getIsPermitted()).toBe(expected);
});

test('the channel exists before the prompt on Android only', async () => {
    let channelCount = null;
    Notifications.requestPermissionsAsync.mockImplementation(async () => {
        channelCount = Notifications.setNotificationChannelAsync.mock.calls.length;
        return { status: 'granted' };
    });

    expect(await reminderScheduler.requestPermission()).toBe(true);
    expect(channelCount).toBe(Platform.select({ ios: 0, android: 1 }));
});

test('a tap opens the URL until the caller unsubscribes', () => {
    const listeners = new Set();
    Notifications.addNotificationResponseReceivedListener.mockImplementation((listener) => {
        listeners.add(listener);
        return { remove: () => listeners.delete(listener) };
    });
    const unsubscribe = reminderScheduler.openUrlOnTap('perennial://today');

    for (const listener of listeners) listener();
    unsubscribe();

    expect(openURL.mock.calls).toEqual([['perennial://today']]);
    expect(listeners.size).toBe(0);
});
