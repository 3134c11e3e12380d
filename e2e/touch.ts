const STEP_COUNT = 12;
const STEP_DURATION_MS = 16;

/** Moves one finger along each `[start, end]` path. Points are `[x, y]`. */
async function moveFingers(page, paths, { holdMs = 0 } = {}) {
    const session = await page.context().newCDPSession(page);
    const dispatchTouch = (type, fraction) =>
        session.send('Input.dispatchTouchEvent', {
            type,
            touchPoints: paths.map(([[startX, startY], [endX, endY]], id) => ({
                id,
                x: startX + (endX - startX) * fraction,
                y: startY + (endY - startY) * fraction,
            })),
        });

    await dispatchTouch('touchStart', 0);
    for (let step = 1; step <= STEP_COUNT; step++) {
        await dispatchTouch('touchMove', step / STEP_COUNT);
        await page.waitForTimeout(STEP_DURATION_MS);
    }
    await page.waitForTimeout(holdMs);
    await session.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
    await session.detach();
}

export function dragFinger(page, start, end, options) {
    return moveFingers(page, [[start, end]], options);
}

/** Spreads two fingers horizontally around `center`, from `startGap` to `endGap` pixels apart. */
export function pinchFingers(page, [x, y], startGap, endGap) {
    const paths = [-1, 1].map((side) => [
        [x + (side * startGap) / 2, y],
        [x + (side * endGap) / 2, y],
    ]);
    return moveFingers(page, paths);
}
