import { StyleSheet, View } from 'react-native';
import Animated, { type SharedValue, useAnimatedStyle } from 'react-native-reanimated';
import type { Crop, Size } from '@/lib/api/order-types';
import { mergeClasses } from '@/lib/merge-classes';

const SCRIM_COLOR = 'rgba(0, 0, 0, 0.62)';
const CORNER_CLASSES = [
    '-top-[3px] -left-[3px] border-t-4 border-l-4',
    '-top-[3px] -right-[3px] border-t-4 border-r-4',
    '-bottom-[3px] -left-[3px] border-b-4 border-l-4',
    '-bottom-[3px] -right-[3px] border-b-4 border-r-4',
];

/** Follows the crop on the UI thread, `outset` points larger on each side. */
function useCropStyle(liveCrop: SharedValue<Crop>, scale: number, outset: number) {
    return useAnimatedStyle(() => {
        const { x, y, w, h } = liveCrop.get();
        return {
            left: x * scale - outset,
            top: y * scale - outset,
            width: w * scale + 2 * outset,
            height: h * scale + 2 * outset,
        };
    });
}

interface CropOverlayProps {
    liveCrop: SharedValue<Crop>;
    photoSize: Size;
    /** Points per photo pixel. */
    scale: number;
    isSharp: boolean;
}

/** Dims the photo outside the crop, and draws the crop box with its thirds and corner handles. */
export function CropOverlay({ liveCrop, photoSize, scale, isSharp }: CropOverlayProps) {
    // The scrim is one border, wide enough to reach the photo's edges from any crop.
    const scrimWidth = Math.ceil(Math.max(photoSize.w, photoSize.h) * scale);
    const scrimStyle = useCropStyle(liveCrop, scale, scrimWidth);
    const boxStyle = useCropStyle(liveCrop, scale, 0);
    const colorClass = isSharp ? 'border-foreground' : 'border-accent';
    return (
        <>
            <View className="absolute inset-0 overflow-hidden">
                <Animated.View
                    testID="crop-scrim"
                    style={[styles.scrim, { borderWidth: scrimWidth }, scrimStyle]}
                />
            </View>
            <Animated.View style={[styles.box, boxStyle]}>
                <View className="absolute inset-x-1/3 inset-y-0 border-foreground border-x opacity-30" />
                <View className="absolute inset-x-0 inset-y-1/3 border-foreground border-y opacity-30" />
                <View className={mergeClasses('absolute inset-0 border', colorClass)} />
                {CORNER_CLASSES.map((cornerClass) => (
                    <View
                        key={cornerClass}
                        className={mergeClasses('absolute h-5 w-5', cornerClass, colorClass)}
                    />
                ))}
            </Animated.View>
        </>
    );
}

const styles = StyleSheet.create({
    // Unless the view clips, iOS draws its border into a new bitmap on every frame of a drag.
    scrim: { position: 'absolute', overflow: 'hidden', borderColor: SCRIM_COLOR },
    box: { position: 'absolute' },
});
