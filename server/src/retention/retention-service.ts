import { Op } from 'sequelize';

import type { Context } from '../context.js';
import { expireUnpaidOrder } from '../orders/order-lifecycle.js';
import { IN_PRODUCTION_STATUSES } from '../orders/order-status.js';
import { addMilliseconds } from '../time.js';
import {
    buildDuePhotoFilter,
    deleteOrderPhotoIfDue,
    deleteUnusedUpload,
} from './photo-deletion.js';
import {
    getUnusedUploadCutoff,
    PAYMENT_TIMEOUT_MS,
    SHIPPING_TIMEOUT_MS,
} from './retention-periods.js';

/** Handles each row in its own transaction, so several instances can run this at once. */
export async function runRetention(context: Context): Promise<void> {
    await expireUnpaidOrders(context);
    await deleteDueOrderPhotos(context);
    await deleteUnusedUploads(context);
    await logOverdueOrders(context);
}

async function expireUnpaidOrders(context: Context): Promise<void> {
    const cutoff = addMilliseconds(context.getNow(), -PAYMENT_TIMEOUT_MS);
    const orders = await context.database.Order.findAll({
        attributes: ['id'],
        where: { status: 'awaiting_payment', createdAt: { [Op.lte]: cutoff } },
    });
    for (const { id } of orders) {
        await expireUnpaidOrder(context, id);
    }
}

async function deleteDueOrderPhotos(context: Context): Promise<void> {
    const orders = await context.database.Order.findAll({
        attributes: ['id'],
        where: buildDuePhotoFilter(context.getNow()),
    });
    for (const { id } of orders) {
        await deleteOrderPhotoIfDue(context, id);
    }
}

async function deleteUnusedUploads(context: Context): Promise<void> {
    const uploads = await context.database.Upload.findAll({
        attributes: ['key'],
        where: { createdAt: { [Op.lte]: getUnusedUploadCutoff(context.getNow()) } },
    });
    for (const { key } of uploads) {
        await deleteUnusedUpload(context, key);
    }
}

async function logOverdueOrders({ database, logger, getNow }: Context): Promise<void> {
    const cutoff = addMilliseconds(getNow(), -SHIPPING_TIMEOUT_MS);
    const orderCount = await database.Order.count({
        where: { status: IN_PRODUCTION_STATUSES, paidAt: { [Op.lte]: cutoff } },
    });
    if (orderCount > 0) {
        logger.error({ orderCount }, 'Paid orders are overdue for shipping');
    }
}
