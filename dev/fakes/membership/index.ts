import type { FakeDevice } from '@/dev/fakes/fake-device';
import type { MembershipServices } from '@/lib/services/membership-services';

export function createFakeMembershipServices(_device: FakeDevice): MembershipServices {
    return {};
}
