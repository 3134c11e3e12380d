import type { Sequelize } from 'sequelize';
import type { MigrationFn } from 'umzug';

export const createPetals: MigrationFn<Sequelize> = ({ context: sequelize }) =>
    sequelize.query(`
        CREATE TABLE petals (
            device_hash text NOT NULL,
            local_date date NOT NULL,
            PRIMARY KEY (device_hash, local_date)
        );
    `);
