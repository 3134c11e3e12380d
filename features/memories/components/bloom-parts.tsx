import type { ViewStyle } from 'react-native';
import Animated, { type SharedValue, useAnimatedStyle } from 'react-native-reanimated';
import type { Petal } from '@/components/flower/flower-geometry';

/** The part of the whole animation, from 0 to 1, during which one shape moves. */
export type Interval = readonly [start: number, end: number];

interface AnimatedShapeProps {
    progress: SharedValue<number>;
    interval: Interval;
}

/** Returns the progress through `interval`, from 0 to 1, with an ease-out curve. */
export function getIntervalProgress(progress: number, [start, end]: Interval): number {
    'worklet';
    const linearProgress = Math.min(Math.max((progress - start) / (end - start), 0), 1);
    return 1 - (1 - linearProgress) ** 3;
}

/** Like `getIntervalProgress`, but passes 1 slightly before it settles. */
function getOvershootProgress(progress: number, interval: Interval): number {
    'worklet';
    const easedProgress = getIntervalProgress(progress, interval);
    return easedProgress + 0.4 * easedProgress ** 2 * Math.sin(easedProgress * Math.PI);
}

/** An ellipse centered on its parent's origin. */
export function createEllipseStyle(radiusX: number, radiusY: number, fill: string): ViewStyle {
    return {
        position: 'absolute',
        left: -radiusX,
        top: -radiusY,
        width: 2 * radiusX,
        height: 2 * radiusY,
        borderRadius: '50%',
        backgroundColor: fill,
    };
}

/** A shape that scales up from its transform origin. */
export function GrowingShape({
    progress,
    interval,
    style,
}: AnimatedShapeProps & { style: ViewStyle }) {
    const animatedStyle = useAnimatedStyle(() => ({
        transform: [{ scale: getOvershootProgress(progress.value, interval) }],
    }));
    return <Animated.View style={[style, animatedStyle]} />;
}

interface OpeningPetalProps extends AnimatedShapeProps {
    petal: Petal;
    fill: string;
}

/** A petal that swings out from the flower's center. */
export function OpeningPetal({ progress, interval, petal, fill }: OpeningPetalProps) {
    const { angle, distance, radiusAcross, radiusAlong } = petal;
    const animatedStyle = useAnimatedStyle(() => ({
        transform: [
            { rotate: `${angle - 40 * (1 - getIntervalProgress(progress.value, interval))}deg` },
            { scale: getOvershootProgress(progress.value, interval) },
            { translateY: -distance },
        ],
    }));
    return (
        <Animated.View
            style={[createEllipseStyle(radiusAcross, radiusAlong, fill), animatedStyle]}
        />
    );
}
