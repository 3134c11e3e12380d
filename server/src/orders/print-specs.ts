// The app's tests import this file to compare it with the app's table, so it has no imports.

/** Print size and minimum crop (150 px per inch) by piece count, in portrait orientation. */
export const PRINT_SPECS = {
    110: { inches: { w: 8, h: 10 }, minPx: { w: 1200, h: 1500 } },
    252: { inches: { w: 11, h: 14 }, minPx: { w: 1650, h: 2100 } },
    500: { inches: { w: 16, h: 20 }, minPx: { w: 2400, h: 3000 } },
    1000: { inches: { w: 20, h: 27 }, minPx: { w: 3000, h: 4050 } },
} as const;
