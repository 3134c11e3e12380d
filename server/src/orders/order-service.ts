import { randomBytes } from 'node:crypto';

import { type FindOptions, type InferAttributes, Op } from 'sequelize';

import type { Context } from '../context.js';
import { ApiError } from '../http/api-error.js';
import { getUnusedUploadCutoff } from '../retention/retention-periods.js';
import type { Order } from './order-model.js';
import type { CreateOrderRequest, Pieces, Price } from './order-schemas.js';
import { assertPrintable } from './print-rules.js';

export function getPrice({ config }: Context, pieces: Pieces): Price {
    return { priceCents: config[`PRICE_CENTS_${pieces}`], currency: 'USD' };
}

/** Turns an upload into an order, or returns the order that already uses the upload. */
export function createOrder(
    context: Context,
    deviceHash: string,
    { uploadKey, pieces, orientation, crop }: CreateOrderRequest
): Promise<{ order: Order; isCreated: boolean }> {
    const { sequelize, Order, Upload } = context.database;
    const now = context.getNow();
    return sequelize.transaction(async (transaction) => {
        // The lock comes first: a concurrent duplicate waits here, then finds the new order.
        const upload = await Upload.findOne({
            where: {
                key: uploadKey,
                deviceHash,
                createdAt: { [Op.gt]: getUnusedUploadCutoff(now) },
            },
            transaction,
            lock: true,
        });
        const existingOrder = await Order.findOne({
            where: { uploadKey, deviceHash },
            transaction,
        });
        if (existingOrder) {
            return { order: existingOrder, isCreated: false };
        }
        if (!upload?.width || !upload.height) {
            throw new ApiError('upload_not_found', 'No photo is stored for uploadKey');
        }
        assertPrintable({ w: upload.width, h: upload.height }, pieces, orientation);

        await upload.destroy({ transaction });
        const order = await Order.create(
            {
                deviceHash,
                uploadKey,
                checkoutToken: randomBytes(32).toString('base64url'),
                status: 'awaiting_payment',
                pieces,
                orientation,
                crop,
                ...getPrice(context, pieces),
                createdAt: now,
            },
            { transaction }
        );
        return { order, isCreated: true };
    });
}

export function listOrders(
    { database }: Context,
    deviceHash: string
): Promise<InferAttributes<Order>[]> {
    return database.Order.findAll({
        where: { deviceHash },
        order: [['createdAt', 'DESC']],
        raw: true,
    });
}

export async function getOrder(
    { database }: Context,
    options: FindOptions<InferAttributes<Order>>
): Promise<Order> {
    const order = await database.Order.findOne(options);
    if (!order) {
        throw new ApiError('order_not_found', 'No such order exists');
    }
    return order;
}
