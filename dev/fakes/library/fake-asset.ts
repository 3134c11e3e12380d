import type { LibraryAsset } from '@/lib/services/photo-library';

/** A library asset together with what a real library reveals only through further calls. */
export interface FakeAsset extends LibraryAsset {
    subtypes: string[];
    exifDateTimeOriginal: string | null;
    isInCloud: boolean;
    /** The file of a video, or the paired video of a live photo. */
    videoUri: string | null;
}

export function createFakeAsset(fields: Partial<FakeAsset> & { id: string }): FakeAsset {
    return {
        uri: `file:///library/${fields.id}.jpg`,
        filename: `${fields.id}.jpg`,
        mediaType: 'image',
        width: 4032,
        height: 3024,
        durationMs: null,
        creationTime: null,
        modificationTime: fields.creationTime ?? null,
        isFavorite: false,
        subtypes: [],
        exifDateTimeOriginal: null,
        isInCloud: false,
        videoUri: null,
        ...fields,
    };
}
