import { randomUUID } from 'node:crypto';

import { describe, expect } from 'vitest';

import { buildWebhookHeaders } from '../../../dev/partner-client.js';
import { PAYMENT } from '../../../testing/api-client.js';
import { getOutcome, test } from '../../../testing/fixtures.js';
import { addMilliseconds, DAY_MS, MINUTE_MS } from '../../time.js';

describe('verification', () => {
    const body = JSON.stringify({
        type: 'payment.succeeded',
        timestamp: '2026-05-01T12:00:00-07:00',
        data: { serverOrderId: randomUUID(), ...PAYMENT },
    });

    function signWithOffset(config, offsetMs) {
        const sentAt = addMilliseconds(new Date(), offsetMs);
        return buildWebhookHeaders(config.STORE_WEBHOOK_SECRET, body, sentAt);
    }

    test.for([
        ['no signature', () => ({})],
        [
            "another partner's secret",
            (config) => buildWebhookHeaders(config.CARRIER_WEBHOOK_SECRET, body),
        ],
        [
            "another body's signature",
            (config) => buildWebhookHeaders(config.STORE_WEBHOOK_SECRET, '{}'),
        ],
        ['a stale signature', (config) => signWithOffset(config, -10 * MINUTE_MS)],
        ['a future signature', (config) => signWithOffset(config, 10 * MINUTE_MS)],
    ])('rejects %s', async ([, buildHeaders], { api, context }) => {
        const response = await api.postWebhook('store', body, buildHeaders(context.config));

        expect(getOutcome(response)).toBe('401 invalid_signature');
    });

    test('rejects an event type that belongs to another partner', async ({ api, context }) => {
        const headers = buildWebhookHeaders(context.config.CARRIER_WEBHOOK_SECRET, body);

        const response = await api.postWebhook('carrier', body, headers);

        expect(getOutcome(response)).toBe('403 event_not_allowed');
    });

    test.for(['', 'not JSON', '{"type":"order.lost"}'])(
        'rejects the signed body "%s"',
        async (invalidBody, { api, context }) => {
            const headers = buildWebhookHeaders(context.config.STORE_WEBHOOK_SECRET, invalidBody);

            const response = await api.postWebhook('store', invalidBody, headers);

            expect(getOutcome(response)).toBe('400 invalid_request');
        }
    );

    test('reports an unknown order', async ({ api }) => {
        const response = await api.sendEvent('order.printing', randomUUID());

        expect(getOutcome(response)).toBe('404 order_not_found');
    });
});

describe('payment.succeeded', () => {
    test.for([{ amountCents: 2998 }, { amountCents: 3000 }, { currency: 'EUR' }])(
        'refuses %j and leaves the order payable',
        async (data, { api }) => {
            const { serverOrderId } = await api.createOrder();

            const response = await api.sendEvent('payment.succeeded', serverOrderId, data);

            expect(getOutcome(response)).toBe('409 payment_amount_mismatch');
            expect((await api.getOrder(serverOrderId)).status).toBe('awaiting_payment');
        }
    );

    test('accepts a lower-case currency', async ({ api }) => {
        const { serverOrderId } = await api.createOrder();

        const response = await api.sendEvent('payment.succeeded', serverOrderId, {
            currency: 'usd',
        });

        expect(getOutcome(response)).toBe('204');
    });

    test('accepts one of two concurrent different payments', async ({ api }) => {
        const { serverOrderId } = await api.createOrder();
        const pay = (paymentId) => api.sendEvent('payment.succeeded', serverOrderId, { paymentId });

        const responses = await Promise.all([pay('first'), pay('second')]);

        expect(responses.map(getOutcome).sort()).toEqual(['204', '409 duplicate_payment']);
    });
});

describe('order.shipped', () => {
    const trackingUrl = 'https://carrier.example.com/track/1';

    test('records the time, tracking URL and photo deadline', async ({ api, clock }) => {
        const { serverOrderId } = await api.createOrder('printing');
        const shippedAt = clock.now;
        clock.advance(DAY_MS);

        await api.sendEvent('order.shipped', serverOrderId, { trackingUrl }, shippedAt).expect(204);

        expect(await api.getOrder(serverOrderId)).toMatchObject({
            trackingUrl,
            shippedAt: shippedAt.toISOString(),
            photoDeleteAt: addMilliseconds(shippedAt, 30 * DAY_MS).toISOString(),
        });
    });

    test('changes nothing when it is repeated later', async ({ api, clock }) => {
        const { serverOrderId } = await api.createOrder('shipped');
        const orderBefore = await api.getOrder(serverOrderId);
        clock.advance(DAY_MS);

        await api.sendEvent('order.shipped', serverOrderId).expect(204);

        expect(await api.getOrder(serverOrderId)).toEqual(orderBefore);
    });

    test('corrects the deadline that an earlier order.delivered set', async ({ api, clock }) => {
        const { serverOrderId } = await api.createOrder('paid');
        const shippedAt = clock.now;
        clock.advance(3 * DAY_MS);
        await api.sendEvent('order.delivered', serverOrderId).expect(204);
        const provisionalOrder = await api.getOrder(serverOrderId);

        await api.sendEvent('order.shipped', serverOrderId, {}, shippedAt).expect(204);

        expect(provisionalOrder.photoDeleteAt).toBe(
            addMilliseconds(shippedAt, 33 * DAY_MS).toISOString()
        );
        expect(await api.getOrder(serverOrderId)).toMatchObject({
            status: 'delivered',
            shippedAt: shippedAt.toISOString(),
            photoDeleteAt: addMilliseconds(shippedAt, 30 * DAY_MS).toISOString(),
        });
    });

    test("treats a future timestamp as the server's time", async ({ api, clock }) => {
        const { serverOrderId } = await api.createOrder('paid');

        await api.sendEvent('order.shipped', serverOrderId, {}, new Date('2999-01-01')).expect(204);

        expect((await api.getOrder(serverOrderId)).shippedAt).toBe(clock.now.toISOString());
    });

    test('rejects a timestamp from 1970', async ({ api }) => {
        const response = await api.sendEvent('order.shipped', randomUUID(), {}, new Date(0));

        expect(getOutcome(response)).toBe('400 invalid_request');
    });

    test('rejects a tracking URL that is not HTTP', async ({ api }) => {
        const data = { trackingUrl: 'javascript:alert(1)' };

        const response = await api.sendEvent('order.shipped', randomUUID(), data);

        expect(getOutcome(response)).toBe('400 invalid_request');
    });
});
