import express, { type Express } from 'express';
import helmet from 'helmet';

import type { Context } from './context.js';
import { createGardenRoutes } from './garden/garden-routes.js';
import { createHealthRoutes } from './health/health-routes.js';
import { ApiError } from './http/api-error.js';
import { createErrorHandler } from './http/error-handler.js';
import { createRateLimit } from './http/rate-limit.js';
import { createRequestLogger } from './http/request-logger.js';
import { createOrderRoutes } from './orders/order-routes.js';
import { createPartnerRoutes } from './partners/partner-routes.js';
import { MINUTE_MS } from './time.js';
import { createUploadRoutes } from './uploads/upload-routes.js';
import { createWebhookRoutes } from './webhooks/webhook-routes.js';

export function createApp(context: Context): Express {
    const app = express();
    app.set('trust proxy', context.config.TRUSTED_PROXY_COUNT);
    app.disable('etag');

    app.use(createRequestLogger(context.logger));
    app.use(helmet());
    app.use((_request, response, next) => {
        // Responses differ by X-Device-Id, which HTTP caches do not treat as a credential.
        response.setHeader('Cache-Control', 'no-store');
        next();
    });

    // Not rate limited: each of these callers sends all of its traffic from a few addresses.
    app.use(createHealthRoutes(context));
    app.use(createPartnerRoutes(context));
    app.use(createWebhookRoutes(context));

    app.use(createRateLimit(context.config.MAX_REQUESTS_PER_MINUTE, MINUTE_MS));
    app.use(createGardenRoutes(context));
    app.use(createOrderRoutes(context));
    app.use(createUploadRoutes(context));

    app.use((request) => {
        throw new ApiError('route_not_found', `No route for ${request.method} ${request.path}`);
    });
    app.use(createErrorHandler(context.logger));
    return app;
}
