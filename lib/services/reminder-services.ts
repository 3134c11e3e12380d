import type { Unsubscribe } from './system-services';

export interface Reminder {
    time: Date;
    title: string;
    body: string;
}

/** Local notifications. No push service is involved. */
export interface ReminderScheduler {
    getIsPermitted(): Promise<boolean>;
    /** Shows the system prompt if the system still allows one. Resolves to true when permitted. */
    requestPermission(): Promise<boolean>;
    /** Makes `reminders`, at most one per date, the only scheduled ones. Calls apply in order. */
    replaceReminders(reminders: Reminder[]): Promise<void>;
    /** Until unsubscribed, a tap on a reminder opens the deep link `url`. */
    openUrlOnTap(url: string): Unsubscribe;
}

export interface ReminderServices {
    reminderScheduler: ReminderScheduler;
}
