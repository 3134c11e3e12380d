import type { Order } from '../orders/order-model.js';
import { getPrintSpec } from '../orders/print-rules.js';
import { PAYMENT_TIMEOUT_MS } from '../retention/retention-periods.js';
import { addMilliseconds } from '../time.js';
import type { PrinterOrder, Product, StoreOrder } from './partner-schemas.js';

function presentProduct({ id, status, pieces, orientation }: Order): Product {
    const { inches } = getPrintSpec(pieces, orientation);
    return { serverOrderId: id, status, pieces, orientation, inches };
}

export function presentStoreOrder(order: Order): StoreOrder {
    return {
        ...presentProduct(order),
        priceCents: order.priceCents,
        currency: order.currency,
        createdAt: order.createdAt.toISOString(),
        expiresAt: addMilliseconds(order.createdAt, PAYMENT_TIMEOUT_MS).toISOString(),
    };
}

export function presentPrinterOrder(order: Order, apiUrl: string): PrinterOrder {
    return { ...presentProduct(order), photoUrl: `${apiUrl}/printer/orders/${order.id}/photo` };
}
