import { createFakeDevice } from '@/dev/fakes/fake-device';
import { createFakePhotoLibrary } from '@/dev/fakes/library/fake-photo-library';
import { loadHiddenFilter } from '@/features/hidden/hidden-repository';
import { openTestDatabase } from '@/test/test-database';
import { loadDay } from '../library/load-day';
import { createMemorySource } from '../library/memory-source';
import { scanUndatedAssets } from '../library/undated-index';

export async function createLibrary(assets) {
    const device = createFakeDevice({ assets });
    const photoLibrary = createFakePhotoLibrary(device);
    const database = await openTestDatabase();
    return {
        device,
        photoLibrary,
        database,
        source: createMemorySource({ database, photoLibrary, loadHiddenFilter }),
    };
}

export function scanLibrary(source, options = {}) {
    const signal = new AbortController().signal;
    return scanUndatedAssets(source, {
        today: '2027-01-10',
        signal,
        onIndexChange() {},
        ...options,
    });
}

export function getAssetIds(sections) {
    return sections.flatMap(({ items }) => items.map(({ assetId }) => assetId));
}

/** Returns the ids that Today shows on `today` once every EXIF read has ended. */
export async function loadAssetIds(source, today, date = today) {
    await loadDay(source, { date, today }, () => {});
    while (source.enqueueExifBatch.activeCount > 0) await source.enqueueExifBatch(() => {});
    return getAssetIds(await loadDay(source, { date, today }));
}

export async function createScannedSource(assets) {
    const { source } = await createLibrary(assets);
    await scanLibrary(source);
    return source;
}
