import { memo } from 'react';
import { View } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';
import { type FlowerColor, flowerColors } from '@/theme/colors';
import { CENTER_RADIUS, FLOWER_RADIUS, getPetalPath, getPetalRings } from './flower-geometry';

/** The flower's shapes, centered on the origin, for use inside an `Svg`. */
export function FlowerShapes({ color }: { color: FlowerColor }) {
    return (
        <>
            {getPetalRings(color).map(({ fill, petals }) => (
                <Path key={fill} d={petals.map(getPetalPath).join('')} fill={fill} />
            ))}
            <Circle r={FLOWER_RADIUS / 3} fill={flowerColors[color].ramp[2]} />
            <Circle r={CENTER_RADIUS} fill={flowerColors[color].center} />
        </>
    );
}

const VIEW_BOX = [-1, -1, 2, 2].map((factor) => factor * FLOWER_RADIUS).join(' ');

/** The Perennial mark. */
export const Flower = memo(({ size, color = 'coral' }: { size: number; color?: FlowerColor }) => (
    <View aria-hidden>
        <Svg width={size} height={size} viewBox={VIEW_BOX}>
            <FlowerShapes color={color} />
        </Svg>
    </View>
));
