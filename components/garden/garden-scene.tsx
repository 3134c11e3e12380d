import { useIsFocused } from '@react-navigation/native';
import { memo, type ReactNode, useEffect } from 'react';
import { View } from 'react-native';
import Animated, {
    cancelAnimation,
    Easing,
    type SharedValue,
    useAnimatedStyle,
    useSharedValue,
    withRepeat,
    withTiming,
} from 'react-native-reanimated';
import { useReduceMotion } from '@/lib/hooks/use-reduce-motion';
import { mergeClasses } from '@/lib/merge-classes';
import type { Plant } from '@/lib/services/membership-services';
import { GardenGround } from './garden-ground';
import { GROUND, layOutGarden, type PlantSlot } from './garden-layout';
import { GardenSky } from './garden-sky';
import { PLANT_BOX, PlantDrawing } from './plant-drawing';

const SWAY_PERIOD_MS = 5200;
const SWAY_DEGREES = 2.2;
/** The part of the ground's height that plants can reach. */
const PLANTED_HEIGHT = 240;

/** Counts sway periods while the screen is in front and motion is allowed. */
function useSwayPhase(): SharedValue<number> {
    const phase = useSharedValue(0);
    const isFocused = useIsFocused();
    const isMotionReduced = useReduceMotion();
    useEffect(() => {
        if (!isFocused || isMotionReduced) return;
        const timing = { duration: SWAY_PERIOD_MS, easing: Easing.linear };
        phase.set(withRepeat(withTiming(phase.get() + 1, timing), -1));
        return () => cancelAnimation(phase);
    }, [isFocused, isMotionReduced, phase]);
    return phase;
}

function toPercent(part: number, whole: number): `${number}%` {
    return `${(100 * part) / whole}%`;
}

interface SwayingPlantProps {
    plant: Plant;
    slot: PlantSlot;
    phase: SharedValue<number>;
}

function SwayingPlant({ plant, slot: { x, y, scale }, phase }: SwayingPlantProps) {
    const swayStyle = useAnimatedStyle(() => {
        const angle = SWAY_DEGREES * Math.sin(2 * Math.PI * (phase.get() - x / GROUND.width));
        return { transform: [{ rotate: `${angle}deg` }] };
    });
    const width = PLANT_BOX.width * scale;
    return (
        <Animated.View
            style={[
                {
                    position: 'absolute',
                    left: toPercent(x - width / 2, GROUND.width),
                    bottom: toPercent(GROUND.height - y, GROUND.height),
                    width: toPercent(width, GROUND.width),
                    height: toPercent(PLANT_BOX.height * scale, GROUND.height),
                    transformOrigin: 'bottom',
                },
                swayStyle,
            ]}
        >
            <PlantDrawing kind={plant.kind} stage={plant.stage} />
        </Animated.View>
    );
}

const Landscape = memo(({ plants }: { plants: Plant[] }) => {
    const phase = useSwayPhase();
    const { foreground, meadow, beds } = layOutGarden(plants);
    return (
        <View
            className="absolute bottom-0 w-full"
            style={{ aspectRatio: GROUND.width / GROUND.height }}
        >
            <GardenGround meadow={meadow} beds={beds} />
            {foreground.map(({ plant, slot }) => (
                <SwayingPlant key={slot.x} plant={plant} slot={slot} phase={phase} />
            ))}
        </View>
    );
});

interface GardenSceneProps {
    /** Oldest first. */
    plants: Plant[];
    /** What the picture shows, for screen readers. */
    description: string;
    /** Content in the sky. The scene grows to keep it above the plants. */
    children?: ReactNode;
    className?: string;
}

export function GardenScene({ plants, description, children, className }: GardenSceneProps) {
    return (
        <View className={mergeClasses('overflow-hidden rounded-collage', className)}>
            <View aria-hidden className="absolute inset-0">
                <GardenSky />
                <Landscape plants={plants} />
            </View>
            {children}
            <View
                accessible
                role="img"
                aria-label={description}
                className="mt-auto w-full"
                style={{ aspectRatio: GROUND.width / PLANTED_HEIGHT }}
            />
        </View>
    );
}
