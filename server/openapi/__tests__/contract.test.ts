import addFormats from 'ajv-formats';
import { Ajv2020 } from 'ajv/dist/2020.js';
import fc from 'fast-check';
import { expect } from 'vitest';

import { buildWebhookHeaders } from '../../dev/partner-client.js';
import document from '../../openapi.json';
import { getWebhookSecret } from '../../src/webhooks/webhook-verification.js';
import { PAYMENT } from '../../testing/api-client.js';
import { test } from '../../testing/fixtures.js';
import { PRINTABLE_JPEG } from '../../testing/images.js';
import { buildRequestArbitrary } from './arbitraries.js';

const SEED = Number(process.env.SEED ?? 1);
const REQUEST_COUNT = 200;

const ajv = addFormats(new Ajv2020({ strict: false })).addSchema(document, 'openapi');

const OPERATIONS = Object.entries(document.paths).flatMap(([path, methods]) =>
    Object.entries(methods).map(([method, operation]) => ({ ...operation, path, method }))
);

async function createKnownValues(api, operation) {
    const orders = [await api.createOrder(), await api.createOrder('paid')];
    const upload = await api.createUpload();
    const uploadQuery = new URL(upload.uploadUrl).searchParams;
    return {
        uploadKey: [operation.method === 'put' ? upload.uploadKey : await api.uploadPhoto()],
        expires: [uploadQuery.get('expires')],
        signature: [uploadQuery.get('signature')],
        photo: [PRINTABLE_JPEG],
        serverOrderId: orders.map((order) => order.serverOrderId),
        checkoutToken: orders.map((order) => order.checkoutToken),
        localDate: [new Date().toISOString().slice(0, 10)],
        paymentId: [PAYMENT.paymentId, 'payment-2'],
        amountCents: [PAYMENT.amountCents],
        currency: [PAYMENT.currency],
    };
}

function buildUrl(baseUrl, operation, parameters) {
    let { path } = operation;
    const query = new URLSearchParams();
    for (const { name, in: location } of operation.parameters ?? []) {
        const value = parameters[name];
        const text = typeof value === 'string' ? value : JSON.stringify(value);
        if (location === 'path') {
            // An empty or dot segment would address a different route.
            fc.pre(!['', '.', '..'].includes(text));
            path = path.replace(`{${name}}`, encodeURIComponent(text));
        } else if (text !== undefined) {
            query.set(name, text);
        }
    }
    return `${baseUrl}${path}?${query}`;
}

function buildHeaders(api, config, operation, { parameters, body, forgedCredential }) {
    const partner = ['printer', 'carrier'].find((name) => name === parameters.partner) ?? 'store';
    const webhookHeaders = buildWebhookHeaders(
        getWebhookSecret(config, partner),
        String(body ?? '')
    );
    const apiKey = operation.path.startsWith('/store')
        ? config.STORE_API_KEY
        : config.PRINTER_API_KEY;
    return {
        ...webhookHeaders,
        'webhook-signature': forgedCredential ?? webhookHeaders['webhook-signature'],
        'x-device-id': forgedCredential ?? api.deviceId,
        authorization: `Bearer ${forgedCredential ?? apiKey}`,
    };
}

async function assertDocumentedResponse(operation, response) {
    const body = await response.text();
    expect(response.status, body).toBeLessThan(500);
    expect(Object.keys(operation.responses), body).toContain(String(response.status));

    const { content, description } = operation.responses[response.status];
    const mediaType = response.headers.get('content-type')?.split(';')[0];
    expect(mediaType).toBe(content && Object.keys(content)[0]);
    if (mediaType === 'application/json') {
        const validate = ajv.getSchema(`openapi${content[mediaType].schema.$ref}`);
        validate(JSON.parse(body));
        expect(validate.errors).toBeNull();
    }
    if (!response.ok) {
        expect(description.split(', ')).toContain(JSON.parse(body).error.code);
    }
}

test.for(OPERATIONS)(
    '$operationId answers generated requests as documented',
    async (operation, { api, context }) => {
        const requests = buildRequestArbitrary(operation, await createKnownValues(api, operation));
        let successCount = 0;

        const property = fc.asyncProperty(requests, async (request) => {
            const response = await fetch(buildUrl(api.url, operation, request.parameters), {
                method: operation.method,
                headers: buildHeaders(api, context.config, operation, request),
                body: request.body,
            });
            successCount += Number(response.ok);
            await assertDocumentedResponse(operation, response);
        });
        await fc.assert(property, { seed: SEED, numRuns: REQUEST_COUNT, endOnFailure: true });

        expect(successCount).toBeGreaterThan(0);
    }
);
