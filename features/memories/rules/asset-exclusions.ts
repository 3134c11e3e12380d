import type { LibraryAsset } from '@/lib/services/photo-library';
import { type CaptureDate, isPlausibleInstant } from './capture-date';

const SCREENSHOT_PATTERN =
    /^(screen[ _-]?(shot|capture)|bildschirmfoto|captura de (pantalla|tela)|capture d.écran)/i;
const RAW_PATTERN = /\.(3fr|arw|cr[23w]|dng|nef|nrw|orf|pef|raf|raw|rw[2l]|sr[2fw]|x3f)$/i;

export interface DatedAsset {
    asset: LibraryAsset;
    capture: CaptureDate;
}

export function hasScreenshotName({ filename }: LibraryAsset): boolean {
    return SCREENSHOT_PATTERN.test(filename ?? '');
}

function isRaw({ asset }: DatedAsset): boolean {
    return RAW_PATTERN.test(asset.filename ?? '');
}

/** Equal for the files that one shutter press wrote: the same base name and the same second. */
function getExposureKey({ asset, capture }: DatedAsset): string {
    const baseName = asset.filename?.split('.')[0]?.toLowerCase();
    return isPlausibleInstant(asset.creationTime)
        ? `${baseName} ${Math.floor(asset.creationTime / 1000)}`
        : `${baseName} ${capture.date} ${capture.time}`;
}

/** Removes each RAW file that has a processed image from the same exposure. */
export function removeRawDuplicates(datedAssets: DatedAsset[]): DatedAsset[] {
    if (!datedAssets.some(isRaw)) return datedAssets;
    const processedKeys = new Set(
        datedAssets
            .filter((dated) => dated.asset.mediaType === 'image' && !isRaw(dated))
            .map(getExposureKey)
    );
    return datedAssets.filter(
        (dated) => !isRaw(dated) || !processedKeys.has(getExposureKey(dated))
    );
}
