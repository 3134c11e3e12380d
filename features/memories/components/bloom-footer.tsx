import { useQuery } from '@tanstack/react-query';
import { useLayoutEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Animated, {
    Easing,
    useAnimatedStyle,
    useSharedValue,
    withTiming,
} from 'react-native-reanimated';
import { Text } from '@/components/text';
import { useStreak } from '@/features/streak';
import { addLocalDays, type LocalDate } from '@/lib/dates/local-date';
import { useAnnouncement } from '@/lib/hooks/use-announcement';
import { useReduceMotion } from '@/lib/hooks/use-reduce-motion';
import { FADE_TIMING } from '@/theme/motion';
import { dayQuery } from '../hooks/memory-queries';
import { useMemorySource } from '../hooks/memory-source-context';
import { BLOOM_DURATION_MS, type BloomPhase } from '../hooks/use-bloom';
import { countItems } from '../rules/year-sections';
import { getIntervalProgress } from './bloom-parts';
import { BloomScene } from './bloom-scene';

/** "12 days in a row · 6 memories wait tomorrow" */
function useBloomSummary(today: LocalDate): string {
    const { t } = useTranslation();
    const streak = useStreak();
    const tomorrow = addLocalDays(today, 1);
    const { data: sections } = useQuery(
        dayQuery(useMemorySource(), { date: tomorrow, today: tomorrow })
    );
    return [
        streak && t('memories.bloom.streak', { count: streak.current }),
        sections && t('memories.bloom.tomorrow', { count: countItems(sections) }),
    ]
        .filter(Boolean)
        .join(' · ');
}

export function BloomFooter({ today, phase }: { today: LocalDate; phase: BloomPhase }) {
    const { t } = useTranslation();
    const isMotionReduced = useReduceMotion();
    const summary = useBloomSummary(today);
    const isSeed = phase === 'seed';
    const progress = useSharedValue(phase === 'open' ? 1 : 0);
    const opacity = useSharedValue(1);
    useAnnouncement(phase === 'blooming' ? t('memories.bloom.title') : undefined);

    useLayoutEffect(() => {
        if (phase !== 'blooming') {
            progress.value = phase === 'open' ? 1 : 0;
        } else if (isMotionReduced) {
            progress.value = 1;
            opacity.value = 0;
            opacity.value = withTiming(1, FADE_TIMING);
        } else {
            progress.value = withTiming(1, { duration: BLOOM_DURATION_MS, easing: Easing.linear });
        }
    }, [phase, isMotionReduced, progress, opacity]);

    const sceneStyle = useAnimatedStyle(() => ({ opacity: opacity.value }));
    const captionStyle = useAnimatedStyle(() => ({
        opacity: isSeed ? 1 : getIntervalProgress(progress.value, [0.7, 1]),
    }));

    return (
        <View className="items-center gap-3 px-6 pt-9 pb-6">
            <Animated.View
                accessible
                role="img"
                aria-label={t(isSeed ? 'memories.bloom.seedLabel' : 'memories.bloom.flowerLabel')}
                style={sceneStyle}
            >
                <BloomScene progress={progress} />
            </Animated.View>
            <Animated.View testID="bloom-caption" style={captionStyle}>
                <Text role="heading" variant="section" className="text-center">
                    {t(isSeed ? 'memories.bloom.seedTitle' : 'memories.bloom.title')}
                </Text>
                <Text variant="secondary" color="muted" className="mt-1.5 text-center">
                    {isSeed ? t('memories.bloom.seedMessage') : summary}
                </Text>
            </Animated.View>
        </View>
    );
}
