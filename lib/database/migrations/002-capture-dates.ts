export const createCaptureDates = `
    CREATE TABLE exif_dates (
        asset_id TEXT PRIMARY KEY,
        modification_time INTEGER,
        date_time_original TEXT
    ) WITHOUT ROWID;

    CREATE TABLE undated_assets (
        asset_id TEXT PRIMARY KEY,
        month_day TEXT NOT NULL,
        asset_json TEXT NOT NULL
    );
    CREATE INDEX undated_assets_month_day ON undated_assets (month_day);

    CREATE TABLE undated_scan (
        id INTEGER PRIMARY KEY CHECK (id = 1),
        next_offset INTEGER NOT NULL,
        completed_on TEXT
    );
`;
