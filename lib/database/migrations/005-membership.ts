export const createMembership = `
    CREATE TABLE subscription (
        id INTEGER PRIMARY KEY CHECK (id = 1),
        active INTEGER NOT NULL,
        product_id TEXT,
        expires_at INTEGER,
        activation_date TEXT,
        last_checked_at INTEGER NOT NULL
    );

    CREATE TABLE petal_grants (
        local_date TEXT PRIMARY KEY,
        status TEXT NOT NULL CHECK (status IN ('queued', 'sent', 'failed')),
        attempts INTEGER NOT NULL DEFAULT 0
    ) WITHOUT ROWID;

    CREATE TABLE garden_cache (
        id INTEGER PRIMARY KEY CHECK (id = 1),
        petals INTEGER NOT NULL,
        plants_json TEXT NOT NULL,
        fetched_at INTEGER NOT NULL
    );
`;
