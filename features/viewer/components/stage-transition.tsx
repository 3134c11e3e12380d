import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle, useDerivedValue } from 'react-native-reanimated';
import type { WindowRect } from '@/lib/navigation/routes';
import type { ViewerTransition } from '../hooks/use-viewer-transition';
import { getStageGeometry, type Size } from '../stage-geometry';

interface StageTransitionProps {
    transition: ViewerTransition;
    frame: Size;
    tile: WindowRect | undefined;
    children: ReactNode;
}

/** Clips and scales `children` without changing their layout, which would reload their images. */
export function StageTransition({ transition, frame, tile, children }: StageTransitionProps) {
    const { stage, progress, drag } = transition;
    const geometry = useDerivedValue(() =>
        getStageGeometry({ stage, frame, tile, progress: progress.get(), drag: drag.get() })
    );
    const clipStyle = useAnimatedStyle(() => {
        const { x, y, width, height, radius, opacity } = geometry.get();
        const transform = [{ translateX: x }, { translateY: y }];
        return { width, height, borderRadius: radius, opacity, transform };
    });
    const scaleStyle = useAnimatedStyle(() => ({ transform: [{ scale: geometry.get().scale }] }));

    return (
        <Animated.View aria-hidden testID="stage-clip" style={[styles.clip, clipStyle]}>
            <Animated.View style={[{ width: stage.width, height: stage.height }, scaleStyle]}>
                {children}
            </Animated.View>
        </Animated.View>
    );
}

const styles = StyleSheet.create({
    clip: { alignItems: 'center', justifyContent: 'center', overflow: 'hidden' },
});
