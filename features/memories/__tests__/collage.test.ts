import fc from 'fast-check';
import { arrangeCollage, getCropShare, MIN_TILE_SIZE, TILE_GAP } from '../rules/collage';

const aspectRatio = fc.oneof(
    fc.constantFrom(4 / 3, 3 / 4, 16 / 9, 9 / 16, 1),
    fc.double({ min: 0.02, max: 50, noNaN: true })
);

function assertForAllCollages(check) {
    fc.assert(
        fc.property(
            fc.array(aspectRatio, { minLength: 1, maxLength: 5 }),
            fc.integer({ min: 296, max: 800 }),
            (aspectRatios, width) => check(arrangeCollage(aspectRatios, width), width)
        )
    );
}

test.each([
    [1, 'hero'],
    [2, 'grid2'],
    [3, 'grid3'],
    [4, 'grid4'],
    [5, 'overflow'],
])('%d tiles form the %s layout', (tileCount, layout) => {
    const collage = arrangeCollage(Array(tileCount).fill(4 / 3), 366);

    expect(collage.layout).toBe(layout);
    expect(collage.frames).toHaveLength(tileCount);
});

test.each([4 / 3, 3 / 4, 16 / 9, 1])('a single photo with ratio %d is not cropped', (ratio) => {
    expect(getCropShare(ratio, arrangeCollage([ratio], 366).frames[0])).toBeLessThan(0.01);
});

test('two portrait photos stand side by side', () => {
    const [left, right] = arrangeCollage([3 / 4, 3 / 4], 366).frames;

    expect([left.y, right.y]).toEqual([0, 0]);
});

test('a panorama gets a full-width row', () => {
    expect(arrangeCollage([4, 3 / 4, 3 / 4], 366).frames[0].width).toBe(366);
});

test('no tile is smaller than the minimum', () => {
    assertForAllCollages(({ frames }) =>
        frames.every(({ width, height }) => Math.min(width, height) >= MIN_TILE_SIZE)
    );
});

test('tiles and gaps fill the collage exactly', () => {
    assertForAllCollages(({ frames, height }, width) => {
        const area = frames.reduce(
            (sum, frame) => sum + (frame.width + TILE_GAP) * (frame.height + TILE_GAP),
            0
        );
        return area === (width + TILE_GAP) * (height + TILE_GAP);
    });
});

test('tiles never overlap', () => {
    const isBefore = (first, second) =>
        first.x + first.width < second.x || first.y + first.height < second.y;

    assertForAllCollages(({ frames }) =>
        frames.every((frame, index) =>
            frames.slice(index + 1).every((later) => isBefore(frame, later))
        )
    );
});
