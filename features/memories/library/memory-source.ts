import pLimit, { type LimitFunction } from 'p-limit';
import type { Database } from '@/lib/database/database';
import type { AssetSubtypes, PhotoLibrary } from '@/lib/services/photo-library';

/** Where memories are read from, with what is remembered for as long as the app runs. */
export interface MemorySource {
    database: Database;
    photoLibrary: PhotoLibrary;
    subtypesByAssetId: Map<string, AssetSubtypes>;
    /** Cloud-only and unreadable files, which may become readable by the next launch. */
    assetIdsWithoutExifAccess: Set<string>;
    /** Runs one batch of EXIF reads at a time. */
    enqueueExifBatch: LimitFunction;
}

export function createMemorySource(database: Database, photoLibrary: PhotoLibrary): MemorySource {
    return {
        database,
        photoLibrary,
        subtypesByAssetId: new Map(),
        assetIdsWithoutExifAccess: new Set(),
        enqueueExifBatch: pLimit(1),
    };
}
