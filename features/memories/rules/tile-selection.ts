import type { MediaItem } from '../media-item';
import { MAX_PHOTO_TILES } from './collage';

const BURST_INTERVAL_SEC = 30;
const DAY_SEC = 86_400;

/** Larger than any distance in seconds, so each criterion outranks those after it. */
const SEPARATE_MOMENT_SCORE = 4 * DAY_SEC;
const FAVORITE_SCORE = 2 * DAY_SEC;

function getSecondOfDay({ captureTime }: MediaItem): number {
    const [hours = 0, minutes = 0, seconds = 0] = captureTime?.split(':').map(Number) ?? [];
    return hours * 3600 + minutes * 60 + seconds;
}

/**
 * Returns the items that a collage shows, in capture order, followed on a busy day by the first
 * item not shown. Each pick prefers an item outside the bursts already shown, then a favorite,
 * then the item furthest in time from the earlier picks.
 */
export function selectTileItems(items: MediaItem[]): MediaItem[] {
    if (items.length <= MAX_PHOTO_TILES) return items;
    const candidates = items.map((item) => ({
        item,
        second: getSecondOfDay(item),
        distanceSec: DAY_SEC,
        isPicked: false,
    }));
    const getScore = ({ item, distanceSec, isPicked }: (typeof candidates)[number]) =>
        isPicked
            ? -1
            : (distanceSec > BURST_INTERVAL_SEC ? SEPARATE_MOMENT_SCORE : 0) +
              (item.isFavorite ? FAVORITE_SCORE : 0) +
              distanceSec;

    for (let pickCount = 0; pickCount < MAX_PHOTO_TILES; pickCount++) {
        const pick = candidates.reduce((best, next) =>
            getScore(next) > getScore(best) ? next : best
        );
        pick.isPicked = true;
        for (const candidate of candidates) {
            const distanceSec = Math.abs(candidate.second - pick.second);
            candidate.distanceSec = Math.min(candidate.distanceSec, distanceSec);
        }
    }
    const firstUnpicked = candidates.filter(({ isPicked }) => !isPicked).slice(0, 1);
    return [...candidates.filter(({ isPicked }) => isPicked), ...firstUnpicked].map(
        ({ item }) => item
    );
}
