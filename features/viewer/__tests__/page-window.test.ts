import fc from 'fast-check';
import { getWindowStart, WINDOW_SIZE } from '../page-window';

const previousStartArbitrary = fc.nat(300);
const stateArbitrary = fc.integer({ min: 1, max: 200 }).chain((pageCount) =>
    fc.record({
        pageCount: fc.constant(pageCount),
        index: fc.nat(pageCount - 1),
        isScrolling: fc.boolean(),
    })
);

function assertWindow(check) {
    fc.assert(fc.property(previousStartArbitrary, stateArbitrary, check), { numRuns: 2000 });
}

test('the window contains the current page and no index outside the pages', () => {
    assertWindow((previousStart, state) => {
        const start = getWindowStart(previousStart, state);

        expect(start).toBeGreaterThanOrEqual(Math.max(0, state.index - WINDOW_SIZE + 1));
        expect(start).toBeLessThanOrEqual(state.index);
        expect(start).toBeLessThanOrEqual(Math.max(0, state.pageCount - WINDOW_SIZE));
    });
});

test('at rest the window contains both neighbors of the current page', () => {
    assertWindow((previousStart, { index, pageCount }) => {
        const start = getWindowStart(previousStart, { index, pageCount, isScrolling: false });

        expect(start).toBeLessThanOrEqual(Math.max(0, index - 1));
        expect(start + WINDOW_SIZE).toBeGreaterThan(Math.min(pageCount - 1, index + 1));
    });
});

test('the window does not move twice for the same state', () => {
    assertWindow((previousStart, state) => {
        const start = getWindowStart(previousStart, state);

        expect(getWindowStart(start, state)).toBe(start);
    });
});

test('the window stays during a scroll onto its last page', () => {
    const index = 100 + WINDOW_SIZE - 1;

    expect(getWindowStart(100, { index, pageCount: 2000, isScrolling: true })).toBe(100);
});
