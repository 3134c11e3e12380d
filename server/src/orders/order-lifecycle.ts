import type { Context } from '../context.js';
import { deleteOrderPhotoIfDue } from '../retention/photo-deletion.js';
import { SHIPPED_PHOTO_RETENTION_MS } from '../retention/retention-periods.js';
import { addMilliseconds } from '../time.js';
import type { Order } from './order-model.js';
import { getOrder } from './order-service.js';
import { resolveStatus } from './order-status.js';

/** Delivery proves shipment, so it stands in until the printer reports the actual time. */
export function getShippedAt(order: Pick<Order, 'shippedAt' | 'deliveredAt'>): Date | null {
    return order.shippedAt ?? order.deliveredAt;
}

function getPhotoDeadline(order: Order, now: Date): Date | null {
    if (order.status === 'cancelled' || order.status === 'failed') {
        return order.photoDeleteAt ?? now;
    }
    const shippedAt = getShippedAt(order);
    return shippedAt && addMilliseconds(shippedAt, SHIPPED_PHOTO_RETENTION_MS);
}

/**
 * The only way that an order's status changes. Applies `mutate` under the row lock, updates the
 * photo's deadline, and deletes the photo after the commit if it is due.
 */
export async function updateOrder(
    context: Context,
    where: { id: string; deviceHash?: string },
    mutate: (order: Order) => void
): Promise<Order> {
    const updatedOrder = await context.database.sequelize.transaction(async (transaction) => {
        const order = await getOrder(context, { where, transaction, lock: true });
        mutate(order);
        order.photoDeleteAt = getPhotoDeadline(order, context.getNow());
        return order.save({ transaction });
    });
    await deleteOrderPhotoIfDue(context, updatedOrder.id);
    return updatedOrder;
}

export async function cancelOrder(
    context: Context,
    deviceHash: string,
    orderId: string
): Promise<Order> {
    const cancelledOrder = await updateOrder(context, { id: orderId, deviceHash }, (order) => {
        order.status = resolveStatus(order.status, 'cancelled');
    });
    // Reads photoDeletedAt, which is written after the status.
    return cancelledOrder.reload();
}

export async function expireUnpaidOrder(context: Context, orderId: string): Promise<void> {
    await updateOrder(context, { id: orderId }, (order) => {
        // A payment may have taken the lock first.
        if (order.status === 'awaiting_payment') {
            order.status = resolveStatus(order.status, 'cancelled');
        }
    });
}
