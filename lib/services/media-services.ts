import type { ComponentType, ReactElement, Ref } from 'react';

export interface PagerProps {
    /** The visible page. A change that the pager did not report moves it without animation. */
    index: number;
    isScrollEnabled: boolean;
    onIndexChange(index: number): void;
    onScrollingChange(isScrolling: boolean): void;
    /** Native pagers track pages by position, so changing the set of pages requires a remount. */
    children: ReactElement[];
}

export interface VideoHandle {
    play(): void;
    pause(): void;
    seek(positionSec: number): void;
}

export interface VideoProps {
    ref: Ref<VideoHandle>;
    /** Constant while mounted. */
    assetId: string;
    /** Plays the paired video of a live photo, without interrupting other audio. */
    isLivePhoto: boolean;
    isMuted: boolean;
    onReady(durationSec: number): void;
    onPlayingChange(isPlaying: boolean): void;
    onProgress(positionSec: number): void;
    onEnd(): void;
    onError(): void;
}

export interface ShareCopy {
    assetId: string;
    uri: string;
    mimeType?: string;
}

export interface Sharing {
    /** Copies an asset into the cache. Downloads a cloud original, with no timeout of its own. */
    createCopy(assetId: string): Promise<ShareCopy>;
    /** Resolves when the sheet closes, whether or not the user shared. */
    presentSheet(copy: ShareCopy): Promise<void>;
    deleteCopies(): Promise<void>;
}

export interface MediaServices {
    Pager: ComponentType<PagerProps>;
    /** Fills its parent and starts playing on mount. A cloud original may never finish loading. */
    Video: ComponentType<VideoProps>;
    sharing: Sharing;
}
