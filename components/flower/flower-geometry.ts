import { type FlowerColor, flowerColors } from '@/theme/colors';

/** All geometry is centered on the origin, inside this radius. */
export const FLOWER_RADIUS = 50;
export const CENTER_RADIUS = 8;

const PETAL_COUNTS: Record<FlowerColor, number> = {
    coral: 8,
    gold: 12,
    violet: 6,
    pink: 7,
    blue: 5,
};
const RING_RADII = [FLOWER_RADIUS, 37, 24] as const;

export interface Petal {
    /** Clockwise from the top, in degrees. */
    angle: number;
    /** From the flower's center to the petal's center. */
    distance: number;
    radiusAcross: number;
    radiusAlong: number;
}

interface PetalRing {
    fill: string;
    petals: Petal[];
}

/** Returns the three rings of a flower, from the outer ring to the inner ring. */
export function getPetalRings(color: FlowerColor): PetalRing[] {
    const petalCount = PETAL_COUNTS[color];
    return ([0, 1, 2] as const).map((ringIndex) => {
        const ringRadius = RING_RADII[ringIndex];
        return {
            fill: flowerColors[color].ramp[ringIndex],
            petals: Array.from({ length: petalCount }, (_, petalIndex) => ({
                angle: ((petalIndex + ringIndex / 2) * 360) / petalCount,
                distance: ringRadius * 0.56,
                radiusAcross: ringRadius * Math.min(0.43, 2.7 / petalCount),
                radiusAlong: ringRadius * 0.44,
            })),
        };
    });
}

/** Returns SVG path data for one elliptical petal. */
export function getPetalPath({ angle, distance, radiusAcross, radiusAlong }: Petal): string {
    const radians = (angle * Math.PI) / 180;
    const formatPoint = (radius: number) =>
        `${(radius * Math.sin(radians)).toFixed(2)} ${(-radius * Math.cos(radians)).toFixed(2)}`;
    const base = formatPoint(distance - radiusAlong);
    const tip = formatPoint(distance + radiusAlong);
    const arc = `A${radiusAcross.toFixed(2)} ${radiusAlong.toFixed(2)} ${angle.toFixed(2)} 0 1`;
    return `M${base}${arc} ${tip}${arc} ${base}Z`;
}
