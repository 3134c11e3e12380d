import { useIsFocused, useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { Easing, useDerivedValue, useSharedValue, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { useAndroidBack } from '@/lib/hooks/use-android-back';
import type { WindowRect } from '@/lib/navigation/routes';
import { FADE_TIMING } from '@/theme/motion';
import { getDragProgress } from '../stage-geometry';

const TRANSITION_TIMING = { ...FADE_TIMING, easing: Easing.bezier(0.2, 0, 0, 1) };

export type ViewerTransition = ReturnType<typeof useViewerTransition>;

/** Opens the Viewer on mount. `close` plays the transition backward and then leaves the route. */
export function useViewerTransition(stage: WindowRect) {
    const navigation = useNavigation();
    const progress = useSharedValue(0);
    const drag = useSharedValue({ x: 0, y: 0 });
    const backdropOpacity = useDerivedValue(
        () => progress.get() * (1 - getDragProgress(drag.get(), stage))
    );

    function close() {
        const leaveRoute = () => navigation.goBack();
        progress.set(
            withTiming(0, TRANSITION_TIMING, (isFinished) => {
                if (isFinished) scheduleOnRN(leaveRoute);
            })
        );
    }

    useEffect(() => progress.set(withTiming(1, TRANSITION_TIMING)), [progress]);
    useAndroidBack(useIsFocused(), close);

    return { stage, progress, drag, backdropOpacity, close };
}
