import type { Plant } from '@/lib/services/membership-services';
import type { FlowerColor } from '@/theme/colors';

/** The coordinate system of the ground, which spans the width of the scene. */
export const GROUND = { width: 360, height: 300 };

export interface PlantSlot {
    /** The base of the stem. */
    x: number;
    y: number;
    scale: number;
}

/** From the newest plant to the oldest, so that the growing plant is always in front. */
const PLANT_SLOTS: PlantSlot[] = [
    { x: 182, y: 280, scale: 1.2 },
    { x: 86, y: 266, scale: 0.98 },
    { x: 278, y: 272, scale: 1.04 },
    { x: 136, y: 204, scale: 0.82 },
    { x: 230, y: 196, scale: 0.78 },
    { x: 32, y: 292, scale: 0.74 },
    { x: 316, y: 202, scale: 0.76 },
    { x: 44, y: 198, scale: 0.72 },
    { x: 334, y: 294, scale: 0.68 },
    { x: 184, y: 148, scale: 0.6 },
    { x: 90, y: 150, scale: 0.58 },
    { x: 276, y: 142, scale: 0.56 },
    { x: 22, y: 134, scale: 0.46 },
    { x: 340, y: 130, scale: 0.44 },
];

export const MAX_MEADOW_FLOWER_COUNT = 180;
const BED_COUNT = 3;
/** A garden that fits into the front beds is drawn larger. */
const YOUNG_GARDEN_ZOOM = 1.35;

const COLORS_BY_KIND = new Map<string, FlowerColor>([
    ['zinnia', 'coral'],
    ['marigold', 'gold'],
    ['aster', 'violet'],
    ['cosmos', 'pink'],
    ['cornflower', 'blue'],
]);

export function isKnownKind(kind: string): boolean {
    return COLORS_BY_KIND.has(kind);
}

/** An unknown kind, from another app of the family, always gets the same one of the colors. */
export function getPlantColor(kind: string): FlowerColor {
    const colors = [...COLORS_BY_KIND.values()];
    return COLORS_BY_KIND.get(kind) ?? colors[kind.length % colors.length] ?? 'coral';
}

/**
 * Splits `plants` (oldest first) into a bounded set to draw: the newest in full, ordered back to
 * front, and older ones as small meadow flowers. `beds` are the front slots, planted or not.
 */
export function layOutGarden(plants: Plant[]) {
    const newestFirst = plants.slice(-(PLANT_SLOTS.length + MAX_MEADOW_FLOWER_COUNT)).reverse();
    const zoom = plants.length <= BED_COUNT ? YOUNG_GARDEN_ZOOM : 1;
    const slots = PLANT_SLOTS.map((slot) => ({ ...slot, scale: slot.scale * zoom }));
    const foreground = slots.flatMap((slot, index) => {
        const plant = newestFirst[index];
        return plant ? [{ plant, slot }] : [];
    });
    return {
        foreground: foreground.sort((first, second) => first.slot.y - second.slot.y),
        meadow: newestFirst.slice(PLANT_SLOTS.length),
        beds: slots.slice(0, BED_COUNT),
    };
}
