import { screen } from '@testing-library/react-native';
import { StyleSheet } from 'react-native';

function getRowTop(element) {
    return StyleSheet.flatten(element.props.style)?.top ?? getRowTop(element.parent);
}

// FlashList recycles rows, so their order on screen differs from their order in the tree.
export function getSectionTitles() {
    return screen
        .queryAllByRole('heading', { name: /ago$|^This year$/ })
        .sort((first, second) => getRowTop(first) - getRowTop(second))
        .map(({ props }) => props.children);
}

export function expectStreak(label) {
    expect(screen.getByRole('button', { name: `Streak, ${label}` })).toBeOnTheScreen();
}
