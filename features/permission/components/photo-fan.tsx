import { Image } from 'expo-image';
import Lock from 'lucide-react-native/icons/lock';
import { type ReactNode, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import Animated, {
    Easing,
    useAnimatedStyle,
    useSharedValue,
    withTiming,
} from 'react-native-reanimated';
import { Flower } from '@/components/flower/flower';
import { Icon } from '@/components/icon';
import { Text } from '@/components/text';

const PHOTOS = {
    left: require('@/assets/permission/bridge-at-night.jpg'),
    center: require('@/assets/permission/dandelions.jpg'),
    right: require('@/assets/permission/honey-bee.jpg'),
};
const CARD_ASPECT_RATIO = 10 / 13;
const MAX_CARD_HEIGHT = 264;
const CARD_SHARE_OF_WINDOW_HEIGHT = 0.31;
const SPREAD_TIMING = { duration: 300, easing: Easing.out(Easing.cubic) };

interface CardProps {
    source: number;
    height: number;
    isDimmed: boolean;
    children?: ReactNode;
}

function Card({ source, height, isDimmed, children }: CardProps) {
    return (
        <View
            className="overflow-hidden rounded-[26px] border-[3px] border-background bg-background"
            style={{ height, width: height * CARD_ASPECT_RATIO }}
        >
            <Image
                source={source}
                alt=""
                contentFit="cover"
                blurRadius={isDimmed ? 12 : 0}
                accessibilityIgnoresInvertColors
                style={[StyleSheet.absoluteFill, isDimmed && { opacity: 0.55 }]}
            />
            {children}
        </View>
    );
}

/** Slides out from behind the center card: to the left for `direction` -1, to the right for 1. */
function SideCard({ direction, ...card }: CardProps & { direction: -1 | 1 }) {
    const spread = useSharedValue(0);
    useEffect(() => spread.set(withTiming(direction, SPREAD_TIMING)), [direction, spread]);
    const distance = card.height * 0.41;
    const animatedStyle = useAnimatedStyle(() => ({
        transform: [{ translateX: spread.get() * distance }, { rotate: `${spread.get() * 9}deg` }],
    }));
    return (
        <Animated.View style={[{ position: 'absolute' }, animatedStyle]}>
            <Card {...card} />
        </Animated.View>
    );
}

/** Three sample memories under the flower. While `isLocked`, they are blurred behind a lock. */
export function PhotoFan({ isLocked }: { isLocked: boolean }) {
    const { t } = useTranslation();
    const windowHeight = useWindowDimensions().height;
    const height = Math.min(MAX_CARD_HEIGHT, windowHeight * CARD_SHARE_OF_WINDOW_HEIGHT);
    const sideCard = { height: height * 0.8, isDimmed: isLocked };
    const flowerSize = height * 0.32;

    return (
        <View aria-hidden className="items-center">
            <View className="items-center justify-center">
                <SideCard direction={-1} source={PHOTOS.left} {...sideCard} />
                <SideCard direction={1} source={PHOTOS.right} {...sideCard} />
                <Card source={PHOTOS.center} height={height} isDimmed={isLocked}>
                    {isLocked ? (
                        <View className="flex-1 items-center justify-center">
                            <Icon icon={Lock} size={40} />
                        </View>
                    ) : (
                        <View className="m-2.5 self-start rounded-full bg-black/60 px-2.5 py-1">
                            <Text variant="caption" weight="semibold" maxFontSizeMultiplier={1.2}>
                                {t('common.yearsAgo', { count: 4 })}
                            </Text>
                        </View>
                    )}
                </Card>
            </View>
            <View style={{ marginTop: -flowerSize / 2 }}>
                <Flower size={flowerSize} />
            </View>
        </View>
    );
}
