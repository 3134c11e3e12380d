import type { Orientation, Pieces, Size } from '@/lib/api/order-types';

export interface PrintSpec {
    inches: Size;
    /** The smallest crop that prints sharply: 150 px per inch. */
    minPx: Size;
    /** Columns and rows of pieces. */
    grid: Size;
}

export const PIECE_COUNTS: Pieces[] = [110, 252, 500, 1000];

const PORTRAIT_SPECS: Record<Pieces, PrintSpec> = {
    110: { inches: { w: 8, h: 10 }, minPx: { w: 1200, h: 1500 }, grid: { w: 10, h: 11 } },
    252: { inches: { w: 11, h: 14 }, minPx: { w: 1650, h: 2100 }, grid: { w: 14, h: 18 } },
    500: { inches: { w: 16, h: 20 }, minPx: { w: 2400, h: 3000 }, grid: { w: 20, h: 25 } },
    1000: { inches: { w: 20, h: 27 }, minPx: { w: 3000, h: 4050 }, grid: { w: 25, h: 40 } },
};

/** About 260 MB once decoded. Admits 64-megapixel sensors and the largest iPhone panoramas. */
const MAX_DECODED_PIXEL_COUNT = 65_000_000;

function swapSides({ w, h }: Size): Size {
    return { w: h, h: w };
}

export function getPrintSpec(pieces: Pieces, orientation: Orientation): PrintSpec {
    const spec = PORTRAIT_SPECS[pieces];
    if (orientation === 'portrait') return spec;
    const { inches, minPx, grid } = spec;
    return { inches: swapSides(inches), minPx: swapSides(minPx), grid: swapSides(grid) };
}

export function meetsMinimum(size: Size, { minPx }: PrintSpec): boolean {
    'worklet';
    return size.w >= minPx.w && size.h >= minPx.h;
}

/** The orientation that follows the photo. If a size does not fit this way, it fits in neither. */
export function getDefaultOrientation(photoSize: Size): Orientation {
    return photoSize.w >= photoSize.h ? 'landscape' : 'portrait';
}

/** The sizes that the photo prints sharply, smallest first. */
export function getPrintablePieces(photoSize: Size): Pieces[] {
    const orientation = getDefaultOrientation(photoSize);
    return PIECE_COUNTS.filter((pieces) =>
        meetsMinimum(photoSize, getPrintSpec(pieces, orientation))
    );
}

/**
 * The size at which a photo is framed and exported. Android skips pixels while decoding only in
 * powers of two, so an oversized photo is halved until it fits in memory.
 */
export function getDecodeSize(size: Size): Size {
    if (size.w * size.h <= MAX_DECODED_PIXEL_COUNT) return size;
    return getDecodeSize({ w: Math.floor(size.w / 2), h: Math.floor(size.h / 2) });
}
