export const createViewLog = `
    CREATE TABLE view_log (
        local_date TEXT PRIMARY KEY,
        visited_at INTEGER NOT NULL,
        utc_offset_minutes INTEGER NOT NULL,
        viewed_asset_ids TEXT NOT NULL DEFAULT '[]',
        completed_at INTEGER
    ) STRICT
`;
