import { screen } from '@testing-library/react-native';

export function getSectionTitles() {
    return screen
        .queryAllByRole('heading', { name: /ago$|^This year$/ })
        .map(({ props }) => props.children);
}

export function expectStreak(label) {
    expect(screen.getByRole('button', { name: `Streak, ${label}` })).toBeOnTheScreen();
}
