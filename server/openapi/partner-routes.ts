import type { RouteConfig } from '@asteasolutions/zod-to-openapi';

import { orderParamsSchema } from '../src/orders/order-schemas.js';
import {
    printerOrderListSchema,
    storeOrderParamsSchema,
    storeOrderSchema,
} from '../src/partners/partner-schemas.js';
import { webhookEventSchema, webhookParamsSchema } from '../src/webhooks/webhook-schemas.js';
import { describeErrors, describeJson, describeJsonBody, JPEG_CONTENT } from './responses.js';

export const PARTNER_ROUTES: RouteConfig[] = [
    {
        method: 'get',
        path: '/store/orders/{checkoutToken}',
        operationId: 'getStoreOrder',
        security: [{ storeApiKey: [] }],
        request: { params: storeOrderParamsSchema },
        responses: {
            200: describeJson('The order behind a checkout URL.', storeOrderSchema),
            ...describeErrors('invalid_request', 'invalid_api_key', 'order_not_found'),
        },
    },
    {
        method: 'get',
        path: '/printer/orders',
        operationId: 'listPrinterOrders',
        security: [{ printerApiKey: [] }],
        responses: {
            200: describeJson('The orders that are paid or printing.', printerOrderListSchema),
            ...describeErrors('invalid_api_key'),
        },
    },
    {
        method: 'get',
        path: '/printer/orders/{serverOrderId}/photo',
        operationId: 'downloadPhoto',
        security: [{ printerApiKey: [] }],
        request: { params: orderParamsSchema },
        responses: {
            200: { description: 'The photo of a paid order.', content: JPEG_CONTENT },
            ...describeErrors(
                'invalid_request',
                'invalid_api_key',
                'order_not_found',
                'photo_not_available'
            ),
        },
    },
    {
        method: 'post',
        path: '/webhooks/{partner}',
        operationId: 'receiveWebhook',
        security: [{ webhookSignature: [] }],
        request: { params: webhookParamsSchema, body: describeJsonBody(webhookEventSchema) },
        responses: {
            204: { description: 'The event is applied, or was a duplicate or superseded.' },
            ...describeErrors(
                'invalid_request',
                'request_too_large',
                'invalid_signature',
                'event_not_allowed',
                'order_not_found',
                'invalid_transition',
                'payment_amount_mismatch',
                'payment_after_cancellation',
                'duplicate_payment'
            ),
        },
    },
];
