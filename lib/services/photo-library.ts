import type { Unsubscribe } from './system-services';

export type PhotoAccess = 'undetermined' | 'denied' | 'limited' | 'full';

/** An asset as the library reports it. Times are epoch milliseconds; any number can be absurd. */
export interface LibraryAsset {
    id: string;
    /** A source for expo-image. */
    uri: string;
    filename: string | null;
    mediaType: 'image' | 'video';
    width: number | null;
    height: number | null;
    durationMs: number | null;
    creationTime: number | null;
    modificationTime: number | null;
    isFavorite: boolean;
}

/** Selects assets with `start <= creationTime < end`, oldest first. */
export interface AssetQuery {
    start: number;
    end: number;
    limit?: number;
}

export interface AssetSubtypes {
    isLivePhoto: boolean;
    isScreenshot: boolean;
}

export interface PhotoLibrary {
    getAccess(): Promise<PhotoAccess>;
    requestAccess(): Promise<PhotoAccess>;
    /** Lets the user change the selection under limited access. May resolve before they finish. */
    presentSelectionPicker(): Promise<void>;
    /** Call only while access is granted. */
    subscribe(onChange: () => void): Unsubscribe;
    /** Checks no permission: without access the result is empty. */
    queryAssets(query: AssetQuery): Promise<LibraryAsset[]>;
    /** One page of all assets, including undated ones, least recently modified first. */
    listAssets(page: { offset: number; limit: number }): Promise<LibraryAsset[]>;
    /** Resolves to null when the asset no longer exists. Never downloads. */
    getAsset(assetId: string): Promise<LibraryAsset | null>;
    getSubtypes(assetId: string): Promise<AssetSubtypes>;
    /** True when the original is not on the device. Never downloads. */
    getIsInCloud(assetId: string): Promise<boolean>;
    /** Returns EXIF `DateTimeOriginal`. Downloads a cloud original, so check `getIsInCloud` first. */
    getExifDateTime(assetId: string): Promise<string | null>;
}
