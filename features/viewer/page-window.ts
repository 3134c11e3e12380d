/** The most children that the pager gets. All but three are empty views. */
export const WINDOW_SIZE = 31;

/** The window moves once fewer pages than this remain between the current page and its edge. */
const EDGE_MARGIN = 2;

interface PagerState {
    index: number;
    pageCount: number;
    isScrolling: boolean;
}

/**
 * Returns the first index of the pager's window. Moving the window remounts the pager, so it keeps
 * `previousStart` for as long as possible, and during a scroll unless `index` has left it.
 */
export function getWindowStart(
    previousStart: number,
    { index, pageCount, isScrolling }: PagerState
): number {
    const maxStart = Math.max(0, pageCount - WINDOW_SIZE);
    const start = Math.min(previousStart, maxStart);
    const margin = isScrolling ? 0 : EDGE_MARGIN;
    const minIndex = start === 0 ? 0 : start + margin;
    const maxIndex = start + WINDOW_SIZE - 1 - (start === maxStart ? 0 : margin);
    if (index >= minIndex && index <= maxIndex) return start;
    return Math.min(Math.max(0, index - Math.floor(WINDOW_SIZE / 2)), maxStart);
}
