import type { InferAttributes } from 'sequelize';

import { getShippedAt } from './order-lifecycle.js';
import type { Order } from './order-model.js';
import type { OrderResponse } from './order-schemas.js';

export function buildCheckoutUrl(storeCheckoutUrl: string, checkoutToken: string): string {
    const url = new URL(storeCheckoutUrl);
    url.searchParams.set('token', checkoutToken);
    return url.href;
}

export function presentOrder(
    order: InferAttributes<Order>,
    storeCheckoutUrl: string
): OrderResponse {
    const isPayable = order.status === 'awaiting_payment';
    return {
        serverOrderId: order.id,
        uploadKey: order.uploadKey,
        status: order.status,
        pieces: order.pieces,
        orientation: order.orientation,
        priceCents: order.priceCents,
        currency: order.currency,
        createdAt: order.createdAt.toISOString(),
        shippedAt: getShippedAt(order)?.toISOString() ?? null,
        photoDeleteAt: order.photoDeleteAt?.toISOString() ?? null,
        photoDeletedAt: order.photoDeletedAt?.toISOString() ?? null,
        checkoutUrl: isPayable ? buildCheckoutUrl(storeCheckoutUrl, order.checkoutToken) : null,
        trackingUrl: order.trackingUrl,
    };
}
