import type { FakeDevice } from '@/dev/fakes/fake-device';
import type { ReminderServices } from '@/lib/services/reminder-services';

export function createFakeReminderServices(_device: FakeDevice): ReminderServices {
    return {};
}
