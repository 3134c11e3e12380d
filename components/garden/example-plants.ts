import type { Plant } from '@/lib/services/membership-services';

const KINDS = ['marigold', 'cornflower', 'cosmos', 'aster', 'zinnia'];

/** The garden that illustrates the subscription to people who have none. */
export const EXAMPLE_PLANTS: Plant[] = Array.from({ length: 40 }, (_, index) => ({
    id: `example-${index}`,
    kind: KINDS[index % KINDS.length] ?? 'zinnia',
    stage: index === 34 || index === 31 ? 2 : 3,
}));
