import { LinearGradient } from 'expo-linear-gradient';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, useDerivedValue, withTiming } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useBottomPadding } from '@/components/screen';
import { FADE_TIMING } from '@/theme/motion';
import type { ViewerTransition } from '../hooks/use-viewer-transition';

// Over a white photo, the first two stops keep white text at a contrast above 4.5.
const SCRIM_COLORS = ['#000000CC', '#00000094', '#00000033', '#00000000'] as const;
const SCRIM_LOCATIONS = [0, 0.72, 0.9, 1] as const;
const SCRIM_OVERHANG = 28;
const SCRIM_DIRECTIONS = {
    top: { start: { x: 0, y: 0 }, end: { x: 0, y: 1 } },
    bottom: { start: { x: 0, y: 1 }, end: { x: 0, y: 0 } },
};

interface ChromeBarProps {
    edge: 'top' | 'bottom';
    isVisible: boolean;
    transition: ViewerTransition;
    children: ReactNode;
}

/** Controls over the stage. Touches between them reach the stage. */
export function ChromeBar({ edge, isVisible, transition, children }: ChromeBarProps) {
    const { backdropOpacity } = transition;
    const insets = useSafeAreaInsets();
    const paddingBottom = useBottomPadding();
    const visibility = useDerivedValue(() => withTiming(isVisible ? 1 : 0, FADE_TIMING));
    const fadeStyle = useAnimatedStyle(() => ({
        // The controls fade out early in a drag, before the screen behind them shows through.
        opacity: visibility.get() * backdropOpacity.get() ** 6,
        display: visibility.get() === 0 ? 'none' : 'flex',
    }));
    const padding =
        edge === 'top'
            ? { paddingTop: insets.top + 8, paddingBottom: SCRIM_OVERHANG }
            : { paddingTop: SCRIM_OVERHANG, paddingBottom };

    return (
        <Animated.View aria-hidden={!isVisible} style={[styles.bar, { [edge]: 0 }, fadeStyle]}>
            <LinearGradient
                colors={SCRIM_COLORS}
                locations={SCRIM_LOCATIONS}
                {...SCRIM_DIRECTIONS[edge]}
                style={styles.scrim}
            />
            <View className="gap-2.5 px-4" style={[styles.content, padding]}>
                {children}
            </View>
        </Animated.View>
    );
}

const styles = StyleSheet.create({
    bar: { position: 'absolute', left: 0, right: 0, zIndex: 1, pointerEvents: 'box-none' },
    scrim: { position: 'absolute', inset: 0, pointerEvents: 'none' },
    content: { pointerEvents: 'box-none' },
});
