import { screen } from '@testing-library/react-native';
import { buildThreeYears, countAds } from '@/test/membership';
import { pressButton, renderApp } from '@/test/render-app';

const FIRST_TILE = 'Photo, 2 years ago, 1 of 1';

function renderOfflineApp() {
    return renderApp({ state: { assets: buildThreeYears(), isOnline: false } });
}

describe('acceptance check 3: in airplane mode', () => {
    test('an item can be viewed and shared', async () => {
        const { device } = await renderOfflineApp();

        await pressButton(FIRST_TILE);
        await pressButton('Share');

        expect(device.getState().sharedAssetIds).toEqual(['2025-01-10-1']);
    });

    test('no ad appears', async () => {
        await renderOfflineApp();

        expect(screen.getByRole('heading', { name: '7 years ago' })).toBeOnTheScreen();
        expect(countAds()).toBe(0);
    });

    test('the puzzle entry is hidden', async () => {
        await renderOfflineApp();

        await pressButton(FIRST_TILE);
        await pressButton('More options');

        expect(screen.getAllByRole('button', { name: /^Hide/ })).not.toHaveLength(0);
        expect(screen.queryByRole('button', { name: 'Order a Puzzle' })).toBeNull();
    });
});
