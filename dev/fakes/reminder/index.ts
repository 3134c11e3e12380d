import type { FakeDevice } from '@/dev/fakes/fake-device';
import type { ReminderServices } from '@/lib/services/reminder-services';

export function createFakeReminderServices(device: FakeDevice): ReminderServices {
    return {
        reminderScheduler: {
            getIsPermitted: async () => device.getState().areNotificationsPermitted,
            async requestPermission() {
                if (device.getState().notificationPromptResponse === 'allow') {
                    device.setState({ areNotificationsPermitted: true });
                }
                return device.getState().areNotificationsPermitted;
            },
            async replaceReminders(scheduledReminders) {
                if (device.getState().isSchedulerFailing) {
                    throw new Error('Scheduling failed: isSchedulerFailing is true');
                }
                device.setState({ scheduledReminders });
            },
            openUrlOnTap: (url) =>
                device.subscribe(({ reminderTapCount }, previous) => {
                    if (reminderTapCount !== previous.reminderTapCount) {
                        device.setState({ deepLink: { url } });
                    }
                }),
        },
    };
}
