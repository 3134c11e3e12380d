export const PETALS_PER_FLOWER = 7;
export const BLOOM_STAGE = 3;

/** Returns the petals of the newest plant: 0 in an empty garden, otherwise 1 to 7. */
export function countNewestPlantPetals(petals: number): number {
    return petals === 0 ? 0 : ((petals - 1) % PETALS_PER_FLOWER) + 1;
}
