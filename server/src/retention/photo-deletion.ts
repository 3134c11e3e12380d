import { Op, type Transaction } from 'sequelize';

import type { Context } from '../context.js';

const LOCK_OR_SKIP = { lock: true, skipLocked: true };

export function buildDuePhotoFilter(now: Date) {
    return { photoDeleteAt: { [Op.lte]: now }, photoDeletedAt: null };
}

export function deleteOrderPhotoIfDue(context: Context, orderId: string): Promise<void> {
    const now = context.getNow();
    return attemptDeletion(context, async (transaction) => {
        const order = await context.database.Order.findOne({
            where: { id: orderId, ...buildDuePhotoFilter(now) },
            transaction,
            ...LOCK_OR_SKIP,
        });
        if (order) {
            await context.photoStorage.deletePhoto(order.uploadKey);
            await order.update({ photoDeletedAt: now }, { transaction });
        }
    });
}

export function deleteUnusedUpload(context: Context, uploadKey: string): Promise<void> {
    return attemptDeletion(context, async (transaction) => {
        const upload = await context.database.Upload.findByPk(uploadKey, {
            transaction,
            ...LOCK_OR_SKIP,
        });
        if (upload) {
            await context.photoStorage.deletePhoto(uploadKey);
            await upload.destroy({ transaction });
        }
    });
}

/** A failure is logged and leaves the row unchanged, so the next retention run retries it. */
async function attemptDeletion(
    { database, logger }: Context,
    deletion: (transaction: Transaction) => Promise<void>
): Promise<void> {
    try {
        await database.sequelize.transaction(deletion);
    } catch (error) {
        logger.error({ err: error }, 'Photo deletion failed');
    }
}
