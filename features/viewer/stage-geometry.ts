import type { WindowRect } from '@/lib/navigation/routes';
import { radii } from '@/theme/metrics';

export interface Size {
    width: number;
    height: number;
}

export interface Point {
    x: number;
    y: number;
}

export const MAX_ZOOM_SCALE = 5;

// Larger bitmaps risk Android's 100 MB limit for drawing one.
const MAX_IMAGE_SIDE_PX = 4096;
const DISMISS_DISTANCE = 120;
const DISMISS_PROJECTION_SEC = 0.15;
const MAX_DRAG_SHRINK = 0.35;

/** Returns the largest size with `aspectRatio` that fits in `bounds`. */
export function getContainedSize(aspectRatio: number, bounds: Size): Size {
    const width = Math.min(bounds.width, bounds.height * aspectRatio);
    return { width, height: width / aspectRatio };
}

/** Returns how many times larger than `frame` to decode an image that the user zooms into. */
export function getZoomedResolution(frame: Size, pixelRatio: number): number {
    const longSidePx = Math.max(frame.width, frame.height) * pixelRatio;
    return Math.min(MAX_ZOOM_SCALE, MAX_IMAGE_SIDE_PX / longSidePx);
}

export function isDismissDrag(translationY: number, velocityY: number): boolean {
    'worklet';
    return translationY + velocityY * DISMISS_PROJECTION_SEC > DISMISS_DISTANCE;
}

/** Returns 0 at rest, rising to 1 for a drag over half of the stage. */
export function getDragProgress(drag: Point, stage: Size): number {
    'worklet';
    return Math.min(Math.max(drag.y / (stage.height / 2), 0), 1);
}

function interpolate(from: number, to: number, progress: number): number {
    'worklet';
    return from + (to - from) * progress;
}

interface TransitionState {
    stage: WindowRect;
    /** The size of the media at rest. */
    frame: Size;
    /** Without a tile, the media fades instead of moving. */
    tile: WindowRect | undefined;
    /** 0 when closed and 1 when open. */
    progress: number;
    drag: Point;
}

/**
 * Returns the rectangle that clips the stage, as a size and an offset from the stage's center, and
 * the scale of the media inside it. At progress 0 the media covers the tile as the tile's image does.
 */
export function getStageGeometry({ stage, frame, tile, progress, drag }: TransitionState) {
    'worklet';
    const dragScale = 1 - MAX_DRAG_SHRINK * getDragProgress(drag, stage);
    if (!tile || progress === 1) {
        const { width, height } = stage;
        return { ...drag, width, height, radius: 0, scale: dragScale, opacity: progress };
    }
    const coverScale = Math.max(tile.width / frame.width, tile.height / frame.height);
    return {
        x: interpolate(tile.x - stage.x + (tile.width - stage.width) / 2, drag.x, progress),
        y: interpolate(tile.y - stage.y + (tile.height - stage.height) / 2, drag.y, progress),
        width: interpolate(tile.width, frame.width * dragScale, progress),
        height: interpolate(tile.height, frame.height * dragScale, progress),
        radius: interpolate(radii.thumbnail, 0, progress),
        scale: interpolate(coverScale, dragScale, progress),
        opacity: 1,
    };
}
