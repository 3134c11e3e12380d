import sharp from 'sharp';
import { describe, expect } from 'vitest';

import { getOutcome, test } from '../../../testing/fixtures.js';
import { addMilliseconds, DAY_MS } from '../../time.js';

test("refuses each route without its own partner's API key", async ({ api }) => {
    const { serverOrderId, checkoutToken } = await api.createOrder('paid');

    const responses = await Promise.all([
        api.get('/printer/orders'),
        api.getAsPartner('STORE', '/printer/orders'),
        api.getAsPartner('STORE', `/printer/orders/${serverOrderId}/photo`),
        api.getAsPartner('PRINTER', `/store/orders/${checkoutToken}`),
    ]);

    expect(responses.map(getOutcome)).toEqual(Array(4).fill('401 invalid_api_key'));
});

describe('GET /store/orders/{checkoutToken}', () => {
    test('returns the size, price and payment deadline', async ({ api, clock }) => {
        const { serverOrderId, checkoutToken } = await api.createOrder();

        const response = await api.getAsPartner('STORE', `/store/orders/${checkoutToken}`);

        expect(response.body).toEqual({
            serverOrderId,
            status: 'awaiting_payment',
            pieces: 110,
            orientation: 'portrait',
            inches: { w: 8, h: 10 },
            priceCents: 2999,
            currency: 'USD',
            createdAt: clock.now.toISOString(),
            expiresAt: addMilliseconds(clock.now, DAY_MS).toISOString(),
        });
    });

    test('does not accept the order id as a token', async ({ api }) => {
        const { serverOrderId } = await api.createOrder();

        const response = await api.getAsPartner('STORE', `/store/orders/${serverOrderId}`);

        expect(getOutcome(response)).toBe('404 order_not_found');
    });
});

describe('GET /printer/orders', () => {
    test('lists paid and printing orders, oldest payment first', async ({ api, clock }) => {
        for (const status of ['awaiting_payment', 'printing', 'shipped', 'failed', 'paid']) {
            await api.createOrder(status);
            clock.advance(1000);
        }

        const { orders } = (await api.getAsPartner('PRINTER', '/printer/orders')).body;

        expect(orders.map((order) => order.status)).toEqual(['printing', 'paid']);
        expect(orders[0].photoUrl).toBe(
            `https://api.example.com/printer/orders/${orders[0].serverOrderId}/photo`
        );
    });
});

describe('GET /printer/orders/{serverOrderId}/photo', () => {
    const downloadPhoto = (api, { serverOrderId }) =>
        api.getAsPartner('PRINTER', `/printer/orders/${serverOrderId}/photo`);

    test('returns the full-size JPEG of a paid order', async ({ api }) => {
        const response = await downloadPhoto(api, await api.createOrder('paid'));

        expect(response.type).toBe('image/jpeg');
        expect(await sharp(response.body).metadata()).toMatchObject({ width: 1200, height: 1500 });
    });

    test.for(['awaiting_payment', 'cancelled', 'failed'])(
        'refuses an order that is %s',
        async (status, { api }) => {
            const response = await downloadPhoto(api, await api.createOrder(status));

            expect(getOutcome(response)).toBe('404 photo_not_available');
        }
    );

    test('refuses a photo past its deadline before retention has run', async ({ api, clock }) => {
        const order = await api.createOrder('shipped');
        clock.advance(30 * DAY_MS);

        expect(getOutcome(await downloadPhoto(api, order))).toBe('404 photo_not_available');
    });
});
