import type { FakeDevice } from '@/dev/fakes/fake-device';
import type { MediaServices } from '@/lib/services/media-services';

export function createFakeMediaServices(_device: FakeDevice): MediaServices {
    return {};
}
