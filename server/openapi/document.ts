import { OpenApiGeneratorV31, OpenAPIRegistry } from '@asteasolutions/zod-to-openapi';

import { APP_ROUTES } from './app-routes.js';
import { PARTNER_ROUTES } from './partner-routes.js';

const SECURITY_SCHEMES = {
    deviceId: { type: 'apiKey', in: 'header', name: 'X-Device-Id', description: 'A UUID.' },
    storeApiKey: { type: 'http', scheme: 'bearer' },
    printerApiKey: { type: 'http', scheme: 'bearer' },
    webhookSignature: {
        type: 'apiKey',
        in: 'header',
        name: 'webhook-signature',
        description: 'A Standard Webhooks signature, sent with webhook-id and webhook-timestamp.',
    },
} as const;

export function buildOpenApiDocument(): object {
    const registry = new OpenAPIRegistry();
    for (const [name, scheme] of Object.entries(SECURITY_SCHEMES)) {
        registry.registerComponent('securitySchemes', name, scheme);
    }
    for (const route of [...APP_ROUTES, ...PARTNER_ROUTES]) {
        registry.registerPath(route);
    }
    return new OpenApiGeneratorV31(registry.definitions).generateDocument({
        openapi: '3.1.0',
        info: { title: 'Perennial API', version: '1.0.0' },
    });
}
