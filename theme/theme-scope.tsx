import { vars } from 'nativewind';
import { createContext, useContext, useMemo } from 'react';
import { View, type ViewProps } from 'react-native';
import { type ColorScheme, type Palette, palettes } from './colors';

function createVariables(palette: Palette) {
    return vars(
        Object.fromEntries(
            Object.entries(palette).map(([name, value]) => [`--color-${name}`, value])
        )
    );
}

const variables = { light: createVariables(palettes.light), dark: createVariables(palettes.dark) };
const SchemeContext = createContext<ColorScheme>('light');

/** A view whose descendants resolve color classes and `useTheme` against `scheme`. */
export function ThemeScope({ scheme, style, ...props }: ViewProps & { scheme: ColorScheme }) {
    // On a phone, a new `style` object makes NativeWind render every view in the scope again.
    const scopeStyle = useMemo(() => [variables[scheme], style], [scheme, style]);
    return (
        <SchemeContext value={scheme}>
            <View style={scopeStyle} {...props} />
        </SchemeContext>
    );
}

export function useTheme() {
    const scheme = useContext(SchemeContext);
    return { scheme, colors: palettes[scheme] };
}
