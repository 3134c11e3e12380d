import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import { Photo } from '@/components/photo';
import type { Size } from '@/lib/api/order-types';
import { useCropGesture } from '../hooks/use-crop-gesture';
import type { Framing } from '../hooks/use-framing';
import type { PuzzlePhoto } from '../puzzle-photo';
import { CropOverlay } from './crop-overlay';

/** Keeps the corner handles clear of the screen's edges and of the system's back gesture. */
const CANVAS_PADDING = 24;
const MOVE_ACTIONS = ['moveLeft', 'moveRight', 'moveUp', 'moveDown'] as const;

interface CropEditorProps {
    photo: PuzzlePhoto;
    framing: Framing;
}

function CropCanvas({ photo, framing, canvasSize }: CropEditorProps & { canvasSize: Size }) {
    const scale = Math.min(
        (canvasSize.w - 2 * CANVAS_PADDING) / photo.size.w,
        (canvasSize.h - CANVAS_PADDING) / photo.size.h
    );
    const width = photo.size.w * scale;
    const height = photo.size.h * scale;
    const left = (canvasSize.w - width) / 2;
    const top = (canvasSize.h - height) / 2;
    const gesture = useCropGesture(framing, { left, top, scale });
    return (
        <GestureDetector gesture={gesture}>
            <View collapsable={false} className="absolute inset-0">
                <View className="pointer-events-none absolute" style={{ left, top, width, height }}>
                    <Photo uri={photo.uri} className="flex-1" />
                    <CropOverlay
                        liveCrop={framing.liveCrop}
                        photoSize={photo.size}
                        scale={scale}
                        isSharp={framing.isSharp}
                    />
                </View>
            </View>
        </GestureDetector>
    );
}

/** The photo with its crop box. A screen reader resizes it as a slider and moves it by actions. */
export function CropEditor({ photo, framing }: CropEditorProps) {
    const { t } = useTranslation();
    const [canvasSize, setCanvasSize] = useState<Size | null>(null);
    const { crop, move } = framing;
    const actionHandlers: Record<string, () => void> = {
        increment: framing.enlarge,
        decrement: framing.shrink,
        moveLeft: () => move({ x: -1, y: 0 }),
        moveRight: () => move({ x: 1, y: 0 }),
        moveUp: () => move({ x: 0, y: -1 }),
        moveDown: () => move({ x: 0, y: 1 }),
    };
    return (
        <View
            accessible
            // iOS gives role="slider" no trait, so VoiceOver could not adjust it.
            accessibilityRole="adjustable"
            aria-label={t('puzzle.framing.frame')}
            aria-valuemin={0}
            aria-valuemax={photo.size.w}
            aria-valuenow={crop.w}
            aria-valuetext={t('puzzle.framing.frameValue', {
                width: crop.w,
                height: crop.h,
                left: Math.round((100 * crop.x) / photo.size.w),
                top: Math.round((100 * crop.y) / photo.size.h),
            })}
            accessibilityActions={[
                { name: 'increment', label: t('puzzle.framing.enlarge') },
                { name: 'decrement', label: t('puzzle.framing.shrink') },
                ...MOVE_ACTIONS.map((name) => ({ name, label: t(`puzzle.framing.${name}`) })),
            ]}
            onAccessibilityAction={({ nativeEvent }) => actionHandlers[nativeEvent.actionName]?.()}
            onLayout={({ nativeEvent: { layout } }) =>
                setCanvasSize({ w: layout.width, h: layout.height })
            }
            className="min-h-24 flex-1"
        >
            {canvasSize && <CropCanvas photo={photo} framing={framing} canvasSize={canvasSize} />}
        </View>
    );
}
