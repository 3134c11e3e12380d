import fc from 'fast-check';
import { expect, test } from 'vitest';

import { derivePlants } from '../garden-rules.js';

test.for([
    [0, []],
    [1, [0]],
    [2, [1]],
    [3, [1]],
    [4, [2]],
    [6, [2]],
    [7, [3]],
    [8, [3, 0]],
    [18, [3, 3, 2]],
])('%i petals give plants at stages %j', ([petalCount, expectedStages]) => {
    expect(derivePlants(petalCount).map((plant) => plant.stage)).toEqual(expectedStages);
});

test('plant kinds repeat in a fixed order', () => {
    const kinds = derivePlants(42).map((plant) => plant.kind);

    expect(kinds).toEqual(['zinnia', 'marigold', 'aster', 'cosmos', 'cornflower', 'zinnia']);
});

test("more petals never change a plant's id or kind, or lower its stage", () => {
    const property = fc.property(fc.nat(400), fc.nat(50), (petalCount, addedCount) => {
        const laterPlants = derivePlants(petalCount + addedCount);
        derivePlants(petalCount).forEach(({ id, kind, stage }, index) => {
            expect(laterPlants[index]).toMatchObject({ id, kind });
            expect(laterPlants[index].stage).toBeGreaterThanOrEqual(stage);
        });
    });

    fc.assert(property, { seed: 1 });
});
