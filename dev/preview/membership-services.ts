import type { AxiosInstance } from 'axios';
import type { FakeDevice } from '@/dev/fakes/fake-device';
import { createGardenService } from '@/lib/api/garden-service';
import type { MembershipServices } from '@/lib/services/membership-services';

export function createPreviewMembershipServices(
    _device: FakeDevice,
    httpClient: AxiosInstance
): Partial<MembershipServices> {
    return { gardenService: createGardenService(httpClient) };
}
