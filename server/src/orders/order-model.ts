import {
    type CreationOptional,
    DataTypes,
    type InferAttributes,
    type InferCreationAttributes,
    type Model,
    type Sequelize,
} from 'sequelize';

import type { Crop, OrderStatus, Orientation, Pieces, Price } from './order-schemas.js';

export interface Order extends Model<InferAttributes<Order>, InferCreationAttributes<Order>> {
    id: CreationOptional<string>;
    deviceHash: string;
    uploadKey: string;
    checkoutToken: string;
    status: OrderStatus;
    pieces: Pieces;
    orientation: Orientation;
    crop: Crop;
    priceCents: number;
    currency: Price['currency'];
    paymentId: string | null;
    trackingUrl: string | null;
    createdAt: Date;
    paidAt: Date | null;
    shippedAt: Date | null;
    deliveredAt: Date | null;
    /** The retention deadline. Null until the order ships, is cancelled or fails. */
    photoDeleteAt: Date | null;
    photoDeletedAt: Date | null;
}

export function defineOrderModel(sequelize: Sequelize) {
    return sequelize.define<Order>('order', {
        id: { type: DataTypes.UUID, primaryKey: true, defaultValue: DataTypes.UUIDV4 },
        deviceHash: { type: DataTypes.TEXT, allowNull: false },
        uploadKey: { type: DataTypes.UUID, allowNull: false },
        checkoutToken: { type: DataTypes.TEXT, allowNull: false },
        status: { type: DataTypes.TEXT, allowNull: false },
        pieces: { type: DataTypes.INTEGER, allowNull: false },
        orientation: { type: DataTypes.TEXT, allowNull: false },
        crop: { type: DataTypes.JSONB, allowNull: false },
        priceCents: { type: DataTypes.INTEGER, allowNull: false },
        currency: { type: DataTypes.TEXT, allowNull: false },
        paymentId: DataTypes.TEXT,
        trackingUrl: DataTypes.TEXT,
        createdAt: { type: DataTypes.DATE, allowNull: false },
        paidAt: DataTypes.DATE,
        shippedAt: DataTypes.DATE,
        deliveredAt: DataTypes.DATE,
        photoDeleteAt: DataTypes.DATE,
        photoDeletedAt: DataTypes.DATE,
    });
}
