export type PuzzleRoutes = {
    PuzzleSize: { assetId: string };
};
