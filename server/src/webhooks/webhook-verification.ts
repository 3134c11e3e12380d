import type { Request } from 'express';
import { Webhook } from 'standardwebhooks';

import type { Config } from '../config.js';
import { ApiError } from '../http/api-error.js';
import { type Partner, type WebhookEvent, webhookEventSchema } from './webhook-schemas.js';

export const PARTNER_BY_EVENT_TYPE: Record<WebhookEvent['type'], Partner> = {
    'payment.succeeded': 'store',
    'order.printing': 'printer',
    'order.rejected': 'printer',
    'order.shipped': 'printer',
    'order.delivered': 'carrier',
};

export function getWebhookSecret(config: Config, partner: Partner): string {
    return {
        store: config.STORE_WEBHOOK_SECRET,
        printer: config.PRINTER_WEBHOOK_SECRET,
        carrier: config.CARRIER_WEBHOOK_SECRET,
    }[partner];
}

/** Returns the event in a raw request body, if `partner` signed it and may send its type. */
export function readWebhookEvent(config: Config, partner: Partner, request: Request): WebhookEvent {
    const event = webhookEventSchema.parse(
        verifyPayload(getWebhookSecret(config, partner), request)
    );
    if (PARTNER_BY_EVENT_TYPE[event.type] !== partner) {
        throw new ApiError('event_not_allowed', `The ${partner} may not send ${event.type}`);
    }
    return event;
}

function verifyPayload(secret: string, request: Request): unknown {
    const body = (request.body as Buffer | undefined) ?? '';
    try {
        return new Webhook(secret).verify(body, request.headers as Record<string, string>);
    } catch (error) {
        // verify() parses the JSON once the signature has matched.
        const code = error instanceof SyntaxError ? 'invalid_request' : 'invalid_signature';
        throw new ApiError(code, (error as Error).message);
    }
}
