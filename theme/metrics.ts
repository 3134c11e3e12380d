export const fontFamilies = {
    inter: 'Inter_400Regular',
    'inter-semibold': 'Inter_600SemiBold',
    'inter-bold': 'Inter_700Bold',
    'inter-extrabold': 'Inter_800ExtraBold',
};

/** `[fontSize, lineHeight]` in points. */
export const fontSizes = {
    title: [28, 34],
    section: [22, 28],
    body: [17, 24],
    secondary: [15, 21],
    caption: [13, 18],
};

export const radii = { thumbnail: 10, card: 16, button: 18, collage: 20 };
