import { createHttpClient } from '@/lib/api/http-client';
import type { Services } from '@/lib/services/services';
import { createPhotoLibrary } from './library/photo-library';
import { createMediaServices } from './media';
import { createMembershipServices } from './membership';
import { createOrderingServices } from './ordering';
import { createReminderServices } from './reminder';
import { createSystemServices } from './system';

export function createDeviceServices(serverUrl: string): Services {
    const systemServices = createSystemServices();
    const httpClient = createHttpClient({ serverUrl, getDeviceId: systemServices.getDeviceId });
    return {
        ...systemServices,
        ...createMediaServices(),
        ...createOrderingServices(httpClient),
        ...createMembershipServices(httpClient),
        ...createReminderServices(),
        photoLibrary: createPhotoLibrary(),
    };
}
