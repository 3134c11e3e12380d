import type { Database } from '@/lib/database/database';
import type { Garden } from '@/lib/services/membership-services';

export interface GardenSnapshot extends Garden {
    fetchedAt: number;
}

export async function loadCachedGarden(database: Database): Promise<GardenSnapshot | null> {
    const row = await database.getFirstAsync<{
        petals: number;
        plantsJson: string;
        fetchedAt: number;
    }>('SELECT petals, plants_json AS plantsJson, fetched_at AS fetchedAt FROM garden_cache', []);
    return (
        row && { petals: row.petals, plants: JSON.parse(row.plantsJson), fetchedAt: row.fetchedAt }
    );
}

export async function saveCachedGarden(
    database: Database,
    { petals, plants, fetchedAt }: GardenSnapshot
): Promise<void> {
    await database.runAsync(
        'REPLACE INTO garden_cache (id, petals, plants_json, fetched_at) VALUES (1, ?, ?, ?)',
        [petals, JSON.stringify(plants), fetchedAt]
    );
}
