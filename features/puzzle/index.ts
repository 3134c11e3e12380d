export function PuzzleMenuEntry(_props: { assetId: string; onNavigate: () => void }) {
    return null;
}
