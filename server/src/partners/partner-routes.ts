import { pipeline } from 'node:stream/promises';

import { Router } from 'express';

import type { Context } from '../context.js';
import { assertApiKey } from '../http/authentication.js';
import { orderParamsSchema } from '../orders/order-schemas.js';
import { getOrder } from '../orders/order-service.js';
import { presentPrinterOrder, presentStoreOrder } from './partner-presenters.js';
import { storeOrderParamsSchema } from './partner-schemas.js';
import { listOrdersInProduction, openOrderPhoto } from './printer-service.js';

export function createPartnerRoutes(context: Context): Router {
    const router = Router();
    const { STORE_API_KEY, PRINTER_API_KEY } = context.config;

    router.get('/store/orders/:checkoutToken', async (request, response) => {
        assertApiKey(request, STORE_API_KEY);
        const { checkoutToken } = storeOrderParamsSchema.parse(request.params);
        response.json(presentStoreOrder(await getOrder(context, { where: { checkoutToken } })));
    });

    router.get('/printer/orders', async (request, response) => {
        assertApiKey(request, PRINTER_API_KEY);
        const orders = await listOrdersInProduction(context);
        const { apiUrl } = context.getPublicUrls(request);
        response.json({ orders: orders.map((order) => presentPrinterOrder(order, apiUrl)) });
    });

    router.get('/printer/orders/:serverOrderId/photo', async (request, response) => {
        assertApiKey(request, PRINTER_API_KEY);
        const { serverOrderId } = orderParamsSchema.parse(request.params);
        const photo = await openOrderPhoto(context, serverOrderId);
        await pipeline(photo.createReadStream(), response.type('jpeg'));
    });

    return router;
}
