import { openURL } from 'expo-linking';
import * as Notifications from 'expo-notifications';
import pLimit from 'p-limit';
import { Platform } from 'react-native';
import { toLocalDate } from '@/lib/dates/local-date';
import { i18n } from '@/lib/i18n';
import type { Reminder, ReminderServices } from '@/lib/services/reminder-services';

const CHANNEL_ID = 'daily-reminder';

// Android reports `granted: true` while notifications are switched off; `status` covers both.
function isPermitted({ status }: Notifications.NotificationPermissionsStatus): boolean {
    return status === Notifications.PermissionStatus.GRANTED;
}

async function requestPermission(): Promise<boolean> {
    if (Platform.OS === 'android') {
        // Android 13 shows the prompt only once a channel exists.
        await Notifications.setNotificationChannelAsync(CHANNEL_ID, {
            name: i18n.t('reminder.title'),
            importance: Notifications.AndroidImportance.DEFAULT,
        });
    }
    const request = { ios: { allowAlert: true, allowSound: true }, android: {} };
    return isPermitted(await Notifications.requestPermissionsAsync(request));
}

// An iOS calendar trigger without a time zone follows the device's. Android has only instants.
function createTrigger(time: Date): Notifications.NotificationTriggerInput {
    const { CALENDAR, DATE } = Notifications.SchedulableTriggerInputTypes;
    if (Platform.OS === 'android') return { type: DATE, date: time, channelId: CHANNEL_ID };
    return {
        type: CALENDAR,
        year: time.getFullYear(),
        month: time.getMonth() + 1,
        day: time.getDate(),
        hour: time.getHours(),
        minute: time.getMinutes(),
    };
}

// Scheduling an identifier again replaces its request. Cancelling only the obsolete ones keeps
// the reminders in place when the app is suspended halfway.
async function replaceReminders(reminders: Reminder[]): Promise<void> {
    const requests = reminders.map(({ time, title, body }) => ({
        identifier: toLocalDate(time),
        content: { title, body, sound: true },
        trigger: createTrigger(time),
    }));
    const identifiers = new Set(requests.map(({ identifier }) => identifier));
    for (const { identifier } of await Notifications.getAllScheduledNotificationsAsync()) {
        if (!identifiers.has(identifier)) {
            await Notifications.cancelScheduledNotificationAsync(identifier);
        }
    }
    for (const request of requests) await Notifications.scheduleNotificationAsync(request);
}

export function createReminderServices(): ReminderServices {
    const runExclusively = pLimit(1);
    return {
        reminderScheduler: {
            getIsPermitted: async () => isPermitted(await Notifications.getPermissionsAsync()),
            requestPermission,
            replaceReminders: (reminders) => runExclusively(replaceReminders, reminders),
            openUrlOnTap(url) {
                const subscription = Notifications.addNotificationResponseReceivedListener(() =>
                    openURL(url)
                );
                return () => subscription.remove();
            },
        },
    };
}
