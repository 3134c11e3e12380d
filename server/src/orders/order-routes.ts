import { Router } from 'express';

import type { Context } from '../context.js';
import { authenticateDevice } from '../http/authentication.js';
import { parseJsonBody } from '../http/body-parsers.js';
import { cancelOrder } from './order-lifecycle.js';
import { buildCheckoutUrl, presentOrder } from './order-presenter.js';
import {
    createOrderRequestSchema,
    type CreateOrderResponse,
    orderParamsSchema,
    priceQuerySchema,
} from './order-schemas.js';
import { createOrder, getPrice, listOrders } from './order-service.js';

export function createOrderRoutes(context: Context): Router {
    const router = Router();

    router.get('/price', (request, response) => {
        const { pieces } = priceQuerySchema.parse(request.query);
        response.json(getPrice(context, pieces));
    });

    router.post('/orders', parseJsonBody, async (request, response) => {
        const deviceHash = authenticateDevice(request);
        const body = createOrderRequestSchema.parse(request.body);
        const { order, isCreated } = await createOrder(context, deviceHash, body);
        const { storeCheckoutUrl } = context.getPublicUrls(request);
        response.status(isCreated ? 201 : 200).json({
            serverOrderId: order.id,
            checkoutUrl: buildCheckoutUrl(storeCheckoutUrl, order.checkoutToken),
        } satisfies CreateOrderResponse);
    });

    router.get('/orders', async (request, response) => {
        const orders = await listOrders(context, authenticateDevice(request));
        const { storeCheckoutUrl } = context.getPublicUrls(request);
        response.json({ orders: orders.map((order) => presentOrder(order, storeCheckoutUrl)) });
    });

    router.post('/orders/:serverOrderId/cancel', async (request, response) => {
        const deviceHash = authenticateDevice(request);
        const { serverOrderId } = orderParamsSchema.parse(request.params);
        const order = await cancelOrder(context, deviceHash, serverOrderId);
        response.json(presentOrder(order, context.getPublicUrls(request).storeCheckoutUrl));
    });

    return router;
}
