import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, {
    clamp,
    useAnimatedReaction,
    useAnimatedStyle,
    useSharedValue,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { Text } from '@/components/text';
import { formatDuration } from '@/lib/dates/format-date';
import type { Playback } from '../hooks/use-playback';

const ACCESSIBILITY_STEP_COUNT = 10;

function TimeLabel({ time }: { time: string }) {
    return (
        <Text aria-hidden variant="caption" style={styles.time}>
            {time}
        </Text>
    );
}

export function VideoScrubber({ playback }: { playback: Playback }) {
    const { t } = useTranslation();
    const { status, positionSec, durationSec, seek } = playback;
    const isEnabled = status === 'ready' && durationSec > 0;
    const [trackWidth, setTrackWidth] = useState(1);
    const [elapsedSec, setElapsedSec] = useState(0);
    // While set, the thumb follows the finger instead of the player, which seeks with a delay.
    const dragFraction = useSharedValue<number | null>(null);

    useAnimatedReaction(
        () => Math.floor(positionSec.get()),
        (wholeSeconds, previous) => {
            if (wholeSeconds !== previous) scheduleOnRN(setElapsedSec, wholeSeconds);
        }
    );
    const fillStyle = useAnimatedStyle(() => {
        const fraction = dragFraction.get() ?? positionSec.get() / (durationSec || 1);
        return { width: clamp(fraction, 0, 1) * trackWidth };
    });

    function seekToTouch({ x }: { x: number }) {
        dragFraction.set(x / trackWidth);
        seek((x / trackWidth) * durationSec);
    }

    const pan = Gesture.Pan()
        .withTestId('scrubber-pan')
        .runOnJS(true)
        .enabled(isEnabled)
        .minDistance(0)
        .onBegin(seekToTouch)
        .onUpdate(seekToTouch)
        .onFinalize(() => dragFraction.set(null));

    const elapsed = formatDuration(elapsedSec);
    const duration = formatDuration(durationSec);
    return (
        <View className="flex-1 flex-row items-center gap-3">
            <TimeLabel time={elapsed} />
            <GestureDetector gesture={pan}>
                <View
                    collapsable={false}
                    accessible
                    // iOS derives no adjustable trait from role="slider".
                    accessibilityRole="adjustable"
                    aria-label={t('viewer.video.position')}
                    aria-disabled={!isEnabled}
                    aria-valuemin={0}
                    aria-valuemax={Math.ceil(durationSec)}
                    aria-valuenow={elapsedSec}
                    aria-valuetext={t('viewer.video.positionValue', { elapsed, duration })}
                    accessibilityActions={[{ name: 'increment' }, { name: 'decrement' }]}
                    onAccessibilityAction={({ nativeEvent }) => {
                        const direction = nativeEvent.actionName === 'increment' ? 1 : -1;
                        const stepSec = durationSec / ACCESSIBILITY_STEP_COUNT;
                        if (isEnabled) seek(positionSec.get() + direction * stepSec);
                    }}
                    onLayout={({ nativeEvent }) => setTrackWidth(nativeEvent.layout.width || 1)}
                    className="h-11 flex-1 justify-center"
                >
                    <View className="h-1 rounded-full bg-foreground opacity-30" />
                    <Animated.View style={[styles.fill, fillStyle]}>
                        <View className="h-1 rounded-full bg-foreground" />
                        <View className="absolute -right-1.5 h-3 w-3 rounded-full bg-foreground" />
                    </Animated.View>
                </View>
            </GestureDetector>
            <TimeLabel time={duration} />
        </View>
    );
}

const styles = StyleSheet.create({
    time: { fontVariant: ['tabular-nums'] },
    fill: { position: 'absolute', top: 0, bottom: 0, justifyContent: 'center' },
});
