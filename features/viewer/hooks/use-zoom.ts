import { useRef, useState } from 'react';
import type { ResumableZoomRefType } from 'react-native-zoom-toolkit';
import { useReduceMotion } from '@/lib/hooks/use-reduce-motion';
import type { Point } from '../stage-geometry';

const TOGGLE_SCALE = 2.5;

export type Zoom = ReturnType<typeof useZoom>;

/** The zoom of the current page, which attaches `ref` and reports pinches to `setIsZoomed`. */
export function useZoom() {
    const ref = useRef<ResumableZoomRefType>(null);
    const [isZoomed, setIsZoomed] = useState(false);
    const isAnimated = !useReduceMotion();

    /** Zooms out, or in around `focus`, an offset from the stage's center. */
    function toggle(focus: Point = { x: 0, y: 0 }) {
        const scale = isZoomed ? 1 : TOGGLE_SCALE;
        ref.current?.setTransformState(
            { scale, translateX: focus.x * (1 - scale), translateY: focus.y * (1 - scale) },
            isAnimated
        );
        setIsZoomed(!isZoomed);
    }

    return { ref, isZoomed, setIsZoomed, toggle };
}
