// A row with an asset_id hides that asset; a row without one hides the inclusive date range.
export const createHiddenMemories = `
    CREATE TABLE hidden_memories (
        id INTEGER PRIMARY KEY,
        asset_id TEXT UNIQUE,
        start_date TEXT NOT NULL,
        end_date TEXT NOT NULL,
        CHECK (start_date <= end_date)
    );
    CREATE UNIQUE INDEX hidden_memories_range
        ON hidden_memories (start_date, end_date) WHERE asset_id IS NULL;
`;
