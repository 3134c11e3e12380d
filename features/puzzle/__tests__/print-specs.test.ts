import fc from 'fast-check';
import { PRINT_SPECS as SERVER_PRINT_SPECS } from '@/server/src/orders/print-specs';
import {
    getDecodeSize,
    getPrintablePieces,
    getPrintSpec,
    meetsMinimum,
    PIECE_COUNTS,
} from '../print-specs';

test("the print table equals the server's", () => {
    const appSpecs = PIECE_COUNTS.map((pieces) => {
        const { inches, minPx } = getPrintSpec(pieces, 'portrait');
        return [pieces, { inches, minPx }];
    });

    expect(Object.fromEntries(appSpecs)).toEqual(SERVER_PRINT_SPECS);
});

test('landscape swaps every pair of sides', () => {
    expect(getPrintSpec(1000, 'landscape')).toEqual({
        inches: { w: 27, h: 20 },
        minPx: { w: 4050, h: 3000 },
        grid: { w: 40, h: 25 },
    });
});

test.each(PIECE_COUNTS)('the grid of %i pieces has that many cells', (pieces) => {
    const { grid } = getPrintSpec(pieces, 'portrait');

    expect(grid.w * grid.h).toBe(pieces);
});

test.each([
    [1499, 1200, []],
    [1500, 1199, []],
    [1500, 1200, [110]],
    [1200, 1500, [110]],
    [2100, 2100, [110, 252]],
    [4032, 3024, [110, 252, 500]],
    [4050, 3000, [110, 252, 500, 1000]],
    [16000, 1300, [110]],
])('a %i×%i photo prints at %j pieces', (w, h, expectedPieces) => {
    expect(getPrintablePieces({ w, h })).toEqual(expectedPieces);
});

test('a size is offered exactly when it fits in some orientation', () => {
    const side = fc.integer({ min: 1, max: 5000 });
    fc.assert(
        fc.property(side, side, (w, h) => {
            const expectedPieces = PIECE_COUNTS.filter((pieces) =>
                ['portrait', 'landscape'].some((orientation) =>
                    meetsMinimum({ w, h }, getPrintSpec(pieces, orientation))
                )
            );
            expect(getPrintablePieces({ w, h })).toEqual(expectedPieces);
        })
    );
});

test('a 64-megapixel photo is decoded at full size', () => {
    expect(getDecodeSize({ w: 9248, h: 6936 })).toEqual({ w: 9248, h: 6936 });
});

test('a 200-megapixel photo is decoded at half its width and height', () => {
    expect(getDecodeSize({ w: 16320, h: 12240 })).toEqual({ w: 8160, h: 6120 });
});
