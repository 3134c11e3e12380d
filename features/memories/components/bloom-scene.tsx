import { StyleSheet, View } from 'react-native';
import Animated, { type SharedValue, useAnimatedStyle } from 'react-native-reanimated';
import { CENTER_RADIUS, FLOWER_RADIUS, getPetalRings } from '@/components/flower/flower-geometry';
import { flowerColors, plantColors } from '@/theme/colors';
import { useTheme } from '@/theme/theme-scope';
import {
    createEllipseStyle,
    GrowingShape,
    getIntervalProgress,
    type Interval,
    OpeningPetal,
} from './bloom-parts';

const SCENE_HEIGHT = 244;
const STEM_HEIGHT = 152;
const HEAD_SCALE = 1.36;

const SEED_INTERVAL: Interval = [0, 0.16];
const STEM_INTERVAL: Interval = [0.12, 0.5];
const FIRST_PETAL_START = 0.42;
const PETAL_STAGGER = 0.016;
const PETAL_DURATION = 0.2;

const { ramp, center } = flowerColors.coral;
const FLOWER_PETALS = getPetalRings('coral').flatMap(({ fill, petals }) =>
    petals.map((petal) => ({ fill, petal }))
);
/** Loose petals that the opening flower throws outward. */
const LOOSE_PETALS = [
    { angle: -62, distance: 80 },
    { angle: 52, distance: 78 },
    { angle: 98, distance: 66 },
    { angle: -118, distance: 70 },
].map((position) => ({ ...position, radiusAcross: 3, radiusAlong: 5 }));

function getPetalInterval(index: number): Interval {
    const start = FIRST_PETAL_START + index * PETAL_STAGGER;
    return [start, start + PETAL_DURATION];
}

/** The outline of the coming flower, which fades as the seed sprouts. */
function FlowerSilhouette({ progress }: { progress: SharedValue<number> }) {
    const { colors } = useTheme();
    const animatedStyle = useAnimatedStyle(() => ({
        opacity: 1 - getIntervalProgress(progress.value, STEM_INTERVAL),
    }));
    return (
        <Animated.View style={[StyleSheet.absoluteFill, animatedStyle]}>
            <View style={styles.origin}>
                <View style={[styles.stem, { backgroundColor: colors.control }]} />
                <View style={[styles.leftLeaf, { backgroundColor: colors.control }]} />
                <View style={[styles.rightLeaf, { backgroundColor: colors.control }]} />
                <View style={styles.silhouetteHead}>
                    <View
                        style={createEllipseStyle(
                            CENTER_RADIUS * 2,
                            CENTER_RADIUS * 2,
                            colors.control
                        )}
                    />
                    {getPetalRings('coral')[0]?.petals.map(
                        ({ angle, distance, radiusAcross, radiusAlong }) => (
                            <View
                                key={angle}
                                style={[
                                    createEllipseStyle(radiusAcross, radiusAlong, colors.control),
                                    {
                                        transform: [
                                            { rotate: `${angle}deg` },
                                            { translateY: -distance },
                                        ],
                                    },
                                ]}
                            />
                        )
                    )}
                </View>
            </View>
        </Animated.View>
    );
}

/** A seed at `progress` 0 that sprouts, grows and opens petal by petal until `progress` 1. */
export function BloomScene({ progress }: { progress: SharedValue<number> }) {
    const { colors } = useTheme();
    const seedStyle = useAnimatedStyle(() => {
        const elapsed = Math.min(progress.value / SEED_INTERVAL[1], 1);
        const angle = 35 + 18 * Math.sin(elapsed * 4 * Math.PI);
        return { transform: [{ rotate: `${angle}deg` }, { scale: 1 - elapsed ** 4 }] };
    });
    const stemStyle = useAnimatedStyle(() => ({
        transform: [{ scaleY: getIntervalProgress(progress.value, STEM_INTERVAL) }],
    }));
    const headStyle = useAnimatedStyle(() => ({
        transform: [
            { translateY: -STEM_HEIGHT * getIntervalProgress(progress.value, STEM_INTERVAL) },
            { scale: HEAD_SCALE },
        ],
    }));

    return (
        <View style={styles.scene}>
            <FlowerSilhouette progress={progress} />
            <View style={styles.origin}>
                <View style={createEllipseStyle(54, 8, colors.border)} />
                <Animated.View style={[styles.seed, seedStyle]} />
                <GrowingShape progress={progress} interval={[0.2, 0.45]} style={styles.leftLeaf} />
                <GrowingShape
                    progress={progress}
                    interval={[0.28, 0.53]}
                    style={styles.rightLeaf}
                />
                <Animated.View style={[styles.stem, stemStyle]} />
                <Animated.View style={headStyle}>
                    <GrowingShape progress={progress} interval={[0.14, 0.45]} style={styles.bud} />
                    {LOOSE_PETALS.map((petal) => (
                        <OpeningPetal
                            key={petal.angle}
                            progress={progress}
                            interval={[0.72, 1]}
                            petal={petal}
                            fill={ramp[2]}
                        />
                    ))}
                    {FLOWER_PETALS.map(({ fill, petal }, index) => (
                        <OpeningPetal
                            key={`${fill} ${petal.angle}`}
                            progress={progress}
                            interval={getPetalInterval(index)}
                            petal={petal}
                            fill={fill}
                        />
                    ))}
                    <GrowingShape progress={progress} interval={[0.8, 1]} style={styles.center} />
                </Animated.View>
            </View>
        </View>
    );
}

// Shapes are positioned relative to `origin`, the point where the stem meets the ground.
const styles = StyleSheet.create({
    scene: { width: 260, height: SCENE_HEIGHT },
    origin: { position: 'absolute', left: '50%', top: SCENE_HEIGHT - 12 },
    seed: { ...createEllipseStyle(9, 13, plantColors.seed), top: -22 },
    stem: {
        position: 'absolute',
        left: -3,
        top: -STEM_HEIGHT,
        width: 6,
        height: STEM_HEIGHT,
        borderRadius: 3,
        backgroundColor: plantColors.stem,
        transformOrigin: 'center bottom',
    },
    leftLeaf: {
        position: 'absolute',
        left: -62,
        top: -66,
        width: 62,
        height: 44,
        borderTopRightRadius: 42,
        borderBottomLeftRadius: 42,
        borderTopLeftRadius: 2,
        backgroundColor: plantColors.leaf,
        transformOrigin: 'right bottom',
    },
    rightLeaf: {
        position: 'absolute',
        top: -80,
        width: 54,
        height: 38,
        borderTopLeftRadius: 36,
        borderBottomRightRadius: 36,
        borderTopRightRadius: 2,
        backgroundColor: plantColors.lightLeaf,
        transformOrigin: 'left bottom',
    },
    silhouetteHead: { transform: [{ translateY: -STEM_HEIGHT }, { scale: HEAD_SCALE }] },
    bud: createEllipseStyle(FLOWER_RADIUS / 5, FLOWER_RADIUS / 4, ramp[0]),
    center: createEllipseStyle(CENTER_RADIUS, CENTER_RADIUS, center),
});
