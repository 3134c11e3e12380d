import { randomUUID } from 'node:crypto';
import sharp from 'sharp';
import { payInFakeStore } from '@/dev/fake-store-client';
import { createFakeDevice } from '@/dev/fakes/fake-device';
import {
    createFakeOrderService,
    receiveFakeUpload,
    updateFakeOrder,
} from '@/dev/fakes/ordering/fake-order-service';
import { startRealServer } from '@/test/real-server';
import { createHttpClient } from '../http-client';
import { createOrderClient } from '../order-client';

const MINIMUM_SIZE = { w: 1500, h: 1200 };

let server = null;
beforeAll(async () => {
    server = await startRealServer();
});
afterAll(() => server.stop());

function createRealBackend() {
    const deviceId = randomUUID();
    const httpClient = createHttpClient({ ...server, getDeviceId: async () => deviceId });
    return {
        service: createOrderClient(httpClient),
        async putPhoto(uploadUrl, { w, h }) {
            const create = { width: w, height: h, channels: 3, background: 'teal' };
            const jpeg = await sharp({ create }).jpeg().toBuffer();
            await httpClient.put(uploadUrl, jpeg, { headers: { 'Content-Type': 'image/jpeg' } });
        },
        payOrder: ({ checkoutUrl }) => payInFakeStore(checkoutUrl),
    };
}

function createFakeBackend() {
    const device = createFakeDevice();
    return {
        service: createFakeOrderService(device),
        putPhoto: (uploadUrl, size) => receiveFakeUpload(device, uploadUrl, size),
        payOrder: ({ serverOrderId }) => updateFakeOrder(device, serverOrderId, { status: 'paid' }),
    };
}

describe.each([
    ['the real server', createRealBackend],
    ['the fake', createFakeBackend],
])('%s', (_name, createBackend) => {
    let backend = null;
    let service = null;
    beforeEach(() => {
        backend = createBackend();
        service = backend.service;
    });

    function buildRequest(uploadKey) {
        const crop = { x: 0, y: 0, ...MINIMUM_SIZE };
        return { uploadKey, pieces: 110, orientation: 'landscape', crop };
    }

    async function uploadPhoto(size = MINIMUM_SIZE) {
        const { uploadKey, uploadUrl } = await service.createUpload();
        await backend.putPhoto(uploadUrl, size);
        return buildRequest(uploadKey);
    }

    test.each([
        [110, 2999],
        [252, 3999],
        [500, 4999],
        [1000, 6999],
    ])('prices %i pieces at %i cents', async (pieces, priceCents) => {
        expect(await service.getPrice(pieces)).toEqual({ priceCents, currency: 'USD' });
    });

    test('lists a new order as awaiting payment', async () => {
        const request = await uploadPhoto();

        const createdOrder = await service.createOrder(request);

        expect(await service.listOrders()).toEqual([
            {
                ...createdOrder,
                uploadKey: request.uploadKey,
                status: 'awaiting_payment',
                pieces: 110,
                orientation: 'landscape',
                priceCents: 2999,
                currency: 'USD',
                createdAt: expect.any(String),
                shippedAt: null,
                photoDeleteAt: null,
                photoDeletedAt: null,
                trackingUrl: null,
            },
        ]);
    });

    test('returns the same order for a repeated upload key', async () => {
        const request = await uploadPhoto();
        const firstOrder = await service.createOrder(request);

        expect(await service.createOrder(request)).toEqual(firstOrder);
        expect(await service.listOrders()).toHaveLength(1);
    });

    test('lists the newest order first', async () => {
        const olderOrder = await service.createOrder(await uploadPhoto());
        const newerOrder = await service.createOrder(await uploadPhoto());

        expect(await service.listOrders()).toMatchObject([newerOrder, olderOrder]);
    });

    test.each([
        ['resolution_too_low', { w: 1499, h: 1199 }],
        ['aspect_ratio_mismatch', { w: 1502, h: 1200 }],
    ])('answers %s for a photo of %j', async (code, size) => {
        const request = await uploadPhoto(size);

        await expect(service.createOrder(request)).rejects.toMatchObject({ status: 422, code });
    });

    test('accepts a ratio that is off by one pixel', async () => {
        await service.createOrder(await uploadPhoto({ w: 1501, h: 1200 }));

        expect(await service.listOrders()).toHaveLength(1);
    });

    test('refuses an order for an upload without a photo', async () => {
        const { uploadKey } = await service.createUpload();

        await expect(service.createOrder(buildRequest(uploadKey))).rejects.toMatchObject({
            status: 404,
            code: 'upload_not_found',
        });
    });

    test('refuses a second photo for one upload', async () => {
        const { uploadUrl } = await service.createUpload();
        await backend.putPhoto(uploadUrl, MINIMUM_SIZE);

        await expect(backend.putPhoto(uploadUrl, MINIMUM_SIZE)).rejects.toMatchObject({
            status: 409,
            code: 'upload_already_completed',
        });
    });

    test('cancels an unpaid order and deletes its photo, idempotently', async () => {
        const { serverOrderId } = await service.createOrder(await uploadPhoto());

        const order = await service.cancelOrder(serverOrderId);

        expect(order).toMatchObject({
            status: 'cancelled',
            checkoutUrl: null,
            photoDeletedAt: expect.any(String),
        });
        expect(await service.cancelOrder(serverOrderId)).toEqual(order);
    });

    test('withdraws the checkout URL of a paid order', async () => {
        await backend.payOrder(await service.createOrder(await uploadPhoto()));

        expect(await service.listOrders()).toMatchObject([{ status: 'paid', checkoutUrl: null }]);
    });

    test('refuses to cancel a paid order', async () => {
        const order = await service.createOrder(await uploadPhoto());
        await backend.payOrder(order);

        await expect(service.cancelOrder(order.serverOrderId)).rejects.toMatchObject({
            status: 409,
            code: 'invalid_transition',
        });
    });

    test('refuses to cancel an unknown order', async () => {
        await expect(service.cancelOrder(randomUUID())).rejects.toMatchObject({
            status: 404,
            code: 'order_not_found',
        });
    });
});

test("the client rejects a captive portal's page instead of returning it", async () => {
    const client = createOrderClient({ get: async () => ({ data: '<html>Sign in</html>' }) });

    await expect(client.listOrders()).rejects.toThrow('Invalid type');
});
