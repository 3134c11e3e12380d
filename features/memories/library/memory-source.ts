import pLimit, { type LimitFunction } from 'p-limit';
import type { loadHiddenFilter } from '@/features/hidden';
import type { Database } from '@/lib/database/database';
import type { AssetSubtypes, PhotoLibrary } from '@/lib/services/photo-library';

interface MemoryInputs {
    database: Database;
    photoLibrary: PhotoLibrary;
    loadHiddenFilter: typeof loadHiddenFilter;
}

/** The inputs of a day, with the caches that last for as long as the app runs. */
export interface MemorySource extends MemoryInputs {
    subtypesByAssetId: Map<string, AssetSubtypes>;
    /** Cloud-only and unreadable files, which may become readable by the next launch. */
    assetIdsWithoutExifAccess: Set<string>;
    /** Runs one batch of EXIF reads at a time. */
    enqueueExifBatch: LimitFunction;
}

export function createMemorySource(inputs: MemoryInputs): MemorySource {
    return {
        ...inputs,
        subtypesByAssetId: new Map(),
        assetIdsWithoutExifAccess: new Set(),
        enqueueExifBatch: pLimit(1),
    };
}
