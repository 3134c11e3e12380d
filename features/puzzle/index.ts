export function PuzzleMenuEntry(_props: { assetId: string; onNavigate: () => void }) {
    return null;
}
export { useOrderingAvailability } from './hooks/use-ordering-availability';
