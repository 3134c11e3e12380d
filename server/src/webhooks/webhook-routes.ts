import { Router } from 'express';

import type { Context } from '../context.js';
import { parseRawBody } from '../http/body-parsers.js';
import { webhookParamsSchema } from './webhook-schemas.js';
import { applyWebhookEvent } from './webhook-service.js';
import { readWebhookEvent } from './webhook-verification.js';

export function createWebhookRoutes(context: Context): Router {
    return Router().post('/webhooks/:partner', parseRawBody, async (request, response) => {
        const { partner } = webhookParamsSchema.parse(request.params);
        await applyWebhookEvent(context, readWebhookEvent(context.config, partner, request));
        response.status(204).end();
    });
}
