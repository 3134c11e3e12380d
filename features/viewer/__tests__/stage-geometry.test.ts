import fc from 'fast-check';
import { getContainedSize, getStageGeometry, getZoomedResolution } from '../stage-geometry';

const stage = { x: 0, y: 0, width: 400, height: 800 };
const frame = { width: 400, height: 200 };
const tile = { x: 20, y: 100, width: 100, height: 100 };
const drag = { x: 0, y: 0 };

test('a contained size keeps its aspect ratio and touches two edges of the stage', () => {
    fc.assert(
        fc.property(fc.double({ min: 0.05, max: 20, noNaN: true }), (aspectRatio) => {
            const { width, height } = getContainedSize(aspectRatio, stage);

            expect(width / height).toBeCloseTo(aspectRatio);
            expect(Math.max(width / stage.width, height / stage.height)).toBeCloseTo(1);
        })
    );
});

test.each([
    ['the maximum zoom', 1, 5],
    ['4096 pixels', 4, 2.56],
])('the zoomed resolution is limited by %s', (_name, pixelRatio, expected) => {
    expect(getZoomedResolution(frame, pixelRatio)).toBeCloseTo(expected);
});

test('when closed, the media covers the tile', () => {
    expect(getStageGeometry({ stage, frame, tile, drag, progress: 0 })).toMatchObject({
        x: -130,
        y: -250,
        width: 100,
        height: 100,
        scale: 0.5,
    });
});

test('the offset to the tile is relative to the stage', () => {
    const offsetStage = { ...stage, x: 10, y: 24 };

    const geometry = getStageGeometry({ stage: offsetStage, frame, tile, drag, progress: 0 });

    expect(geometry).toMatchObject({ x: -140, y: -274 });
});

test('when open, nothing is clipped or scaled', () => {
    const geometry = getStageGeometry({ stage, frame, tile, drag, progress: 1 });

    expect(geometry).toEqual({ ...stage, radius: 0, scale: 1, opacity: 1 });
});

test('a drag down moves and shrinks the media', () => {
    const geometry = getStageGeometry({ stage, frame, tile, drag: { x: 5, y: 400 }, progress: 1 });

    expect(geometry).toMatchObject({ x: 5, y: 400, scale: 0.65 });
});
