import type { FakeDevice } from '@/dev/fakes/fake-device';
import type { MembershipServices } from '@/lib/services/membership-services';
import { FakeAdSlot } from './fake-ad-slot';
import { createFakeBilling } from './fake-billing';
import { createFakeGardenService } from './fake-garden-service';

export function createFakeMembershipServices(device: FakeDevice): MembershipServices {
    return {
        billing: createFakeBilling(device),
        AdSlot: FakeAdSlot,
        gardenService: createFakeGardenService(device),
        openStoreSubscriptions: async () =>
            device.setState(({ storeSubscriptionsOpenCount }) => ({
                storeSubscriptionsOpenCount: storeSubscriptionsOpenCount + 1,
            })),
        clearImageCaches: async () =>
            device.setState(({ imageCacheClearCount }) => ({
                imageCacheClearCount: imageCacheClearCount + 1,
            })),
    };
}
