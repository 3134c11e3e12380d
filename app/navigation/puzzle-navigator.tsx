export function PuzzleNavigator() {
    return null;
}
