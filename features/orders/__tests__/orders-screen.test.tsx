import { act, screen } from '@testing-library/react-native';
import { RefreshControl } from 'react-native';
import { createFakeOrder, updateFakeOrder } from '@/dev/fakes/ordering/fake-order-service';
import { readOrderStatuses } from '@/test/ordering';
import {
    advanceTime,
    openDrawerScreen,
    pressButton,
    renderApp,
    returnToForeground,
    updateDevice,
} from '@/test/render-app';
import { openTestDatabase } from '@/test/test-database';
import { saveDraft, saveServerOrders } from '../order-repository';

const DESIGN = {
    assetId: 'deleted-photo',
    photoSize: { w: 1500, h: 1200 },
    pieces: 110,
    orientation: 'landscape',
    crop: { x: 0, y: 0, w: 1500, h: 1200 },
};

function buildOrder(fields) {
    return createFakeOrder({
        serverOrderId: 'a',
        createdAt: '2027-01-02T17:00:00.000Z',
        ...fields,
    });
}

/** Opens Orders with `serverOrders` both on the server and in the database. */
async function openOrders(serverOrders = [], { state = {}, hasDraft = false } = {}) {
    const database = await openTestDatabase();
    await saveServerOrders(database, serverOrders);
    if (hasDraft) await saveDraft(database, { localId: 'draft', design: DESIGN, priceCents: 2999 });
    const app = await renderApp({ database, state: { serverOrders, ...state } });
    await openDrawerScreen('Orders');
    return app;
}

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

describe('an unpaid order', () => {
    test('shows its payment on return from "Finish checkout"', async () => {
        const order = buildOrder();
        const { device } = await openOrders([order]);
        await pressButton('Finish checkout');
        expect(device.getState().browserUrl).toBe(order.checkoutUrl);

        updateFakeOrder(device, 'a', { status: 'paid' });
        await updateDevice(device, { browserUrl: null });

        expect(screen.getByLabelText('Paid, step 1 of 4')).toBeOnTheScreen();
    });

    test('reports a browser that does not open', async () => {
        await openOrders([buildOrder()], { state: { isBrowserInstalled: false } });

        await pressButton('Finish checkout');

        expect(screen.getByRole('alert')).toHaveTextContent(/^Couldn’t open the browser/);
    });

    test('is cancelled after a confirmation', async () => {
        const { device } = await openOrders([buildOrder()]);

        await pressButton('Cancel order');
        await pressButton('Yes, cancel order');

        expect(device.getState().serverOrders).toMatchObject([{ status: 'cancelled' }]);
        expect(screen.getByText('Cancelled')).toBeOnTheScreen();
    });

    test('cannot be cancelled once its payment has arrived', async () => {
        const { device, database } = await openOrders([buildOrder()]);
        await pressButton('Cancel order');
        updateFakeOrder(device, 'a', { status: 'paid' });

        await pressButton('Yes, cancel order');

        expect(screen.getByRole('alert')).toHaveTextContent(/has just been paid/);
        expect(await readOrderStatuses(database)).toEqual(['paid']);
    });
});

describe('a draft', () => {
    test.each([
        ['Discard draft', []],
        ['Keep draft', ['draft']],
    ])('after "%s", the stored orders are %j', async (buttonName, expectedStatuses) => {
        const { database } = await openOrders([], { hasDraft: true });

        await pressButton('Discard');
        await pressButton(buttonName);

        expect(await readOrderStatuses(database)).toEqual(expectedStatuses);
    });

    test('reports a failed discard', async () => {
        const { database } = await openOrders([], { hasDraft: true });
        database.failurePattern = /DELETE FROM puzzle_orders/;

        await pressButton('Discard');
        await pressButton('Discard draft');

        expect(screen.getByRole('alert')).toHaveTextContent(/^Couldn’t discard the draft/);
    });

    test('whose photo was deleted says so when resumed', async () => {
        await openOrders([], { hasDraft: true });

        await pressButton('Resume order');

        expect(screen.getByText('This photo is no longer available')).toBeOnTheScreen();
    });
});
