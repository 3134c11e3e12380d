import { Gesture } from 'react-native-gesture-handler';
import { withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { isDismissDrag } from '../stage-geometry';
import type { ViewerTransition } from './use-viewer-transition';
import type { Zoom } from './use-zoom';

const ACTIVATION_DISTANCE = 12;
const LONG_PRESS_MS = 300;
const DOUBLE_TAP_DELAY_MS = 220;

interface StageGestureOptions {
    transition: ViewerTransition;
    zoom: Zoom;
    onTap(): void;
    onLongPress: (() => void) | undefined;
}

/** Every gesture of the stage except the pager's swipe and the page's pinch and pan. */
export function useStageGesture({ transition, zoom, onTap, onLongPress }: StageGestureOptions) {
    const { stage, drag, close } = transition;

    const dismissPan = Gesture.Pan()
        .withTestId('dismiss-pan')
        .enabled(!zoom.isZoomed)
        .maxPointers(1)
        .activeOffsetY(ACTIVATION_DISTANCE)
        .failOffsetY(-ACTIVATION_DISTANCE)
        .failOffsetX([-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE])
        .onUpdate(({ translationX, translationY }) => {
            drag.set({ x: translationX, y: translationY });
        })
        .onEnd(({ translationY, velocityY }, isSuccessful) => {
            if (isSuccessful && isDismissDrag(translationY, velocityY)) scheduleOnRN(close);
            else drag.set(withTiming({ x: 0, y: 0 }, { duration: 200 }));
        });

    const doubleTap = Gesture.Tap()
        .withTestId('double-tap')
        .runOnJS(true)
        .numberOfTaps(2)
        .maxDelay(DOUBLE_TAP_DELAY_MS)
        .maxDistance(3 * ACTIVATION_DISTANCE)
        .onStart(({ x, y }) => zoom.toggle({ x: x - stage.width / 2, y: y - stage.height / 2 }));

    const singleTap = Gesture.Tap()
        .withTestId('single-tap')
        .runOnJS(true)
        .maxDistance(ACTIVATION_DISTANCE)
        .onStart(() => onTap());

    const longPress = Gesture.LongPress()
        .withTestId('long-press')
        .runOnJS(true)
        .enabled(onLongPress !== undefined)
        .minDuration(LONG_PRESS_MS)
        .onStart(() => onLongPress?.());

    return Gesture.Race(dismissPan, longPress, Gesture.Exclusive(doubleTap, singleTap));
}
