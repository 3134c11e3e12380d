import { openAuthSessionAsync, openBrowserAsync } from 'expo-web-browser';
import type { InAppBrowser } from '@/lib/services/ordering-services';

const CHECKOUT_RETURN_URL = 'perennial://orders';

export const inAppBrowser: InAppBrowser = {
    // Only an auth session waits for the user's return on both platforms. Its result says nothing
    // about the payment. Without the ephemeral option, iOS first asks for consent to "sign in".
    async openCheckout(url) {
        await openAuthSessionAsync(url, CHECKOUT_RETURN_URL, { preferEphemeralSession: true });
    },
    async openPage(url) {
        await openBrowserAsync(url);
    },
};
