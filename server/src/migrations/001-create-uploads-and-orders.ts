import type { Sequelize } from 'sequelize';
import type { MigrationFn } from 'umzug';

export const createUploadsAndOrders: MigrationFn<Sequelize> = ({ context: sequelize }) =>
    sequelize.query(`
        CREATE TABLE uploads (
            key uuid PRIMARY KEY,
            device_hash text NOT NULL,
            width integer,
            height integer,
            created_at timestamptz NOT NULL
        );
        CREATE INDEX uploads_device_index ON uploads (device_hash);

        CREATE TABLE orders (
            id uuid PRIMARY KEY,
            device_hash text NOT NULL,
            upload_key uuid NOT NULL UNIQUE,
            checkout_token text NOT NULL UNIQUE,
            status text NOT NULL CHECK (status IN (
                'awaiting_payment', 'paid', 'printing', 'shipped', 'delivered',
                'cancelled', 'failed'
            )),
            pieces integer NOT NULL,
            orientation text NOT NULL CHECK (orientation IN ('portrait', 'landscape')),
            crop jsonb NOT NULL,
            price_cents integer NOT NULL CHECK (price_cents > 0),
            currency text NOT NULL,
            payment_id text,
            tracking_url text,
            created_at timestamptz NOT NULL,
            paid_at timestamptz,
            shipped_at timestamptz,
            delivered_at timestamptz,
            photo_delete_at timestamptz,
            photo_deleted_at timestamptz
        );
        CREATE INDEX orders_device_index ON orders (device_hash, created_at);
        CREATE INDEX orders_status_index ON orders (status, created_at);
        CREATE INDEX orders_retention_index ON orders (photo_delete_at)
            WHERE photo_deleted_at IS NULL;
    `);
