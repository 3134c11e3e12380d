import type { AxiosInstance } from 'axios';
import type { FakeDevice } from '@/dev/fakes/fake-device';
import type { MembershipServices } from '@/lib/services/membership-services';

export function createPreviewMembershipServices(
    _device: FakeDevice,
    _httpClient: AxiosInstance
): Partial<MembershipServices> {
    return {};
}
