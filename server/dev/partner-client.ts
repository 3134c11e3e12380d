import { randomUUID } from 'node:crypto';

import { Webhook } from 'standardwebhooks';

import type { Config } from '../src/config.js';
import type { WebhookEvent } from '../src/webhooks/webhook-schemas.js';
import { getWebhookSecret, PARTNER_BY_EVENT_TYPE } from '../src/webhooks/webhook-verification.js';

export function buildWebhookHeaders(secret: string, body: string, sentAt = new Date()) {
    const webhookId = randomUUID();
    return {
        'content-type': 'application/json',
        'webhook-id': webhookId,
        'webhook-timestamp': String(Math.floor(sentAt.getTime() / 1000)),
        'webhook-signature': new Webhook(secret).sign(webhookId, sentAt, body),
    };
}

/** Calls the partner API over HTTP, as the real store, printer and carrier do. */
export function createPartnerClient(apiUrl: string, config: Config) {
    function fetchWithApiKey(path: string, apiKey: string): Promise<Response> {
        return fetch(`${apiUrl}${path}`, { headers: { authorization: `Bearer ${apiKey}` } });
    }

    return {
        fetchStoreOrder: (checkoutToken: string) =>
            fetchWithApiKey(
                `/store/orders/${encodeURIComponent(checkoutToken)}`,
                config.STORE_API_KEY
            ),

        fetchPhoto: (serverOrderId: string) =>
            fetchWithApiKey(`/printer/orders/${serverOrderId}/photo`, config.PRINTER_API_KEY),

        sendEvent(event: WebhookEvent): Promise<Response> {
            const partner = PARTNER_BY_EVENT_TYPE[event.type];
            const body = JSON.stringify(event);
            const headers = buildWebhookHeaders(getWebhookSecret(config, partner), body);
            return fetch(`${apiUrl}/webhooks/${partner}`, { method: 'POST', headers, body });
        },
    };
}

export type PartnerClient = ReturnType<typeof createPartnerClient>;
