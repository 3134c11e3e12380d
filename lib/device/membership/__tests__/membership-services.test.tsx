import { render, screen } from '@testing-library/react-native';
import { Image } from 'expo-image';
import { openURL } from 'expo-linking';
import { Platform, View } from 'react-native';
import { createMembershipServices } from '..';

jest.mock('expo-linking', () => ({ openURL: jest.fn() }));
jest.mock('expo-image', () => ({
    Image: { clearMemoryCache: jest.fn(), clearDiskCache: jest.fn() },
}));

const services = createMembershipServices({});

test.each(['getStatus', 'getOffer', 'purchase', 'restore'])(
    '%s reports that the store is unavailable',
    async (method) => {
        await expect(services.billing[method]()).rejects.toMatchObject({ code: 'unavailable' });
    }
);

test('the ad slot renders nothing', () => {
    render(<services.AdSlot Frame={View} />);

    expect(screen.toJSON()).toBeNull();
});

test('subscriptions are managed in the platform’s own store', async () => {
    await services.openStoreSubscriptions();

    const hostname = Platform.select({ ios: 'apps.apple.com', android: 'play.google.com' });
    expect(openURL).toHaveBeenCalledWith(expect.stringContaining(hostname));
});

test('both image caches are cleared', async () => {
    await services.clearImageCaches();

    expect(Image.clearMemoryCache).toHaveBeenCalled();
    expect(Image.clearDiskCache).toHaveBeenCalled();
});
