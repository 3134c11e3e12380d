import { memo } from 'react';
import Svg, { Circle, Ellipse, G, Path } from 'react-native-svg';
import { FlowerShapes } from '@/components/flower/flower';
import { getPetalPath } from '@/components/flower/flower-geometry';
import { type FlowerColor, flowerColors, plantColors } from '@/theme/colors';
import { getPlantColor, isKnownKind } from './garden-layout';

/** The stem starts at the bottom center of this box. */
export const PLANT_BOX = { width: 90, height: 130 };
const VIEW_BOX = `${-PLANT_BOX.width / 2} ${-PLANT_BOX.height} ${PLANT_BOX.width} ${PLANT_BOX.height}`;

const BLOOM = { stemHeight: 96, leafHeights: [16, 34], leafLength: 38 };
const SHAPES_BY_STAGE = [
    { stemHeight: 30, leafHeights: [28, 28], leafLength: 30 },
    { stemHeight: 50, leafHeights: [12, 22, 36, 42], leafLength: 28 },
    { stemHeight: 70, leafHeights: [14, 30], leafLength: 34 },
    BLOOM,
];

/** The width of a leaf relative to its length, and its angle from the stem in degrees. */
const LEAF_STYLES: Record<FlowerColor, { widthRatio: number; angle: number }> = {
    coral: { widthRatio: 0.56, angle: 58 },
    gold: { widthRatio: 0.44, angle: 66 },
    violet: { widthRatio: 0.48, angle: 48 },
    pink: { widthRatio: 0.36, angle: 54 },
    blue: { widthRatio: 0.3, angle: 38 },
};

interface LeafProps {
    index: number;
    height: number;
    length: number;
    color: FlowerColor;
}

function Leaf({ index, height, length, color }: LeafProps) {
    const { widthRatio, angle } = LEAF_STYLES[color];
    const isLeft = index % 2 === 0;
    const bulge = length * widthRatio * 0.7;
    return (
        <Path
            d={`M0 0C${bulge} ${-length * 0.25} ${bulge} ${-length * 0.8} 0 ${-length}C${-bulge} ${-length * 0.8} ${-bulge} ${-length * 0.25} 0 0Z`}
            transform={`translate(0 ${-height}) rotate(${isLeft ? -angle : angle})`}
            fill={isLeft ? plantColors.leaf : plantColors.lightLeaf}
        />
    );
}

/** Three upright petals that fan out by `spread` degrees. */
function Cup({ color, length, spread }: { color: FlowerColor; length: number; spread: number }) {
    const [dark, medium, light] = flowerColors[color].ramp;
    const petal = { distance: length / 2, radiusAlong: length / 2, radiusAcross: length * 0.29 };
    return (
        <>
            <Path d={getPetalPath({ ...petal, angle: -spread })} fill={medium} />
            <Path d={getPetalPath({ ...petal, angle: spread })} fill={light} />
            <Path d={getPetalPath({ ...petal, angle: 0 })} fill={dark} />
            <Ellipse rx={length * 0.2} ry={length * 0.13} fill={plantColors.leaf} />
        </>
    );
}

function Head({ kind, stage }: PlantDrawingProps) {
    const color = getPlantColor(kind);
    if (stage === 0) return null;
    if (stage === 1) return <Circle cy={-3} r={5.5} fill={flowerColors[color].ramp[1]} />;
    if (stage === 2) return <Cup color={color} length={28} spread={17} />;
    if (isKnownKind(kind)) {
        return (
            <G transform="scale(0.6)">
                <FlowerShapes color={color} />
            </G>
        );
    }
    return (
        <G transform="translate(0 16)">
            <Cup color={color} length={46} spread={28} />
        </G>
    );
}

interface PlantDrawingProps {
    kind: string;
    /** 0 sprout, 1 seedling, 2 bud, 3 and above in bloom. */
    stage: number;
}

/** One plant, filling its parent. An unknown kind blooms as a tulip. */
export const PlantDrawing = memo(({ kind, stage }: PlantDrawingProps) => {
    const { stemHeight, leafHeights, leafLength } = SHAPES_BY_STAGE[stage] ?? BLOOM;
    const leaves = leafHeights.map((height, index) => ({ height, index }));
    return (
        <Svg width="100%" height="100%" viewBox={VIEW_BOX}>
            {leaves.map((leaf) => (
                <Leaf key={leaf.index} {...leaf} length={leafLength} color={getPlantColor(kind)} />
            ))}
            <Path
                d={`M0 -2Q2.5 ${-stemHeight / 2} 0 ${-stemHeight}`}
                fill="none"
                stroke={plantColors.stem}
                strokeWidth={3.6}
                strokeLinecap="round"
            />
            <G transform={`translate(0 ${-stemHeight})`}>
                <Head kind={kind} stage={stage} />
            </G>
        </Svg>
    );
});
