import Svg, { Ellipse, G, Path } from 'react-native-svg';
import type { Plant } from '@/lib/services/membership-services';
import { flowerColors } from '@/theme/colors';
import { gardenColors } from '@/theme/garden-colors';
import { useTheme } from '@/theme/theme-scope';
import { GROUND, getPlantColor, MAX_MEADOW_FLOWER_COUNT, type PlantSlot } from './garden-layout';

const HILL_RIDGES = [
    'M0 84C50 56 110 58 170 82S300 96 360 62',
    'M0 108C70 122 130 118 200 104S320 98 360 110',
    'M0 178C60 152 140 160 210 174S320 176 360 156',
    'M0 238C70 250 130 228 200 230S310 252 360 240',
];

function getCirclePath(x: number, y: number, radius: number): string {
    const arc = `a${radius.toFixed(1)} ${radius.toFixed(1)} 0 1 0`;
    const diameter = (2 * radius).toFixed(1);
    return `M${(x - radius).toFixed(1)} ${y.toFixed(1)}${arc} ${diameter} 0${arc} -${diameter} 0`;
}

const TREES_PATH = [
    { x: 48, y: 60, radius: 13 },
    { x: 66, y: 56, radius: 17 },
    { x: 86, y: 62, radius: 11 },
    { x: 300, y: 78, radius: 11 },
    { x: 316, y: 70, radius: 14 },
]
    .map(({ x, y, radius }) => getCirclePath(x, y, radius))
    .join('');

const GRASS_PATH = [
    '18 226',
    '68 186',
    '128 290',
    '146 240',
    '232 288',
    '250 216',
    '296 124',
    '342 228',
    '196 192',
]
    .map((point) => `M${point}l-4 -7m4 7v-10m0 10l4 -7`)
    .join('');

// The fence stands on this hill, and the next hill covers its base.
const FENCED_HILL_INDEX = 1;
const FENCE_RAIL_PATH = 'M0 151H360v3H0Z';
const FENCE_PATH =
    FENCE_RAIL_PATH +
    Array.from({ length: 26 }, (_, index) => `M${index * 14 + 2} 184V144l3.5 -5l3.5 5V184Z`).join(
        ''
    );

// The R2 low-discrepancy sequence spreads any number of flowers evenly without randomness.
const MEADOW_FLOWERS = Array.from({ length: MAX_MEADOW_FLOWER_COUNT }, (_, index) => {
    const depth = ((0.5 + index * 0.56984) % 1) ** 1.5;
    const x = ((0.5 + index * 0.754878) % 1) * GROUND.width;
    const y = 96 + depth * (GROUND.height - 100);
    const radius = 1.3 + depth * 1.7;
    const petals = [0, 1, 2, 3, 4].map((petalIndex) => {
        const angle = index + (petalIndex * 2 * Math.PI) / 5;
        const distance = radius * 1.25;
        return getCirclePath(
            x + distance * Math.sin(angle),
            y + distance * Math.cos(angle),
            radius
        );
    });
    return { petalsPath: petals.join(''), centerPath: getCirclePath(x, y, radius * 0.75) };
});

/** Draws all flowers of one color as one path, so the element count does not grow with `plants`. */
function Meadow({ plants }: { plants: Plant[] }) {
    const colors = plants.map(({ kind }) => getPlantColor(kind));
    const flowers = MEADOW_FLOWERS.slice(0, plants.length);
    return [...new Set(colors)].map((color) => {
        const colorFlowers = flowers.filter((_, index) => colors[index] === color);
        const [, petalFill, centerFill] = flowerColors[color].ramp;
        return (
            <G key={color}>
                <Path
                    d={colorFlowers.map(({ petalsPath }) => petalsPath).join('')}
                    fill={petalFill}
                />
                <Path
                    d={colorFlowers.map(({ centerPath }) => centerPath).join('')}
                    fill={centerFill}
                />
            </G>
        );
    });
}

/** Hills, meadow and beds. Each bed holds a seed, which a plant covers once it grows there. */
export function GardenGround({ meadow, beds }: { meadow: Plant[]; beds: PlantSlot[] }) {
    const colors = gardenColors[useTheme().scheme];
    return (
        <Svg
            width="100%"
            height="100%"
            viewBox={`0 0 ${GROUND.width} ${GROUND.height}`}
            preserveAspectRatio="none"
        >
            <Path d={TREES_PATH} fill={colors.tree} />
            {HILL_RIDGES.map((ridge, index) => (
                <G key={ridge}>
                    <Path d={`${ridge}V${GROUND.height}H0Z`} fill={colors.hills[index]} />
                    {index === FENCED_HILL_INDEX && <Path d={FENCE_PATH} fill={colors.fence} />}
                </G>
            ))}
            <Path
                d={GRASS_PATH}
                fill="none"
                stroke={colors.grass}
                strokeWidth={2}
                strokeLinecap="round"
            />
            <Meadow plants={meadow} />
            {beds.map(({ x, y, scale }) => (
                <G key={x} transform={`translate(${x} ${y}) scale(${scale})`}>
                    <Path d="M-22 4Q-12 -7 0 -7T22 4Q0 9 -22 4Z" fill={colors.soil} />
                    <Ellipse cy={-2} rx={4} ry={2.8} fill={colors.seed} />
                </G>
            ))}
        </Svg>
    );
}
