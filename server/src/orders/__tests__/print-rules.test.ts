import fc from 'fast-check';
import { expect, test } from 'vitest';

import { assertPrintable, getPrintSpec } from '../print-rules.js';

function getErrorCode(w, h, pieces, orientation) {
    try {
        assertPrintable({ w, h }, pieces, orientation);
        return null;
    } catch (error) {
        return error.code;
    }
}

test.for([
    [110, 1200, 1500],
    [252, 1650, 2100],
    [500, 2400, 3000],
    [1000, 3000, 4050],
])('%i pieces require at least %ix%i px', ([pieces, w, h]) => {
    expect(getErrorCode(w, h, pieces, 'portrait')).toBeNull();
    expect(getErrorCode(h, w, pieces, 'landscape')).toBeNull();
    expect(getErrorCode(w - 1, h, pieces, 'portrait')).toBe('resolution_too_low');
    expect(getErrorCode(w, h - 1, pieces, 'portrait')).toBe('resolution_too_low');
});

test('the ratio has a tolerance of 1 px', () => {
    expect(getErrorCode(1201, 1500, 110, 'portrait')).toBeNull();
    expect(getErrorCode(1202, 1500, 110, 'portrait')).toBe('aspect_ratio_mismatch');
});

test('any large enough crop is printable, however its height is rounded', () => {
    const property = fc.property(
        fc.constantFrom(110, 252, 500, 1000),
        fc.constantFrom('portrait', 'landscape'),
        fc.nat(5000),
        fc.constantFrom(Math.floor, Math.ceil),
        (pieces, orientation, extraWidth, round) => {
            const { inches, minPx } = getPrintSpec(pieces, orientation);
            const w = minPx.w + extraWidth;
            const h = round((w * inches.h) / inches.w);
            expect(getErrorCode(w, h, pieces, orientation)).toBeNull();
        }
    );

    fc.assert(property, { seed: 1, numRuns: 1000 });
});
