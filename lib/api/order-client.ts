import type { AxiosInstance } from 'axios';
import * as v from 'valibot';
import type { OrderService } from '@/lib/services/ordering-services';

const timestampSchema = v.pipe(v.string(), v.isoTimestamp());

const priceSchema = v.object({
    priceCents: v.pipe(v.number(), v.integer(), v.minValue(0)),
    currency: v.literal('USD'),
});

const uploadTargetSchema = v.object({
    uploadKey: v.string(),
    uploadUrl: v.string(),
    expiresAt: timestampSchema,
});

const createdOrderSchema = v.object({ serverOrderId: v.string(), checkoutUrl: v.string() });

const orderSchema = v.object({
    serverOrderId: v.string(),
    uploadKey: v.string(),
    status: v.picklist([
        'awaiting_payment',
        'paid',
        'printing',
        'shipped',
        'delivered',
        'cancelled',
        'failed',
    ]),
    pieces: v.picklist([110, 252, 500, 1000]),
    orientation: v.picklist(['portrait', 'landscape']),
    ...priceSchema.entries,
    createdAt: timestampSchema,
    shippedAt: v.nullable(timestampSchema),
    photoDeleteAt: v.nullable(timestampSchema),
    photoDeletedAt: v.nullable(timestampSchema),
    checkoutUrl: v.nullable(v.string()),
    trackingUrl: v.nullable(v.string()),
});

const orderListSchema = v.object({ orders: v.array(orderSchema) });

export function createOrderClient(httpClient: AxiosInstance): OrderService {
    return {
        async getPrice(pieces) {
            const { data } = await httpClient.get('/price', { params: { pieces } });
            return v.parse(priceSchema, data);
        },
        async createUpload() {
            const { data } = await httpClient.post('/uploads');
            return v.parse(uploadTargetSchema, data);
        },
        async createOrder(request) {
            const { data } = await httpClient.post('/orders', request);
            return v.parse(createdOrderSchema, data);
        },
        async listOrders() {
            const { data } = await httpClient.get('/orders');
            return v.parse(orderListSchema, data).orders;
        },
        async cancelOrder(serverOrderId) {
            const { data } = await httpClient.post(`/orders/${serverOrderId}/cancel`);
            return v.parse(orderSchema, data);
        },
    };
}
