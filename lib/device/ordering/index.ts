import type { AxiosInstance } from 'axios';
import type { OrderingServices } from '@/lib/services/ordering-services';

export function createOrderingServices(_httpClient: AxiosInstance): OrderingServices {
    return {};
}
