import { screen } from '@testing-library/react-native';
import { openDrawerScreen, renderApp, updateDevice } from '@/test/render-app';

test.each(['Streak', 'Garden', 'Orders', 'Settings'])('the drawer opens %s', async (name) => {
    await renderApp();

    await openDrawerScreen(name);

    expect(screen.getByRole('heading', { name: new RegExp(`^${name}`) })).toBeOnTheScreen();
});

test('the checkout return link opens Orders on a cold start', async () => {
    await renderApp({ state: { deepLink: { url: 'perennial://orders?result=paid' } } });

    expect(screen.getByRole('heading', { name: /^Orders/ })).toBeOnTheScreen();
});

test('the checkout return link opens Orders while the app runs', async () => {
    const { device } = await renderApp();

    await updateDevice(device, { deepLink: { url: 'perennial://orders' } });

    expect(screen.getByRole('heading', { name: /^Orders/ })).toBeOnTheScreen();
});
