import type { AxiosInstance } from 'axios';
import { Image } from 'expo-image';
import { openURL } from 'expo-linking';
import { Platform } from 'react-native';
import { createGardenService } from '@/lib/api/garden-service';
import { BillingError, type MembershipServices } from '@/lib/services/membership-services';

const STORE_SUBSCRIPTIONS_URL =
    Platform.OS === 'ios'
        ? 'https://apps.apple.com/account/subscriptions'
        : 'https://play.google.com/store/account/subscriptions';

function rejectAsUnavailable(): Promise<never> {
    return Promise.reject(new BillingError('unavailable'));
}

function EmptyAdSlot() {
    return null;
}

/** No billing or ad vendor is connected: the store is unavailable and no ad is served. */
export function createMembershipServices(httpClient: AxiosInstance): MembershipServices {
    return {
        billing: {
            getStatus: rejectAsUnavailable,
            getOffer: rejectAsUnavailable,
            purchase: rejectAsUnavailable,
            restore: rejectAsUnavailable,
        },
        AdSlot: EmptyAdSlot,
        gardenService: createGardenService(httpClient),
        async openStoreSubscriptions() {
            await openURL(STORE_SUBSCRIPTIONS_URL);
        },
        async clearImageCaches() {
            await Promise.all([Image.clearMemoryCache(), Image.clearDiskCache()]);
        },
    };
}
