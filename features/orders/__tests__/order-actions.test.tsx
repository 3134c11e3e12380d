import { screen } from '@testing-library/react-native';
import { updateFakeOrder } from '@/dev/fakes/ordering/fake-order-service';
import { buildAsset } from '@/test/assets';
import { readOrderStatuses } from '@/test/ordering';
import { buildOrder, openOrders } from '@/test/orders';
import { advanceTime, pressButton, updateDevice } from '@/test/render-app';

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

    test('stays cancelled when an earlier poll answers late', async () => {
        const order = buildOrder();
        const { database, services } = await openOrders([order]);
        jest.spyOn(services.orderService, 'listOrders').mockImplementationOnce(
            () => new Promise((resolve) => setTimeout(resolve, 10_000, [order]))
        );
        await advanceTime(5000);
        await pressButton('Cancel order');
        await pressButton('Yes, cancel order');

        await advanceTime(10_000);

        expect(await readOrderStatuses(database)).toEqual(['cancelled']);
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

    test('takes the date on which it becomes an order', async () => {
        const assets = [buildAsset('photo', '2025-01-10T12:00', { width: 1500, height: 1200 })];
        const { device } = await openOrders([], { hasDraft: true, state: { assets } });
        await pressButton('Resume order');
        jest.setSystemTime(new Date('2027-01-15T12:00'));

        await pressButton('Continue to checkout');
        await updateDevice(device, { browserUrl: null });

        expect(screen.getByText('January 15, 2027')).toBeOnTheScreen();
    });

    test('whose photo was deleted says so when resumed', async () => {
        await openOrders([], { hasDraft: true });

        await pressButton('Resume order');

        expect(screen.getByText('This photo is no longer available')).toBeOnTheScreen();
    });
});
