import type { Reminder } from '@/lib/services/reminder-services';

export interface FakeReminderState {
    areNotificationsPermitted: boolean;
    /** What the user answers to the system's permission prompt. */
    notificationPromptResponse: 'allow' | 'deny';
    scheduledReminders: Reminder[];
    isSchedulerFailing: boolean;
    /** Incrementing it delivers a tap on a reminder. */
    reminderTapCount: number;
}

export const initialReminderState: FakeReminderState = {
    areNotificationsPermitted: false,
    notificationPromptResponse: 'allow',
    scheduledReminders: [],
    isSchedulerFailing: false,
    reminderTapCount: 0,
};

/** The fields that survive a reload of the preview. */
export const persistedReminderKeys: (keyof FakeReminderState)[] = ['areNotificationsPermitted'];
