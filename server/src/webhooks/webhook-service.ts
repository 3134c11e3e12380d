import type { Context } from '../context.js';
import { ApiError } from '../http/api-error.js';
import { updateOrder } from '../orders/order-lifecycle.js';
import type { Order } from '../orders/order-model.js';
import { resolveStatus } from '../orders/order-status.js';
import type { Payment, WebhookEvent } from './webhook-schemas.js';

/** Idempotent: each event records facts that are written once, so no event ids are stored. */
export async function applyWebhookEvent(context: Context, event: WebhookEvent): Promise<void> {
    // A partner's fast clock must not postpone a photo's deletion.
    const occurredAt = getEarlierDate(new Date(event.timestamp), context.getNow());
    await updateOrder(context, { id: event.data.serverOrderId }, (order) => {
        switch (event.type) {
            case 'payment.succeeded':
                recordPayment(order, event.data, occurredAt);
                break;
            case 'order.printing':
                order.status = resolveStatus(order.status, 'printing');
                break;
            case 'order.rejected':
                order.status = resolveStatus(order.status, 'failed');
                break;
            case 'order.shipped':
                order.status = resolveStatus(order.status, 'shipped');
                order.shippedAt ??= getEarlierDate(occurredAt, order.deliveredAt ?? occurredAt);
                order.trackingUrl ??= event.data.trackingUrl ?? null;
                break;
            case 'order.delivered':
                order.status = resolveStatus(order.status, 'delivered');
                order.deliveredAt ??= occurredAt;
                break;
        }
    });
}

function recordPayment(order: Order, payment: Payment, paidAt: Date): void {
    const { paymentId, amountCents, currency } = payment;
    if (order.paymentId === paymentId) {
        return;
    }
    if (order.paymentId !== null) {
        throw new ApiError('duplicate_payment', `The order is already paid. Refund ${paymentId}`);
    }
    if (order.status === 'cancelled') {
        throw new ApiError(
            'payment_after_cancellation',
            `The order is cancelled. Refund ${paymentId}`
        );
    }
    if (amountCents !== order.priceCents || currency.toUpperCase() !== order.currency) {
        throw new ApiError(
            'payment_amount_mismatch',
            `Expected ${order.priceCents} ${order.currency} cents, received ${amountCents} ` +
                `${currency} cents. Refund ${paymentId}`
        );
    }
    order.set({ status: resolveStatus(order.status, 'paid'), paymentId, paidAt });
}

function getEarlierDate(first: Date, second: Date): Date {
    return first < second ? first : second;
}
