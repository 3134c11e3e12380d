import { createRequire } from 'node:module';
import path from 'node:path';

import ejs from 'ejs';
import express, { type ErrorRequestHandler, type Express, type Request } from 'express';
import { z } from 'zod';

import type { Config } from '../../src/config.js';
import { type StoreOrder, storeOrderSchema } from '../../src/partners/partner-schemas.js';
import { webhookEventSchema } from '../../src/webhooks/webhook-schemas.js';
import { createPartnerClient, type PartnerClient } from '../partner-client.js';
import { checkoutFormSchema, US_STATES } from './checkout-form.js';

const require = createRequire(import.meta.url);
const FONT_PATH = require.resolve('@fontsource-variable/inter/files/inter-latin-wght-normal.woff2');

class OrderNotFoundError extends Error {}

/** A web store, printer and carrier in one. It uses only the partner API and stores nothing. */
export function createFakeStore(config: Config): Express {
    const store = express();
    store.engine('ejs', (filePath, data, callback) => ejs.renderFile(filePath, data, callback));
    store.set('view engine', 'ejs');
    store.set('views', path.join(import.meta.dirname, 'views'));
    Object.assign(store.locals, { US_STATES, formatPrice });

    store.use(express.static(path.join(import.meta.dirname, 'public')));
    store.get('/inter.woff2', (_request, response) => {
        response.sendFile(FONT_PATH, { dotfiles: 'allow' });
    });
    store.use(express.urlencoded());

    async function loadOrder(request: Request) {
        const token = z.string().catch('').parse(request.query.token);
        const partners = createPartnerClient(
            `http://127.0.0.1:${request.socket.localPort}`,
            config
        );
        return { token, partners, order: await fetchOrder(partners, token) };
    }

    store.get('/checkout', async (request, response) => {
        const { token, order } = await loadOrder(request);
        const view = order.status === 'awaiting_payment' ? 'checkout' : 'confirmation';
        response.render(view, { token, order, values: {}, errors: {} });
    });

    store.post('/checkout', async (request, response) => {
        const { token, partners, order } = await loadOrder(request);
        const values: unknown = request.body ?? {};
        const { error } = checkoutFormSchema.safeParse(values);
        if (error) {
            const errors = z.flattenError(error).fieldErrors;
            response.status(422).render('checkout', { token, order, values, errors });
            return;
        }
        await sendEvent(partners, 'payment.succeeded', {
            serverOrderId: order.serverOrderId,
            // One id per order makes a double submission a repeat of the same payment.
            paymentId: `test_${order.serverOrderId}`,
            amountCents: order.priceCents,
            currency: order.currency,
        });
        response.redirect(303, request.originalUrl);
    });

    store.get('/fulfilment', async (request, response) => {
        const { token, order } = await loadOrder(request);
        response.render('fulfilment', { token, order });
    });

    store.post('/fulfilment', async (request, response) => {
        const { partners, order } = await loadOrder(request);
        const { type } = z.object({ type: z.string() }).parse(request.body);
        await sendEvent(partners, type, {
            serverOrderId: order.serverOrderId,
            trackingUrl: `${request.protocol}://${request.host}${request.originalUrl}`,
        });
        response.redirect(303, request.originalUrl);
    });

    store.get('/photo', async (request, response) => {
        const { partners, order } = await loadOrder(request);
        const photo = await partners.fetchPhoto(order.serverOrderId);
        response.status(photo.status).type(photo.ok ? 'jpeg' : 'json');
        response.send(Buffer.from(await photo.arrayBuffer()));
    });

    return store.use(renderError);
}

async function fetchOrder(partners: PartnerClient, token: string): Promise<StoreOrder> {
    const response = await partners.fetchStoreOrder(token);
    if (response.status === 400 || response.status === 404) {
        throw new OrderNotFoundError();
    }
    return storeOrderSchema.parse(await response.json());
}

async function sendEvent(partners: PartnerClient, type: string, data: object): Promise<void> {
    const event = webhookEventSchema.parse({ type, timestamp: new Date().toISOString(), data });
    const response = await partners.sendEvent(event);
    // After a conflict, the redirect shows the status that the order has instead.
    if (!response.ok && response.status !== 409) {
        throw new Error(`The ${type} webhook returned ${response.status}`);
    }
}

const renderError: ErrorRequestHandler = (error, _request, response, _next) => {
    const isNotFound = error instanceof OrderNotFoundError;
    if (!isNotFound) {
        console.error(error);
    }
    response.status(isNotFound ? 404 : 500).render('error', { isNotFound });
};

function formatPrice({ priceCents, currency }: StoreOrder): string {
    return (priceCents / 100).toLocaleString('en-US', { style: 'currency', currency });
}
