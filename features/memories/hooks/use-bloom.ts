import { useIsFocused } from '@react-navigation/native';
import { useEffect, useEffectEvent, useState } from 'react';
import { useCompleteDay, useViewLog } from '@/features/streak';
import type { LocalDate } from '@/lib/dates/local-date';
import { useServices } from '@/lib/services/services-context';

export type BloomPhase = 'seed' | 'blooming' | 'open';

export const BLOOM_DURATION_MS = 2800;

interface BloomConditions {
    today: LocalDate;
    isLastSectionVisible: boolean;
    isBloomVisible: boolean;
}

/**
 * Completes the day once an item was viewed and the last section was visible, in either order.
 * The seed then waits until it is on screen, so that the animation is never missed.
 */
export function useBloom({
    today,
    isLastSectionVisible,
    isBloomVisible,
}: BloomConditions): BloomPhase {
    const { playHaptic } = useServices();
    const viewLog = useViewLog(today);
    const completeDay = useEffectEvent(useCompleteDay());
    const isFocused = useIsFocused();
    const [hasReachedEnd, setHasReachedEnd] = useState(false);
    // 'open' also covers a day that was complete before the list mounted.
    const [phase, setPhase] = useState<BloomPhase>('open');

    if (isLastSectionVisible && !hasReachedEnd) setHasReachedEnd(true);
    if (viewLog?.isCompleted === false && phase !== 'seed') setPhase('seed');
    if (viewLog?.isCompleted && phase === 'seed' && isFocused && isBloomVisible)
        setPhase('blooming');

    const canComplete = hasReachedEnd && viewLog?.hasViewedItem && !viewLog.isCompleted;
    useEffect(() => {
        if (canComplete) completeDay();
    }, [canComplete]);

    useEffect(() => {
        if (phase !== 'blooming') return;
        playHaptic('success');
        const timer = setTimeout(() => setPhase('open'), BLOOM_DURATION_MS);
        return () => clearTimeout(timer);
    }, [phase, playHaptic]);

    return viewLog ? phase : 'seed';
}
