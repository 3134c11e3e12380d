import { addNetworkStateListener, getNetworkStateAsync, type NetworkState } from 'expo-network';
import type { Network } from '@/lib/services/system-services';

// On Android, `isConnected` is also true behind a captive portal.
function getIsReachable({ isInternetReachable }: NetworkState): boolean {
    return isInternetReachable === true;
}

export const network: Network = {
    getIsOnline: async () => getIsReachable(await getNetworkStateAsync()),
    subscribe(onChange) {
        const subscription = addNetworkStateListener((state) => onChange(getIsReachable(state)));
        return () => subscription.remove();
    },
};
