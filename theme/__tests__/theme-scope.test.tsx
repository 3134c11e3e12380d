import { render, screen } from '@testing-library/react-native';
import { cssInterop, useUnstableNativeVariable } from 'nativewind';
import { Text, View } from 'react-native';
import { palettes } from '../colors';
import { ThemeScope } from '../theme-scope';

// NativeWind registers its components in every environment except Jest.
cssInterop(View, { className: 'style' });

function AccentValue() {
    return <Text>{useUnstableNativeVariable('--color-accent')}</Text>;
}

test('a change of scheme reaches the color variables', () => {
    const child = <AccentValue />;
    render(<ThemeScope scheme="light">{child}</ThemeScope>);

    screen.rerender(<ThemeScope scheme="dark">{child}</ThemeScope>);

    expect(screen.getByText(palettes.dark.accent)).toBeOnTheScreen();
});

test('rendering the scope again does not render an unchanged reader of its variables', () => {
    const VariableReader = jest.fn(AccentValue);
    const child = <VariableReader />;
    render(<ThemeScope scheme="light">{child}</ThemeScope>);

    screen.rerender(<ThemeScope scheme="light">{child}</ThemeScope>);

    expect(VariableReader).toHaveBeenCalledTimes(1);
});
