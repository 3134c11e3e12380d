import type { Crop, Size } from '@/lib/api/order-types';

// Every returned crop is whole pixels, inside the photo and at the print's ratio. Gestures call
// these functions on the UI thread. Worklets are not hoisted, so each precedes its callers.

/** The smallest crop's width, as a fraction of the largest crop's. */
const MIN_WIDTH_FRACTION = 0.2;

export interface CropBounds {
    photoSize: Size;
    inches: Size;
}

export interface Point {
    x: number;
    y: number;
}

/** The direction from the crop's center to a corner, on each axis. */
export interface Corner {
    x: -1 | 1;
    y: -1 | 1;
}

function clamp(value: number, minimum: number, maximum: number): number {
    'worklet';
    return Math.min(Math.max(value, minimum), maximum);
}

function getMaxWidth(area: Size, inches: Size): number {
    'worklet';
    return Math.min(area.w, Math.floor((area.h * inches.w) / inches.h));
}

function getCropSize(width: number, { photoSize, inches }: CropBounds): Size {
    'worklet';
    const maxWidth = getMaxWidth(photoSize, inches);
    const w = clamp(Math.round(width), Math.ceil(maxWidth * MIN_WIDTH_FRACTION), maxWidth);
    return { w, h: Math.round((w * inches.h) / inches.w) };
}

function positionCrop({ x, y }: Point, { w, h }: Size, { photoSize }: CropBounds): Crop {
    'worklet';
    return {
        x: clamp(Math.round(x), 0, photoSize.w - w),
        y: clamp(Math.round(y), 0, photoSize.h - h),
        w,
        h,
    };
}

function resizeAroundCenter(crop: Crop, width: number, bounds: CropBounds): Crop {
    'worklet';
    const size = getCropSize(width, bounds);
    const origin = { x: crop.x + (crop.w - size.w) / 2, y: crop.y + (crop.h - size.h) / 2 };
    return positionCrop(origin, size, bounds);
}

/** The largest crop, as close as possible to the center of `around` (by default, the photo). */
export function getLargestCrop(bounds: CropBounds, around?: Crop): Crop {
    const { photoSize } = bounds;
    return resizeAroundCenter(around ?? { x: 0, y: 0, ...photoSize }, photoSize.w, bounds);
}

export function scaleCrop(crop: Crop, factor: number, bounds: CropBounds): Crop {
    'worklet';
    return resizeAroundCenter(crop, crop.w * factor, bounds);
}

export function moveCrop(crop: Crop, offset: Point, bounds: CropBounds): Crop {
    'worklet';
    const origin = { x: crop.x + offset.x, y: crop.y + offset.y };
    return positionCrop(origin, getCropSize(crop.w, bounds), bounds);
}

/** Resizes the crop by moving `corner` along the diagonal. The opposite corner stays in place. */
export function dragCorner(crop: Crop, corner: Corner, offset: Point, bounds: CropBounds): Crop {
    'worklet';
    const { photoSize, inches } = bounds;
    const right = crop.x + crop.w;
    const bottom = crop.y + crop.h;
    const availableArea = {
        w: corner.x > 0 ? photoSize.w - crop.x : right,
        h: corner.y > 0 ? photoSize.h - crop.y : bottom,
    };
    const widthChange = (offset.x * corner.x + (offset.y * corner.y * inches.w) / inches.h) / 2;
    const width = Math.min(crop.w + widthChange, getMaxWidth(availableArea, inches));
    const size = getCropSize(width, bounds);
    const origin = {
        x: corner.x > 0 ? crop.x : right - size.w,
        y: corner.y > 0 ? crop.y : bottom - size.h,
    };
    return positionCrop(origin, size, bounds);
}

/** The corner within `radius` of `point`, if any. The middle of a small crop is never a corner. */
export function findCorner(crop: Crop, point: Point, radius: number): Corner | null {
    'worklet';
    const offsetX = point.x - (crop.x + crop.w / 2);
    const offsetY = point.y - (crop.y + crop.h / 2);
    const isNearEdge = (offset: number, side: number) =>
        Math.abs(offset) >= side / 4 && Math.abs(Math.abs(offset) - side / 2) <= radius;
    if (!isNearEdge(offsetX, crop.w) || !isNearEdge(offsetY, crop.h)) return null;
    return { x: offsetX < 0 ? -1 : 1, y: offsetY < 0 ? -1 : 1 };
}
