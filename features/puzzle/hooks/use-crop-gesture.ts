import { useMemo } from 'react';
import { Gesture } from 'react-native-gesture-handler';
import { useSharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import type { Crop } from '@/lib/api/order-types';
import { type Corner, dragCorner, findCorner, moveCrop, scaleCrop } from '../crop-geometry';
import { meetsMinimum } from '../print-specs';
import type { Framing } from './use-framing';

const CORNER_TOUCH_RADIUS = 28;

/** Where the photo is drawn in the canvas, in points. `scale` is points per photo pixel. */
export interface PhotoViewport {
    left: number;
    top: number;
    scale: number;
}

/** Dragging moves the crop, or resizes it from a corner. Pinching resizes it around its center. */
export function useCropGesture(framing: Framing, { left, top, scale }: PhotoViewport) {
    const { liveCrop, bounds, spec, commitCrop } = framing;
    const draggedCorner = useSharedValue<Corner | null>(null);

    return useMemo(() => {
        const updateCrop = (nextCrop: Crop) => {
            'worklet';
            const wasSharp = meetsMinimum(liveCrop.get(), spec);
            liveCrop.set(nextCrop);
            if (meetsMinimum(nextCrop, spec) !== wasSharp) scheduleOnRN(commitCrop, nextCrop);
        };
        // A zero move rounds a crop whose animation the gesture interrupted.
        const finishGesture = () => {
            'worklet';
            scheduleOnRN(commitCrop, moveCrop(liveCrop.get(), { x: 0, y: 0 }, bounds));
        };

        const pan = Gesture.Pan()
            .withTestId('crop-pan')
            .minDistance(1)
            .averageTouches(true)
            .onBegin(({ x, y }) => {
                const point = { x: (x - left) / scale, y: (y - top) / scale };
                draggedCorner.set(findCorner(liveCrop.get(), point, CORNER_TOUCH_RADIUS / scale));
            })
            .onChange(({ changeX, changeY, numberOfPointers }) => {
                const offset = { x: changeX / scale, y: changeY / scale };
                const corner = numberOfPointers > 1 ? null : draggedCorner.get();
                const crop = liveCrop.get();
                updateCrop(
                    corner
                        ? dragCorner(crop, corner, offset, bounds)
                        : moveCrop(crop, offset, bounds)
                );
            })
            .onEnd(finishGesture);

        const pinch = Gesture.Pinch()
            .withTestId('crop-pinch')
            .onChange(({ scaleChange }) => {
                updateCrop(scaleCrop(liveCrop.get(), scaleChange, bounds));
            })
            .onEnd(finishGesture);

        return Gesture.Simultaneous(pan, pinch);
    }, [liveCrop, draggedCorner, bounds, spec, commitCrop, left, top, scale]);
}
