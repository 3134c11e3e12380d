import { openAuthSessionAsync } from 'expo-web-browser';
import { inAppBrowser } from '../in-app-browser';

jest.mock('expo-web-browser', () => ({ openAuthSessionAsync: jest.fn() }));

const CHECKOUT_URL = 'https://store.example.com/checkout?token=1';

test('checkout opens an ephemeral session that ends at the Orders link', async () => {
    await inAppBrowser.openCheckout(CHECKOUT_URL);

    expect(openAuthSessionAsync).toHaveBeenCalledWith(CHECKOUT_URL, 'perennial://orders', {
        preferEphemeralSession: true,
    });
});

test('a dismissed session is not an error, since Android reports one after a payment', async () => {
    openAuthSessionAsync.mockResolvedValue({ type: 'dismiss' });

    await expect(inAppBrowser.openCheckout(CHECKOUT_URL)).resolves.toBeUndefined();
});
