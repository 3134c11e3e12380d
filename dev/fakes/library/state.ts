import type { PhotoAccess } from '@/lib/services/photo-library';
import type { FakeAsset } from './fake-asset';

export interface FakeLibraryState {
    assets: FakeAsset[];
    photoAccess: PhotoAccess;
    /** What the user answers to the system's permission prompt. */
    photoAccessResponse: PhotoAccess;
    /** Ids that limited access withholds until the user changes the selection. */
    unselectedAssetIds: string[];
    isLibraryFailing: boolean;
    /** Range queries never resolve. */
    isLibraryStalled: boolean;
}

export const initialLibraryState: FakeLibraryState = {
    assets: [],
    photoAccess: 'full',
    photoAccessResponse: 'full',
    unselectedAssetIds: [],
    isLibraryFailing: false,
    isLibraryStalled: false,
};
