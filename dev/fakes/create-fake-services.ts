import type { Services } from '@/lib/services/services';
import type { FakeDevice } from './fake-device';
import { createFakePhotoLibrary } from './library/fake-photo-library';
import { createFakeMediaServices } from './media';
import { createFakeMembershipServices } from './membership';
import { createFakeOrderingServices } from './ordering';
import { createFakeReminderServices } from './reminder';
import { createFakeSystemServices } from './system';

/** In-memory services around a real SQL database. They send no request. */
export function createFakeServices(
    device: FakeDevice,
    openDatabase: Services['openDatabase']
): Services {
    return {
        ...createFakeSystemServices(device, openDatabase),
        ...createFakeMediaServices(device),
        ...createFakeOrderingServices(device),
        ...createFakeMembershipServices(device),
        ...createFakeReminderServices(device),
        photoLibrary: createFakePhotoLibrary(device),
    };
}
