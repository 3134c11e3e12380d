import { addMilliseconds, DAY_MS, HOUR_MS } from '../time.js';
import type { Plant } from './garden-schemas.js';

const PETALS_PER_PLANT = 7;
const STAGE_MINIMUM_PETALS = [1, 2, 4, PETALS_PER_PLANT];
const PLANT_KINDS = ['zinnia', 'marigold', 'aster', 'cosmos', 'cornflower'] as const;

const MAX_UTC_OFFSET_MS = 14 * HOUR_MS;
const MAX_GRANT_AGE_MS = 366 * DAY_MS;

export function derivePlants(petalCount: number): Plant[] {
    return Array.from({ length: Math.ceil(petalCount / PETALS_PER_PLANT) }, (_, index) => {
        const remainingPetals = petalCount - index * PETALS_PER_PLANT;
        return {
            id: `plant-${index + 1}`,
            kind: PLANT_KINDS[index % PLANT_KINDS.length]!,
            stage: STAGE_MINIMUM_PETALS.findLastIndex((minimum) => remainingPetals >= minimum),
        };
    });
}

/** Returns the inclusive range from a year ago to the latest date that has begun on Earth. */
export function getGrantableDateRange(now: Date): { firstDate: string; lastDate: string } {
    return {
        firstDate: formatUtcDate(addMilliseconds(now, -MAX_GRANT_AGE_MS)),
        lastDate: formatUtcDate(addMilliseconds(now, MAX_UTC_OFFSET_MS)),
    };
}

function formatUtcDate(date: Date): string {
    return date.toISOString().slice(0, 'YYYY-MM-DD'.length);
}
