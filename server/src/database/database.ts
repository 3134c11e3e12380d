import { Sequelize } from 'sequelize';

import { definePetalModel } from '../garden/petal-model.js';
import { defineOrderModel } from '../orders/order-model.js';
import { defineUploadModel } from '../uploads/upload-model.js';

const CONNECTION_TIMEOUT_MS = 5000;

export function createDatabase(databaseUrl: string) {
    const sequelize = new Sequelize(databaseUrl, {
        logging: false,
        define: { underscored: true, timestamps: false },
        pool: { max: 10, acquire: 2 * CONNECTION_TIMEOUT_MS },
        dialectOptions: { connectionTimeoutMillis: CONNECTION_TIMEOUT_MS, keepAlive: true },
    });
    return {
        sequelize,
        Upload: defineUploadModel(sequelize),
        Order: defineOrderModel(sequelize),
        Petal: definePetalModel(sequelize),
    };
}

export type Database = ReturnType<typeof createDatabase>;
