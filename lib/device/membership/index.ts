import type { AxiosInstance } from 'axios';
import type { MembershipServices } from '@/lib/services/membership-services';

export function createMembershipServices(_httpClient: AxiosInstance): MembershipServices {
    return {};
}
