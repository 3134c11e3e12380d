import type { LibraryAsset } from '@/lib/services/photo-library';
import type { DatedAsset } from '../rules/asset-exclusions';
import { getCaptureDate } from '../rules/capture-date';
import type { ExifDates } from './exif-cache';

/** Pairs each asset with its capture date, and omits those that have none. */
export function dateAssets(assets: LibraryAsset[], exifDates: ExifDates): DatedAsset[] {
    return assets.flatMap((asset) => {
        const capture = getCaptureDate(asset, exifDates.get(asset.id) ?? null);
        return capture ? [{ asset, capture }] : [];
    });
}
