import { act, fireEvent, screen } from '@testing-library/react-native';
import { RefreshControl } from 'react-native';
import { updateFakeOrder } from '@/dev/fakes/ordering/fake-order-service';
import { buildOrder, openOrders } from '@/test/orders';
import {
    advanceTime,
    openDrawerScreen,
    pressButton,
    renderApp,
    returnToForeground,
    updateDevice,
} from '@/test/render-app';

async function pullToRefresh() {
    act(() => screen.UNSAFE_getAllByType(RefreshControl).at(-1).props.onRefresh());
    await advanceTime();
}

describe('without orders', () => {
    test('the empty state sends no request', async () => {
        const { device } = await openOrders();

        await returnToForeground();
        await advanceTime(120_000);

        expect(screen.getByText('No orders yet')).toBeOnTheScreen();
        expect(device.getState().orderCalls).toEqual([]);
    });

    test('pulling to refresh restores the orders of an earlier installation', async () => {
        await openOrders([], { state: { serverOrders: [buildOrder({ status: 'paid' })] } });

        await pullToRefresh();

        expect(screen.getByLabelText('Paid, step 1 of 4')).toBeOnTheScreen();
    });

    test('after "Delete local data", a refresh brings a paid order back', async () => {
        await openOrders([buildOrder({ status: 'paid' })]);
        await openDrawerScreen('Settings');
        await pressButton('Delete local data');
        await pressButton('Delete');
        await openDrawerScreen('Orders');
        expect(screen.getByText('Ordered before? Pull down to restore orders.')).toBeOnTheScreen();

        await pullToRefresh();

        expect(screen.getByLabelText('Paid, step 1 of 4')).toBeOnTheScreen();
    });

    test('a refresh that finds nothing says so', async () => {
        await openOrders();

        await pressButton('Refresh orders');

        expect(screen.getByText('We found no earlier orders from this phone.')).toBeOnTheScreen();
    });
});

describe('an order', () => {
    test('shows its size, date and price', async () => {
        await openOrders([buildOrder({ pieces: 500 })]);

        for (const text of ['500 pieces', 'January 2, 2027', '$49.99']) {
            expect(screen.getByText(text)).toBeOnTheScreen();
        }
    });

    test.each([
        [
            { status: 'shipped', photoDeleteAt: '2027-02-05T17:00:00.000Z' },
            'We delete our copy of your photo on February 5.',
        ],
        [
            { status: 'delivered', photoDeletedAt: '2027-01-05T17:00:00.000Z' },
            'Our copy of your photo was deleted.',
        ],
        [{ status: 'failed' }, 'Your payment will be refunded.'],
    ])('with %j says "%s"', async (fields, expectedText) => {
        await openOrders([buildOrder(fields)]);

        expect(screen.getByText(expectedText)).toBeOnTheScreen();
    });

    test('opens its tracking page', async () => {
        const trackingUrl = 'https://carrier.example.com/1';
        const { device } = await openOrders([buildOrder({ status: 'shipped', trackingUrl })]);

        await pressButton('Track package');

        expect(device.getState().browserUrl).toBe(trackingUrl);
    });

    test('200 orders mount no more cards than 20', async () => {
        async function countCards(orderCount) {
            const { unmount } = await openOrders(
                Array.from({ length: orderCount }, (_, index) =>
                    buildOrder({ serverOrderId: `order-${index}`, status: 'delivered' })
                )
            );
            const cardCount = screen.getAllByText('110 pieces').length;
            unmount();
            return cardCount;
        }

        expect(await countCards(200)).toBe(await countCards(20));
    });
});

describe('updates', () => {
    test('a payment appears without a refresh', async () => {
        const { device } = await openOrders([buildOrder()]);

        updateFakeOrder(device, 'a', { status: 'paid' });
        await advanceTime(6000);

        expect(screen.getByLabelText('Paid, step 1 of 4')).toBeOnTheScreen();
    });

    test('a new order is visible although the list was scrolled down', async () => {
        const orders = Array.from({ length: 200 }, (_, index) =>
            buildOrder({ serverOrderId: `order-${index}`, status: 'delivered' })
        );
        const { device } = await openOrders(orders);
        fireEvent.scroll(screen.getAllByText('110 pieces')[0], {
            nativeEvent: {
                contentOffset: { x: 0, y: 10_000 },
                contentSize: { width: 390, height: 20_000 },
                layoutMeasurement: { width: 390, height: 844 },
            },
        });
        const newOrder = buildOrder({ createdAt: '2027-01-09T17:00:00.000Z' });
        device.setState({ serverOrders: [newOrder, ...orders] });

        await pressButton('Refresh orders');

        expect(screen.getByText('Awaiting payment')).toBeOnTheScreen();
    });

    test('polling stops on another screen', async () => {
        const { device } = await openOrders([buildOrder()]);
        await openDrawerScreen('Streak');
        device.setState({ orderCalls: [] });

        await advanceTime(120_000);

        expect(device.getState().orderCalls).toEqual([]);
    });

    test('offline, the stored orders are shown without a request', async () => {
        const { device } = await openOrders([buildOrder()], { state: { isOnline: false } });

        expect(screen.getByText(/^You’re offline/)).toBeOnTheScreen();
        expect(screen.getByRole('button', { name: 'Finish checkout' })).toBeDisabled();
        expect(device.getState().orderCalls).toEqual([]);
    });

    test('an unreachable server keeps the stored orders and offers a retry', async () => {
        const { device } = await openOrders([buildOrder({ status: 'paid' })], {
            state: { isServerReachable: false },
        });
        expect(screen.getByRole('alert')).toHaveTextContent('Couldn’t check for updates.');
        expect(screen.getByText('110 pieces')).toBeOnTheScreen();

        await updateDevice(device, { isServerReachable: true });
        await pressButton('Retry');

        expect(screen.queryByRole('alert')).toBeNull();
    });

    test('a failed write of the statuses is reported', async () => {
        const { database } = await openOrders([buildOrder()]);
        database.failurePattern = /INSERT INTO puzzle_orders/;

        await pullToRefresh();

        expect(screen.getByRole('alert')).toHaveTextContent('Couldn’t check for updates.');
    });

    test('a failed read is an error, not an empty list', async () => {
        const { database } = await renderApp();
        database.failurePattern = /FROM puzzle_orders/;

        await openDrawerScreen('Orders');

        expect(screen.getByText('Couldn’t load your orders')).toBeOnTheScreen();
    });
});
