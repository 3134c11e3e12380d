// Orders restored from the server have no asset_id, design or thumbnail. Timestamps are ISO 8601.
export const createPuzzleOrders = `
    CREATE TABLE puzzle_orders (
        local_id TEXT PRIMARY KEY,
        asset_id TEXT,
        design TEXT,
        thumbnail TEXT,
        upload_key TEXT UNIQUE,
        server_order_id TEXT,
        status TEXT NOT NULL,
        pieces INTEGER NOT NULL,
        price_cents INTEGER NOT NULL,
        created_at TEXT NOT NULL,
        photo_delete_at TEXT,
        photo_deleted_at TEXT,
        checkout_url TEXT,
        tracking_url TEXT
    );
    CREATE UNIQUE INDEX puzzle_orders_one_draft_per_asset ON puzzle_orders (asset_id)
        WHERE status IN ('draft', 'uploading');
`;
