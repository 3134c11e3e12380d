import type { ReminderServices } from '@/lib/services/reminder-services';

export function createReminderServices(): ReminderServices {
    return {};
}
