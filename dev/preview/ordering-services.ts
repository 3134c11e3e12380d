import type { AxiosInstance } from 'axios';
import type { FakeDevice } from '@/dev/fakes/fake-device';
import type { OrderingServices } from '@/lib/services/ordering-services';

export function createPreviewOrderingServices(
    _device: FakeDevice,
    _httpClient: AxiosInstance
): Partial<OrderingServices> {
    return {};
}
