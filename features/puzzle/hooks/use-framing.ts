import { useEffect, useMemo, useRef, useState } from 'react';
import { useSharedValue, withTiming } from 'react-native-reanimated';
import type { Crop, Orientation, Pieces, Size } from '@/lib/api/order-types';
import { useServices } from '@/lib/services/services-context';
import { getLargestCrop, moveCrop, type Point, scaleCrop } from '../crop-geometry';
import { getDefaultOrientation, getPrintSpec, meetsMinimum } from '../print-specs';

const CROP_TIMING = { duration: 220 };
/** One step of a button or accessibility action. */
const SCALE_STEP = 1.1;
const MOVE_STEP_FRACTION = 0.05;

export type Framing = ReturnType<typeof useFraming>;

function getLayout(photoSize: Size, pieces: Pieces, orientation: Orientation) {
    const spec = getPrintSpec(pieces, orientation);
    return { spec, bounds: { photoSize, inches: spec.inches } };
}

/**
 * The state of the crop editor. Gestures write `liveCrop` on the UI thread, and call `commitCrop`
 * only when they end or cross the minimum size, so that a drag renders nothing.
 */
export function useFraming(photoSize: Size, pieces: Pieces) {
    const { playHaptic } = useServices();
    const [orientation, setOrientation] = useState(getDefaultOrientation(photoSize));
    const { spec, bounds } = useMemo(
        () => getLayout(photoSize, pieces, orientation),
        [photoSize, pieces, orientation]
    );
    const [crop, commitCrop] = useState(() => getLargestCrop(bounds));
    const liveCrop = useSharedValue(crop);

    const isSharp = meetsMinimum(crop, spec);
    const wasSharpRef = useRef(isSharp);
    useEffect(() => {
        if (isSharp !== wasSharpRef.current) playHaptic('impact');
        wasSharpRef.current = isSharp;
    }, [isSharp, playHaptic]);

    function animateTo(nextCrop: Crop) {
        commitCrop(nextCrop);
        liveCrop.set(withTiming(nextCrop, CROP_TIMING));
    }

    function rotate() {
        const nextOrientation = orientation === 'portrait' ? 'landscape' : 'portrait';
        setOrientation(nextOrientation);
        animateTo(getLargestCrop(getLayout(photoSize, pieces, nextOrientation).bounds, crop));
    }

    function move(direction: Point) {
        const x = direction.x * photoSize.w * MOVE_STEP_FRACTION;
        const y = direction.y * photoSize.h * MOVE_STEP_FRACTION;
        animateTo(moveCrop(crop, { x, y }, bounds));
    }

    return {
        orientation,
        spec,
        bounds,
        crop,
        liveCrop,
        isSharp,
        /** False when even the largest crop is too small in this orientation. */
        canBeSharp: meetsMinimum(photoSize, spec),
        commitCrop,
        rotate,
        move,
        enlarge: () => animateTo(scaleCrop(crop, SCALE_STEP, bounds)),
        shrink: () => animateTo(scaleCrop(crop, 1 / SCALE_STEP, bounds)),
    };
}
