export const TILE_GAP = 2;
export const MIN_TILE_SIZE = 72;
export const MAX_PHOTO_TILES = 4;

/** Height divided by width, of the whole collage. */
const MIN_HEIGHT_RATIO = 0.42;
const MAX_HEIGHT_RATIO = 1.4;
const PREFERRED_HEIGHT_RATIO = 0.95;

/** Exponents that pull aspect ratios towards square, for sets whose true shapes leave slivers. */
const SHAPE_EXPONENTS = [1, 0.5, 0];

/** Costs that decide between arrangements with nearly the same crop. */
const HEIGHT_COST_WEIGHT = 0.08;
const IMBALANCE_COST_WEIGHT = 0.01;
const OVERFLOW_AREA_COST_WEIGHT = 0.5;

const LAYOUTS = ['hero', 'grid2', 'grid3', 'grid4'] as const;

export interface TileFrame {
    x: number;
    y: number;
    width: number;
    height: number;
}

export interface Collage {
    layout: (typeof LAYOUTS)[number] | 'overflow';
    height: number;
    /** One frame per aspect ratio, in the same order. */
    frames: TileFrame[];
}

/** A tile, or two arrangements side by side or stacked, with the shape that crops nothing. */
interface Arrangement {
    aspectRatio: number;
    split?: { isSideBySide: boolean; first: Arrangement; second: Arrangement };
}

/** Lists every way to cut a rectangle into tiles that keep the order of `aspectRatios`. */
function listArrangements(aspectRatios: number[]): Arrangement[] {
    if (aspectRatios.length === 1) return aspectRatios.map((aspectRatio) => ({ aspectRatio }));
    const arrangements: Arrangement[] = [];
    for (let splitIndex = 1; splitIndex < aspectRatios.length; splitIndex++) {
        const seconds = listArrangements(aspectRatios.slice(splitIndex));
        for (const first of listArrangements(aspectRatios.slice(0, splitIndex))) {
            for (const second of seconds) {
                // A row of three is listed once, as one tile beside a row of two.
                if (first.split?.isSideBySide !== true) {
                    const aspectRatio = first.aspectRatio + second.aspectRatio;
                    arrangements.push({
                        aspectRatio,
                        split: { isSideBySide: true, first, second },
                    });
                }
                if (first.split?.isSideBySide !== false) {
                    const aspectRatio = 1 / (1 / first.aspectRatio + 1 / second.aspectRatio);
                    arrangements.push({
                        aspectRatio,
                        split: { isSideBySide: false, first, second },
                    });
                }
            }
        }
    }
    return arrangements;
}

function computeFrames({ aspectRatio, split }: Arrangement, frame: TileFrame): TileFrame[] {
    if (!split) return [frame];
    const { isSideBySide, first, second } = split;
    const [position, size] = isSideBySide ? (['x', 'width'] as const) : (['y', 'height'] as const);
    const share = isSideBySide ? first.aspectRatio / aspectRatio : aspectRatio / first.aspectRatio;
    const secondOffset = Math.round((frame[size] + TILE_GAP) * share);
    return [
        ...computeFrames(first, { ...frame, [size]: secondOffset - TILE_GAP }),
        ...computeFrames(second, {
            ...frame,
            [position]: frame[position] + secondOffset,
            [size]: frame[size] - secondOffset,
        }),
    ];
}

/** Returns the share of a photo, from 0 to 1, that is cut away when it covers `frame`. */
export function getCropShare(aspectRatio: number, frame: TileFrame): number {
    const mismatch = aspectRatio / (frame.width / frame.height);
    return 1 - Math.min(mismatch, 1 / mismatch);
}

function getCost({ height, frames }: Collage, aspectRatios: number[], width: number): number {
    const areaShares = frames.map((frame) => (frame.width * frame.height) / (width * height));
    let cost = HEIGHT_COST_WEIGHT * Math.abs(Math.log(height / width / PREFERRED_HEIGHT_RATIO));
    cost += IMBALANCE_COST_WEIGHT * Math.log(Math.max(...areaShares) / Math.min(...areaShares));
    cost += OVERFLOW_AREA_COST_WEIGHT * (areaShares[MAX_PHOTO_TILES] ?? 0);
    for (const [index, frame] of frames.entries()) {
        cost += getCropShare(aspectRatios[index] ?? 1, frame) / frames.length;
        // Outweighs all other costs, so an undersized tile appears only when the width forces it.
        cost += Math.max(0, MIN_TILE_SIZE - Math.min(frame.width, frame.height));
    }
    return cost;
}

/**
 * Picks the arrangement and height that crop least. Takes one to five aspect ratios; the fifth
 * belongs to the "+k" tile.
 */
export function arrangeCollage(aspectRatios: number[], width: number): Collage {
    const layout = LAYOUTS[aspectRatios.length - 1] ?? 'overflow';
    let bestCollage: Collage = { layout, height: 0, frames: [] };
    let bestCost = Number.POSITIVE_INFINITY;
    for (const exponent of SHAPE_EXPONENTS) {
        for (const arrangement of listArrangements(
            aspectRatios.map((ratio) => ratio ** exponent)
        )) {
            const heightRatio = Math.min(
                Math.max(1 / arrangement.aspectRatio, MIN_HEIGHT_RATIO),
                MAX_HEIGHT_RATIO
            );
            const height = Math.round(width * heightRatio);
            const frames = computeFrames(arrangement, { x: 0, y: 0, width, height });
            const cost = getCost({ layout, height, frames }, aspectRatios, width);
            if (cost < bestCost) {
                bestCollage = { layout, height, frames };
                bestCost = cost;
            }
        }
    }
    return bestCollage;
}
