import { LinearGradient } from 'expo-linear-gradient';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';
import { gardenColors } from '@/theme/garden-colors';
import { useTheme } from '@/theme/theme-scope';

const CLOUDS_PATH =
    'M168 122a11 11 0 0 1 2 -22a17 17 0 0 1 32 -5a13.5 13.5 0 0 1 10 27Z' +
    'M300 168a8 8 0 0 1 2 -16a12 12 0 0 1 23 -3a9.5 9.5 0 0 1 7 19Z';

const MOUNTAIN_RIDGES = [
    'M0 22L52 6Q62 3 72 7L138 27L214 2Q226 -2 238 3L318 26L360 16',
    'M0 30C50 20 100 22 150 32S260 20 310 24S350 30 360 31',
];

// Round caps turn each zero-length segment into a dot.
const STARS_PATH = [
    '196 30',
    '226 74',
    '176 104',
    '340 22',
    '334 128',
    '262 138',
    '212 160',
    '124 150',
    '44 168',
]
    .map((point) => `M${point}h0.01`)
    .join('');

/** Day in the light color scheme and night in the dark one. Mountains fill a tall scene. */
export function GardenSky() {
    const { scheme } = useTheme();
    const colors = gardenColors[scheme];
    return (
        <LinearGradient colors={colors.sky} locations={[0, 0.62]} style={StyleSheet.absoluteFill}>
            <View style={{ aspectRatio: 2 }}>
                <Svg width="100%" height="100%" viewBox="0 0 360 180">
                    <Circle cx={292} cy={60} r={40} fill={colors.halo} opacity={0.7} />
                    {scheme === 'light' ? (
                        <>
                            <Circle cx={292} cy={60} r={27} fill={colors.sun} />
                            <Path d={CLOUDS_PATH} fill={colors.cloud} opacity={0.85} />
                        </>
                    ) : (
                        <>
                            <Path
                                d="M291 36a24 24 0 1 0 24 30a19 19 0 0 1 -24 -30Z"
                                fill={colors.sun}
                            />
                            <Path
                                d={STARS_PATH}
                                stroke={colors.cloud}
                                strokeWidth={2.6}
                                strokeLinecap="round"
                            />
                        </>
                    )}
                </Svg>
            </View>
            <View className="absolute top-[42%] bottom-0 w-full">
                <Svg width="100%" height="100%" viewBox="0 -2 360 122" preserveAspectRatio="none">
                    {MOUNTAIN_RIDGES.map((ridge, index) => (
                        <Path key={ridge} d={`${ridge}V120H0Z`} fill={colors.mountains[index]} />
                    ))}
                </Svg>
            </View>
        </LinearGradient>
    );
}
