import { describe, expect } from 'vitest';

import { getOutcome, startApi, test } from '../../testing/fixtures.js';

test('GET /health needs no device id', async ({ api }) => {
    expect((await api.get('/health').unset('X-Device-Id')).body).toEqual({ status: 'ok' });
});

test('sends no CORS header and forbids caching', async ({ api }) => {
    const { headers } = await api.get('/garden').set('Origin', 'https://example.com');

    expect(headers['access-control-allow-origin']).toBeUndefined();
    expect(headers['cache-control']).toBe('no-store');
});

describe('bad input', () => {
    const postJson = (api, body) => api.post('/petals').type('json').send(body);

    test.for([
        [
            'a missing device id',
            '401 invalid_device_id',
            (api) => api.get('/garden').unset('X-Device-Id'),
        ],
        [
            'a malformed device id',
            '401 invalid_device_id',
            (api) => api.get('/orders').set('X-Device-Id', '1'),
        ],
        ['a missing body', '400 invalid_request', (api) => api.post('/orders')],
        ['malformed JSON', '400 invalid_request', (api) => postJson(api, '{"localDate":')],
        ['an oversized body', '413 request_too_large', (api) => postJson(api, ' '.repeat(20_000))],
        ['a malformed order id', '400 invalid_request', (api) => api.cancelOrder('1')],
        ['a malformed URL escape', '400 invalid_request', (api) => api.cancelOrder('%E0%A4%A')],
        ['an unknown route', '404 route_not_found', (api) => api.get('/dev-store/checkout')],
    ])('answers %s with %s', async ([, expected, sendRequest], { api }) => {
        expect(getOutcome(await sendRequest(api))).toBe(expected);
    });
});

describe('rate limit', () => {
    test('refuses excess requests and says when to retry', async ({ context }) => {
        const api = await startApi(context, { MAX_REQUESTS_PER_MINUTE: 1 });
        await api.get('/garden').expect(200);

        const response = await api.get('/garden');

        expect(getOutcome(response)).toBe('429 too_many_requests');
        expect(Number(response.headers['retry-after'])).toBeGreaterThan(0);
    });

    test('counts clients behind a proxy separately', async ({ context }) => {
        const api = await startApi(context, { MAX_REQUESTS_PER_MINUTE: 1, TRUSTED_PROXY_COUNT: 1 });
        await api.get('/garden').set('X-Forwarded-For', '192.0.2.1').expect(200);

        const response = await api.get('/garden').set('X-Forwarded-For', '192.0.2.2');

        expect(getOutcome(response)).toBe('200');
    });

    test('exempts health checks and partners', async ({ context }) => {
        const api = await startApi(context, { MAX_REQUESTS_PER_MINUTE: 1 });
        await api.get('/garden').expect(200);

        const responses = [
            await api.get('/health'),
            await api.getAsPartner('PRINTER', '/printer/orders'),
        ];

        expect(responses.map(getOutcome)).toEqual(['200', '200']);
    });
});

describe('privacy', () => {
    test('request logs hold no id, token, signature or address', async ({ api, logs }) => {
        const { serverOrderId, uploadKey, checkoutToken } = await api.createOrder('cancelled');
        await api.getAsPartner('STORE', `/store/orders/${checkoutToken}`).expect(200);
        await expect.poll(() => logs.at(-1).route).toBe('/store/orders/:checkoutToken');

        const privateValues = [
            api.deviceId,
            serverOrderId,
            uploadKey,
            checkoutToken,
            'signature',
            '127.0.0.1',
        ];

        expect(privateValues.filter((value) => JSON.stringify(logs).includes(value))).toEqual([]);
    });

    test('the database does not hold the device id', async ({ api, context }) => {
        await api.createOrder();
        await api.createUpload();
        await api.post('/petals', { localDate: new Date().toISOString().slice(0, 10) }).expect(204);
        const { Order, Upload, Petal } = context.database;

        const rows = await Promise.all([Order.findAll(), Upload.findAll(), Petal.findAll()]);

        expect(rows.flat()).toHaveLength(3);
        expect(JSON.stringify(rows)).not.toContain(api.deviceId);
    });
});
