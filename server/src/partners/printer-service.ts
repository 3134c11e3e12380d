import type { FileHandle } from 'node:fs/promises';

import type { Context } from '../context.js';
import { ApiError } from '../http/api-error.js';
import type { Order } from '../orders/order-model.js';
import { getOrder } from '../orders/order-service.js';
import { IN_PRODUCTION_STATUSES } from '../orders/order-status.js';

export function listOrdersInProduction({ database }: Context): Promise<Order[]> {
    return database.Order.findAll({
        where: { status: IN_PRODUCTION_STATUSES },
        order: [['paidAt', 'ASC']],
    });
}

/** The photo is available from payment until its deadline, which allows a reprint. */
export async function openOrderPhoto(context: Context, orderId: string): Promise<FileHandle> {
    const order = await getOrder(context, { where: { id: orderId } });
    const isPastDeadline = order.photoDeleteAt !== null && order.photoDeleteAt <= context.getNow();
    if (!order.paidAt || isPastDeadline) {
        throw new ApiError('photo_not_available', 'The order is unpaid or its photo is deleted');
    }
    return context.photoStorage.openPhoto(order.uploadKey);
}
