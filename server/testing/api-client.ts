import { randomUUID } from 'node:crypto';
import { type ClientRequest, request as createHttpRequest } from 'node:http';

import supertest from 'supertest';

import { buildWebhookHeaders } from '../dev/partner-client.js';
import type { Config } from '../src/config.js';
import {
    createOrderResponseSchema,
    orderListSchema,
    type OrderStatus,
} from '../src/orders/order-schemas.js';
import { createUploadResponseSchema } from '../src/uploads/upload-schemas.js';
import type { WebhookEvent } from '../src/webhooks/webhook-schemas.js';
import { getWebhookSecret, PARTNER_BY_EVENT_TYPE } from '../src/webhooks/webhook-verification.js';
import { PRINTABLE_JPEG } from './images.js';

type EventType = WebhookEvent['type'];

const EVENTS_BY_STATUS: Record<OrderStatus, EventType[]> = {
    awaiting_payment: [],
    cancelled: [],
    paid: ['payment.succeeded'],
    failed: ['payment.succeeded', 'order.rejected'],
    printing: ['payment.succeeded', 'order.printing'],
    shipped: ['payment.succeeded', 'order.printing', 'order.shipped'],
    delivered: ['payment.succeeded', 'order.printing', 'order.shipped', 'order.delivered'],
};

export const PAYMENT = { paymentId: 'payment-1', amountCents: 2999, currency: 'USD' };

/** Sends one device's requests, and its partners', to the server at `url`. */
export class ApiClient {
    constructor(
        readonly url: string,
        private readonly config: Config,
        readonly deviceId: string = randomUUID(),
        private readonly getNow = () => new Date()
    ) {}

    get(path: string) {
        return supertest(this.url).get(path).set('X-Device-Id', this.deviceId);
    }

    post(path: string, body?: object) {
        return supertest(this.url).post(path).set('X-Device-Id', this.deviceId).send(body);
    }

    getAsPartner(partner: 'STORE' | 'PRINTER', path: string) {
        const apiKey = this.config[`${partner}_API_KEY`];
        return supertest(this.url).get(path).auth(apiKey, { type: 'bearer' });
    }

    async createUpload() {
        const response = await this.post('/uploads').expect(201);
        const upload = createUploadResponseSchema.parse(response.body);
        const { pathname, search } = new URL(upload.uploadUrl);
        return { ...upload, uploadPath: pathname + search };
    }

    putPhoto(uploadPath: string, photo: Buffer = PRINTABLE_JPEG) {
        return supertest(this.url).put(uploadPath).type('jpeg').send(photo);
    }

    /** Sends the first half of a photo and leaves the request open. */
    startPartialUpload(uploadPath: string): ClientRequest {
        const request = createHttpRequest(this.url + uploadPath, {
            method: 'PUT',
            headers: { 'Content-Length': PRINTABLE_JPEG.length },
        });
        // Interrupting the request is the purpose, so the resulting ECONNRESET is expected.
        request.on('error', () => undefined);
        request.write(PRINTABLE_JPEG.subarray(0, PRINTABLE_JPEG.length / 2));
        return request;
    }

    async uploadPhoto(photo?: Buffer): Promise<string> {
        const { uploadKey, uploadPath } = await this.createUpload();
        await this.putPhoto(uploadPath, photo).expect(204);
        return uploadKey;
    }

    postOrder(uploadKey: string, overrides: object = {}) {
        const crop = { x: 0, y: 0, w: 1200, h: 1500 };
        const body = { uploadKey, pieces: 110, orientation: 'portrait', crop };
        return this.post('/orders', { ...body, ...overrides });
    }

    /** Uploads a photo, orders it, and takes the order to `status` by the usual steps. */
    async createOrder(status: OrderStatus = 'awaiting_payment') {
        const uploadKey = await this.uploadPhoto();
        const response = await this.postOrder(uploadKey).expect(201);
        const { serverOrderId, checkoutUrl } = createOrderResponseSchema.parse(response.body);
        for (const type of EVENTS_BY_STATUS[status]) {
            await this.sendEvent(type, serverOrderId).expect(204);
        }
        if (status === 'cancelled') {
            await this.cancelOrder(serverOrderId).expect(200);
        }
        const checkoutToken = new URL(checkoutUrl).searchParams.get('token');
        return { serverOrderId, uploadKey, checkoutUrl, checkoutToken };
    }

    cancelOrder(serverOrderId: string) {
        return this.post(`/orders/${serverOrderId}/cancel`);
    }

    async listOrders() {
        const response = await this.get('/orders').expect(200);
        return orderListSchema.parse(response.body).orders;
    }

    async getOrder(serverOrderId: string) {
        return (await this.listOrders()).find((order) => order.serverOrderId === serverOrderId);
    }

    sendEvent(
        type: EventType,
        serverOrderId: string,
        data: object = {},
        timestamp = this.getNow()
    ) {
        const defaults = type === 'payment.succeeded' ? PAYMENT : {};
        const event = { type, timestamp, data: { serverOrderId, ...defaults, ...data } };
        const body = JSON.stringify(event);
        const partner = PARTNER_BY_EVENT_TYPE[type];
        const headers = buildWebhookHeaders(getWebhookSecret(this.config, partner), body);
        return this.postWebhook(partner, body, headers);
    }

    postWebhook(partner: string, body: string, headers: Record<string, string>) {
        return supertest(this.url).post(`/webhooks/${partner}`).set(headers).send(body);
    }
}
