import type { FakeDevice } from '@/dev/fakes/fake-device';
import type { OrderingServices } from '@/lib/services/ordering-services';

export function createFakeOrderingServices(_device: FakeDevice): OrderingServices {
    return {};
}
