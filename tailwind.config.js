const { spacing } = require('tailwindcss/defaultTheme');
const { palettes } = require('./theme/colors');
const { fontFamilies, fontSizes, radii } = require('./theme/metrics');

const REM_PX = 16;

function mapValues(record, transform) {
    return Object.fromEntries(
        Object.entries(record).map(([name, value]) => [name, transform(value, name)])
    );
}

// Text is sized in rem and everything else in px, so only text follows the system text size.
/** @type {import('tailwindcss').Config} */
module.exports = {
    content: ['./{app,components,features,lib}/**/*.{ts,tsx}'],
    presets: [require('nativewind/preset')],
    // ThemeScope switches the color variables, so no class uses a `dark:` variant.
    darkMode: 'class',
    theme: {
        spacing: mapValues(spacing, (value) =>
            value.endsWith('rem') ? `${Number.parseFloat(value) * REM_PX}px` : value
        ),
        fontSize: mapValues(fontSizes, ([size, lineHeight]) => [
            `${size / REM_PX}rem`,
            `${lineHeight / REM_PX}rem`,
        ]),
        extend: {
            colors: mapValues(palettes.light, (_value, name) => `var(--color-${name})`),
            borderRadius: mapValues(radii, (radius) => `${radius}px`),
            fontFamily: fontFamilies,
        },
    },
};
