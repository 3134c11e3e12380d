import type { Crop, Orientation, Pieces, Size } from '@/lib/api/order-types';

/** Everything that the user chooses. `crop` is in the pixels of `photoSize`. */
export interface PuzzleDesign {
    assetId: string;
    photoSize: Size;
    pieces: Pieces;
    orientation: Orientation;
    crop: Crop;
}

export type PuzzleRoutes = {
    PuzzleSize: { assetId: string };
    PuzzleFraming: { assetId: string; pieces: Pieces };
    /** `draftId` is set when the user resumes a draft. */
    PuzzleReview: { design: PuzzleDesign; draftId?: string };
};
