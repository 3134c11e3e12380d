import { randomUUID } from 'node:crypto';

import { describe, expect } from 'vitest';

import { getOutcome, startApi, test } from '../../../testing/fixtures.js';
import { createImage } from '../../../testing/images.js';
import { DAY_MS } from '../../time.js';

describe('GET /price', () => {
    test.for([
        [110, 2999],
        [252, 3999],
        [500, 4999],
        [1000, 6999],
    ])(
        'prices %i pieces at %i cents without a device id',
        async ([pieces, priceCents], { api }) => {
            const response = await api.get(`/price?pieces=${pieces}`).unset('X-Device-Id');

            expect(response.body).toEqual({ priceCents, currency: 'USD' });
        }
    );

    test.for(['', 'pieces=111', 'pieces=110&pieces=252'])(
        'rejects "?%s"',
        async (query, { api }) => {
            expect(getOutcome(await api.get(`/price?${query}`))).toBe('400 invalid_request');
        }
    );
});

describe('POST /orders', () => {
    test('creates an order that awaits payment', async ({ api, clock }) => {
        const uploadKey = await api.uploadPhoto();

        const { body } = await api.postOrder(uploadKey).expect(201);

        expect(body.checkoutUrl).toMatch(
            /^https:\/\/store.example.com\/checkout\?token=[\w-]{43}$/
        );
        expect(await api.listOrders()).toEqual([
            {
                ...body,
                uploadKey,
                status: 'awaiting_payment',
                pieces: 110,
                orientation: 'portrait',
                priceCents: 2999,
                currency: 'USD',
                createdAt: clock.now.toISOString(),
                shippedAt: null,
                photoDeleteAt: null,
                photoDeletedAt: null,
                trackingUrl: null,
            },
        ]);
    });

    test('creates one order from concurrent duplicates', async ({ api }) => {
        const uploadKey = await api.uploadPhoto();

        const responses = await Promise.all(
            Array.from({ length: 20 }, () => api.postOrder(uploadKey))
        );

        const [order, ...otherOrders] = await api.listOrders();
        expect(otherOrders).toEqual([]);
        expect(responses.map(({ body }) => body.serverOrderId)).toEqual(
            Array(20).fill(order.serverOrderId)
        );
    });

    test.for(['paid', 'cancelled', 'delivered'])(
        'answers a repeat with the same order when it is %s',
        async (status, { api }) => {
            const { serverOrderId, checkoutUrl, uploadKey } = await api.createOrder(status);

            const response = await api.postOrder(uploadKey).expect(200);

            expect(response.body).toEqual({ serverOrderId, checkoutUrl });
        }
    );

    test('names the same file for an upper-case uploadKey', async ({ api, sandbox }) => {
        const uploadKey = await api.uploadPhoto();
        const { body } = await api.postOrder(uploadKey.toUpperCase()).expect(201);

        await api.cancelOrder(body.serverOrderId).expect(200);

        expect(await sandbox.listFiles()).toEqual([]);
    });

    test.for([
        [1199, 1500, '422 resolution_too_low'],
        [1500, 1500, '422 aspect_ratio_mismatch'],
    ])('judges a stored %ix%i photo, not the crop: %s', async ([w, h, expected], { api }) => {
        const uploadKey = await api.uploadPhoto(await createImage(w, h).jpeg().toBuffer());

        expect(getOutcome(await api.postOrder(uploadKey))).toBe(expected);
        expect(await api.listOrders()).toEqual([]);
    });

    test.for([{ pieces: 100 }, { orientation: 'square' }, { crop: { x: -1, y: 0, w: 1, h: 1 } }])(
        'rejects %j',
        async (overrides, { api }) => {
            const response = await api.postOrder(randomUUID(), overrides);

            expect(getOutcome(response)).toBe('400 invalid_request');
        }
    );

    test('reports an upload without a photo as not found', async ({ api }) => {
        const { uploadKey } = await api.createUpload();

        expect(getOutcome(await api.postOrder(uploadKey))).toBe('404 upload_not_found');
    });

    test('reports an upload as not found after 24 hours', async ({ api, clock }) => {
        const uploadKey = await api.uploadPhoto();
        clock.advance(DAY_MS);

        expect(getOutcome(await api.postOrder(uploadKey))).toBe('404 upload_not_found');
    });

    test("hides another device's uploads, ordered or not", async ({ api }) => {
        for (const uploadKey of [await api.uploadPhoto(), (await api.createOrder()).uploadKey]) {
            const response = await api.postOrder(uploadKey).set('X-Device-Id', randomUUID());

            expect(getOutcome(response)).toBe('404 upload_not_found');
        }
    });
});

describe('GET /orders', () => {
    test('lists the newest order first', async ({ api, clock }) => {
        const first = await api.createOrder();
        clock.advance(1000);
        const second = await api.createOrder();

        const orderIds = (await api.listOrders()).map((order) => order.serverOrderId);

        expect(orderIds).toEqual([second.serverOrderId, first.serverOrderId]);
    });

    test("excludes another device's orders", async ({ api }) => {
        await api.createOrder();

        const response = await api.get('/orders').set('X-Device-Id', randomUUID());

        expect(response.body).toEqual({ orders: [] });
    });

    test('omits the checkout URL after payment', async ({ api }) => {
        const { serverOrderId } = await api.createOrder('paid');

        expect((await api.getOrder(serverOrderId)).checkoutUrl).toBeNull();
    });

    test("keeps an order's price after a price change", async ({ api, context }) => {
        await api.createOrder();
        const repricedApi = await startApi(context, { PRICE_CENTS_110: 3499 });

        const response = await repricedApi.get('/orders').set('X-Device-Id', api.deviceId);

        expect(response.body.orders[0].priceCents).toBe(2999);
    });
});

describe('POST /orders/{serverOrderId}/cancel', () => {
    test('cancels the order and deletes its photo', async ({ api, sandbox, clock }) => {
        const { serverOrderId } = await api.createOrder();

        const { body } = await api.cancelOrder(serverOrderId).expect(200);

        expect(body).toMatchObject({
            status: 'cancelled',
            photoDeletedAt: clock.now.toISOString(),
        });
        expect(await sandbox.listFiles()).toEqual([]);
    });

    test("hides another device's order", async ({ api }) => {
        const { serverOrderId } = await api.createOrder();

        const response = await api.cancelOrder(serverOrderId).set('X-Device-Id', randomUUID());

        expect(getOutcome(response)).toBe('404 order_not_found');
    });
});
