import type { Size } from '@/lib/api/order-types';
import type { Services } from '@/lib/services/services';
import { getDecodeSize } from './print-specs';

export interface PuzzlePhoto {
    assetId: string;
    uri: string;
    /** The upright size at which the photo is framed and exported. */
    size: Size;
    isDownsampled: boolean;
}

/** Resolves to null when the asset is no longer in the library. Never downloads. */
export async function loadPuzzlePhoto(
    { photoLibrary, printFiles }: Services,
    assetId: string
): Promise<PuzzlePhoto | null> {
    const asset = await photoLibrary.getAsset(assetId);
    if (!asset) return null;
    const reportedSize = { w: asset.width ?? 0, h: asset.height ?? 0 };
    const originalSize = isValidSize(reportedSize)
        ? reportedSize
        : await printFiles.readPhotoSize(assetId);
    if (!originalSize || !isValidSize(originalSize)) {
        throw new Error(`The pixel size of asset ${assetId} is unknown`);
    }
    const size = getDecodeSize(originalSize);
    return { assetId, uri: asset.uri, size, isDownsampled: size.w < originalSize.w };
}

function isValidSize({ w, h }: Size): boolean {
    return [w, h].every((side) => Number.isSafeInteger(side) && side > 0);
}

export function isSameSize(first: Size, second: Size): boolean {
    return first.w === second.w && first.h === second.h;
}
