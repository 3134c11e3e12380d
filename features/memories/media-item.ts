import type { LocalDate } from '@/lib/dates/local-date';

export type MediaKind = 'photo' | 'video' | 'live';

export interface MediaItem {
    assetId: string;
    uri: string;
    kind: MediaKind;
    /** The local date of capture. */
    captureDate: LocalDate;
    /** The local time of capture as `HH:mm:ss`, or null when only the date is known. */
    captureTime: string | null;
    /** Width divided by height; 1 when the size is unknown. */
    aspectRatio: number;
    durationSec: number | null;
    isFavorite: boolean;
}

/** The items of one year, in capture order. */
export interface YearSection {
    year: number;
    yearsAgo: number;
    items: MediaItem[];
}
