import fc from 'fast-check';
import { dragCorner, findCorner, getLargestCrop, moveCrop, scaleCrop } from '../crop-geometry';
import { getPrintSpec, meetsMinimum, PIECE_COUNTS } from '../print-specs';

const sideArbitrary = fc.integer({ min: 1200, max: 16000 });
const distanceArbitrary = fc.double({ min: -9000, max: 9000, noNaN: true });
const offsetArbitrary = fc.record({ x: distanceArbitrary, y: distanceArbitrary });
const cornerArbitrary = fc.record({ x: fc.constantFrom(-1, 1), y: fc.constantFrom(-1, 1) });

const editArbitrary = fc.oneof(
    offsetArbitrary.map((offset) => (crop, bounds) => moveCrop(crop, offset, bounds)),
    fc
        .integer({ min: 1, max: 300 })
        .map((percent) => (crop, bounds) => scaleCrop(crop, percent / 100, bounds)),
    fc.tuple(cornerArbitrary, offsetArbitrary).map(
        ([corner, offset]) =>
            (crop, bounds) =>
                dragCorner(crop, corner, offset, bounds)
    )
);

/** A photo and print size, with the crop that a sequence of edits produced. */
const framingArbitrary = fc
    .record({
        photoSize: fc.record({ w: sideArbitrary, h: sideArbitrary }),
        pieces: fc.constantFrom(...PIECE_COUNTS),
        orientation: fc.constantFrom('portrait', 'landscape'),
        edits: fc.array(editArbitrary, { maxLength: 8 }),
    })
    .map(({ photoSize, pieces, orientation, edits }) => {
        const spec = getPrintSpec(pieces, orientation);
        const bounds = { photoSize, inches: spec.inches };
        const crop = edits.reduce((current, edit) => edit(current, bounds), getLargestCrop(bounds));
        return { photoSize, spec, bounds, crop };
    });

const BOUNDS = { photoSize: { w: 4000, h: 3000 }, inches: { w: 10, h: 8 } };
const CROP = { x: 1000, y: 1000, w: 1000, h: 800 };

test('a crop is always whole pixels inside the photo', () => {
    fc.assert(
        fc.property(framingArbitrary, ({ photoSize, crop }) => {
            expect(Object.values(crop).every(Number.isInteger)).toBe(true);
            expect(Math.min(crop.x, crop.y, crop.w - 1, crop.h - 1)).toBeGreaterThanOrEqual(0);
            expect(crop.x + crop.w).toBeLessThanOrEqual(photoSize.w);
            expect(crop.y + crop.h).toBeLessThanOrEqual(photoSize.h);
        })
    );
});

test("a crop always has the print's ratio, within half a pixel", () => {
    fc.assert(
        fc.property(framingArbitrary, ({ spec: { inches }, crop }) => {
            expect(Math.abs(crop.h - (crop.w * inches.h) / inches.w)).toBeLessThanOrEqual(0.5);
        })
    );
});

test('the largest crop is sharp exactly when the photo meets the minimum', () => {
    fc.assert(
        fc.property(framingArbitrary, ({ photoSize, spec, bounds, crop }) => {
            const largestCrop = getLargestCrop(bounds, crop);
            expect(meetsMinimum(largestCrop, spec)).toBe(meetsMinimum(photoSize, spec));
        })
    );
});

test('moving keeps the size', () => {
    fc.assert(
        fc.property(framingArbitrary, offsetArbitrary, ({ bounds, crop }, offset) => {
            expect(moveCrop(crop, offset, bounds)).toMatchObject({ w: crop.w, h: crop.h });
        })
    );
});

test('dragging a corner keeps the opposite corner within a pixel', () => {
    fc.assert(
        fc.property(
            framingArbitrary,
            cornerArbitrary,
            offsetArbitrary,
            ({ bounds, crop }, corner, offset) => {
                const getAnchorX = ({ x, w }) => (corner.x > 0 ? x : x + w);
                const getAnchorY = ({ y, h }) => (corner.y > 0 ? y : y + h);
                const dragged = dragCorner(crop, corner, offset, bounds);
                expect(Math.abs(getAnchorX(dragged) - getAnchorX(crop))).toBeLessThanOrEqual(1);
                expect(Math.abs(getAnchorY(dragged) - getAnchorY(crop))).toBeLessThanOrEqual(1);
            }
        )
    );
});

test.each(PIECE_COUNTS)('a photo of exactly the minimum for %i pieces is used whole', (pieces) => {
    const { minPx, inches } = getPrintSpec(pieces, 'portrait');

    expect(getLargestCrop({ photoSize: minPx, inches })).toEqual({ x: 0, y: 0, ...minPx });
});

test('the first crop is the largest, centered', () => {
    expect(getLargestCrop(BOUNDS)).toEqual({ x: 125, y: 0, w: 3750, h: 3000 });
});

test('scaling keeps the center', () => {
    expect(scaleCrop(CROP, 2, BOUNDS)).toEqual({ x: 500, y: 600, w: 2000, h: 1600 });
});

test('a corner follows a drag along its diagonal', () => {
    const crop = dragCorner(CROP, { x: -1, y: -1 }, { x: -100, y: -80 }, BOUNDS);

    expect(crop).toEqual({ x: 900, y: 920, w: 1100, h: 880 });
});

test.each([
    ['just outside the top left', { x: 950, y: 950 }, { x: -1, y: -1 }],
    ['just inside the bottom right', { x: 1950, y: 1750 }, { x: 1, y: 1 }],
    ['on the middle of an edge', { x: 1500, y: 1000 }, null],
    ['far outside', { x: 100, y: 100 }, null],
])('findCorner for a touch %s', (_name, point, expectedCorner) => {
    expect(findCorner(CROP, point, 100)).toEqual(expectedCorner);
});

test('a crop smaller than the touch radius can still be grabbed in the middle', () => {
    expect(findCorner(CROP, { x: 1550, y: 1450 }, 2000)).toBeNull();
});
