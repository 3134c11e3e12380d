import { addEventListener, getInitialURL } from 'expo-linking';
import type { DeepLinks } from '@/lib/services/system-services';

export const deepLinks: DeepLinks = {
    getInitialUrl: getInitialURL,
    subscribe(onUrl) {
        const subscription = addEventListener('url', ({ url }) => onUrl(url));
        return () => subscription.remove();
    },
};
