export interface FakeMediaState {
    /** One entry for each time that the share sheet opened. */
    sharedAssetIds: string[];
    shareCopyCount: number;
    isShareFailing: boolean;
}

export const initialMediaState: FakeMediaState = {
    sharedAssetIds: [],
    shareCopyCount: 0,
    isShareFailing: false,
};
