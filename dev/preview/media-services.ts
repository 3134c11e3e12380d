import type { FakeDevice } from '@/dev/fakes/fake-device';
import type { MediaServices } from '@/lib/services/media-services';

export function createPreviewMediaServices(_device: FakeDevice): Partial<MediaServices> {
    return {};
}
