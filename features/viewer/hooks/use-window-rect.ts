import { useRef, useState } from 'react';
import { useWindowDimensions, type View } from 'react-native';
import type { WindowRect } from '@/lib/navigation/routes';

/** Measures the view that gets `ref` and `onLayout`. Until then, `rect` is the whole window. */
export function useWindowRect() {
    const ref = useRef<View>(null);
    const window = useWindowDimensions();
    const [rect, setRect] = useState<WindowRect>({
        x: 0,
        y: 0,
        width: window.width,
        height: window.height,
    });

    function onLayout() {
        ref.current?.measureInWindow((x, y, width, height) => {
            // A screen that another one covers can measure as empty.
            if (width > 0 && height > 0) setRect({ x, y, width, height });
        });
    }

    return { ref, onLayout, rect };
}
