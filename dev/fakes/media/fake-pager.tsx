import { useLayoutEffect, useRef, useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, {
    clamp,
    useAnimatedStyle,
    useSharedValue,
    withTiming,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import type { PagerProps } from '@/lib/services/media-services';

const ACTIVATION_DISTANCE = 10;
const PROJECTION_SEC = 0.2;

/** A pager on a pan gesture, which also follows a mouse. */
export function FakePager({
    index,
    isScrollEnabled,
    onIndexChange,
    onScrollingChange,
    children,
}: PagerProps) {
    const [width, setWidth] = useState(useWindowDimensions().width);
    const position = useSharedValue(index);
    const swipedIndexRef = useRef(index);

    useLayoutEffect(() => {
        if (index !== swipedIndexRef.current) position.set(index);
        swipedIndexRef.current = index;
    }, [index, position]);

    function settleOnPage(pageOffset: number) {
        const newIndex = clamp(index + clamp(pageOffset, -1, 1), 0, children.length - 1);
        swipedIndexRef.current = newIndex;
        if (newIndex !== index) onIndexChange(newIndex);
        position.set(
            withTiming(newIndex, { duration: 200 }, (isFinished) => {
                if (isFinished) scheduleOnRN(onScrollingChange, false);
            })
        );
    }

    const pan = Gesture.Pan()
        .withTestId('pager-pan')
        .runOnJS(true)
        .enabled(isScrollEnabled)
        .maxPointers(1)
        .activeOffsetX([-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE])
        .failOffsetY([-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE])
        .onStart(() => onScrollingChange(true))
        .onUpdate(({ translationX }) => position.set(index - translationX / width))
        .onEnd(({ translationX, velocityX }) =>
            settleOnPage(Math.round(-(translationX + velocityX * PROJECTION_SEC) / width))
        );

    const trackStyle = useAnimatedStyle(() => ({
        transform: [{ translateX: -position.get() * width }],
    }));

    return (
        <GestureDetector gesture={pan}>
            <View
                style={styles.viewport}
                onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
            >
                <Animated.View style={[styles.track, trackStyle]}>
                    {children.map((child) => (
                        <View key={child.key} style={{ width }}>
                            {child}
                        </View>
                    ))}
                </Animated.View>
            </View>
        </GestureDetector>
    );
}

const styles = StyleSheet.create({
    viewport: { position: 'absolute', inset: 0, overflow: 'hidden' },
    track: { flex: 1, flexDirection: 'row' },
});
