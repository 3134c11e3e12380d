import type { CreatedOrder, ServerOrder } from '@/lib/api/order-types';
import type { Database } from '@/lib/database/database';
import type { PuzzleDesign } from '@/lib/navigation/puzzle-routes';
import type { PuzzleOrder } from './puzzle-order';

type OrderRow = Omit<PuzzleOrder, 'design'> & { design: string | null };

const IS_DRAFT = "status IN ('draft', 'uploading')";

const SELECT_ORDERS = `
    SELECT local_id AS localId, design, thumbnail, upload_key AS uploadKey,
        server_order_id AS serverOrderId, status, pieces, price_cents AS priceCents,
        created_at AS createdAt, photo_delete_at AS photoDeleteAt,
        photo_deleted_at AS photoDeletedAt, checkout_url AS checkoutUrl, tracking_url AS trackingUrl
    FROM puzzle_orders`;

function parseRow(row: OrderRow): PuzzleOrder {
    return { ...row, design: JSON.parse(row.design ?? 'null') };
}

/** Newest first. */
export async function listOrders(database: Database): Promise<PuzzleOrder[]> {
    const rows = await database.getAllAsync<OrderRow>(
        `${SELECT_ORDERS} ORDER BY created_at DESC, local_id`,
        []
    );
    return rows.map(parseRow);
}

/** Finds the asset's draft, or the row `localId` even if a sync has turned it into an order. */
export async function findDraft(
    database: Database,
    assetId: string,
    localId: string | null
): Promise<PuzzleOrder | null> {
    const row = await database.getFirstAsync<OrderRow>(
        `${SELECT_ORDERS} WHERE local_id = ? OR (asset_id = ? AND ${IS_DRAFT})`,
        [localId, assetId]
    );
    return row && parseRow(row);
}

/** Replaces the asset's earlier draft, if it has one. */
export async function saveDraft(
    database: Database,
    draft: { localId: string; design: PuzzleDesign; priceCents: number }
): Promise<void> {
    const { localId, design, priceCents } = draft;
    await database.runAsync(
        `INSERT OR REPLACE INTO puzzle_orders
            (local_id, asset_id, design, status, pieces, price_cents, created_at)
        VALUES (?, ?, ?, 'draft', ?, ?, ?)`,
        [
            localId,
            design.assetId,
            JSON.stringify(design),
            design.pieces,
            priceCents,
            new Date().toISOString(),
        ]
    );
}

export async function markUploading(
    database: Database,
    localId: string,
    thumbnail: string
): Promise<void> {
    await database.runAsync(
        `UPDATE puzzle_orders SET status = 'uploading', thumbnail = ? WHERE local_id = ?`,
        [thumbnail, localId]
    );
}

export async function saveUploadKey(
    database: Database,
    localId: string,
    uploadKey: string
): Promise<void> {
    await database.runAsync('UPDATE puzzle_orders SET upload_key = ? WHERE local_id = ?', [
        uploadKey,
        localId,
    ]);
}

/** The order is dated now, however old its draft is. */
export async function markAwaitingPayment(
    database: Database,
    localId: string,
    { serverOrderId, checkoutUrl }: CreatedOrder
): Promise<void> {
    await database.runAsync(
        `UPDATE puzzle_orders
        SET status = 'awaiting_payment', server_order_id = ?, checkout_url = ?, created_at = ?
        WHERE local_id = ? AND ${IS_DRAFT}`,
        [serverOrderId, checkoutUrl, new Date().toISOString(), localId]
    );
}

export async function resetInterruptedUploads(database: Database): Promise<void> {
    await database.runAsync(
        `UPDATE puzzle_orders SET status = 'draft' WHERE status = 'uploading'`,
        []
    );
}

export async function deleteDraft(database: Database, localId: string): Promise<void> {
    await database.runAsync(`DELETE FROM puzzle_orders WHERE local_id = ? AND ${IS_DRAFT}`, [
        localId,
    ]);
}

/** Matches on the upload key, so a draft whose creation response was lost becomes its order. */
export async function saveServerOrders(database: Database, orders: ServerOrder[]): Promise<void> {
    // SQLite needs the WHERE clause to parse ON CONFLICT after a SELECT.
    await database.runAsync(
        `INSERT INTO puzzle_orders (local_id, upload_key, server_order_id, status, pieces,
            price_cents, created_at, photo_delete_at, photo_deleted_at, checkout_url, tracking_url)
        SELECT value ->> 'serverOrderId', value ->> 'uploadKey', value ->> 'serverOrderId',
            value ->> 'status', value ->> 'pieces', value ->> 'priceCents', value ->> 'createdAt',
            value ->> 'photoDeleteAt', value ->> 'photoDeletedAt', value ->> 'checkoutUrl',
            value ->> 'trackingUrl'
        FROM json_each(?) WHERE true
        ON CONFLICT (upload_key) DO UPDATE SET
            server_order_id = excluded.server_order_id,
            status = excluded.status,
            price_cents = excluded.price_cents,
            photo_delete_at = excluded.photo_delete_at,
            photo_deleted_at = excluded.photo_deleted_at,
            checkout_url = excluded.checkout_url,
            tracking_url = excluded.tracking_url`,
        [JSON.stringify(orders)]
    );
}
