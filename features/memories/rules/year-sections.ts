import { getYear } from '@/lib/dates/local-date';
import type { LibraryAsset } from '@/lib/services/photo-library';
import type { MediaItem, MediaKind, YearSection } from '../media-item';
import type { DatedAsset } from './asset-exclusions';

const MAX_PLAUSIBLE_ASPECT_RATIO = 50;

function getAspectRatio({ width, height }: LibraryAsset): number {
    const ratio = Math.max(width ?? 0, 0) / Math.max(height ?? 0, 0);
    const isPlausible =
        ratio >= 1 / MAX_PLAUSIBLE_ASPECT_RATIO && ratio <= MAX_PLAUSIBLE_ASPECT_RATIO;
    return isPlausible ? ratio : 1;
}

export function createMediaItem({ asset, capture }: DatedAsset, isLivePhoto: boolean): MediaItem {
    const stillKind: MediaKind = isLivePhoto ? 'live' : 'photo';
    return {
        assetId: asset.id,
        uri: asset.uri,
        kind: asset.mediaType === 'video' ? 'video' : stillKind,
        captureDate: capture.date,
        captureTime: capture.time,
        aspectRatio: getAspectRatio(asset),
        durationSec: asset.durationMs && asset.durationMs > 0 ? asset.durationMs / 1000 : null,
        isFavorite: asset.isFavorite,
    };
}

function compareText(first: string, second: string): number {
    return Number(first > second) - Number(first < second);
}

function compareItems(first: MediaItem, second: MediaItem): number {
    return (
        compareText(first.captureDate, second.captureDate) ||
        compareText(first.captureTime ?? '', second.captureTime ?? '') ||
        compareText(first.assetId, second.assetId)
    );
}

/** Returns one section per year, newest first. */
export function groupByYear(items: MediaItem[], currentYear: number): YearSection[] {
    const sections: YearSection[] = [];
    for (const item of [...items].sort(compareItems)) {
        const year = getYear(item.captureDate);
        const lastSection = sections.at(-1);
        if (lastSection?.year === year) lastSection.items.push(item);
        else sections.push({ year, yearsAgo: currentYear - year, items: [item] });
    }
    return sections.reverse();
}

/** Also removes each section that has no item left. */
export function removeItems(
    sections: YearSection[],
    isRemoved: (item: MediaItem) => boolean
): YearSection[] {
    return sections
        .map((section) => ({ ...section, items: section.items.filter((item) => !isRemoved(item)) }))
        .filter(({ items }) => items.length > 0);
}

export function countItems(sections: YearSection[]): number {
    return sections.reduce((itemCount, { items }) => itemCount + items.length, 0);
}
