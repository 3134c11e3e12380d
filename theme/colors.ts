const light = {
    background: '#FFFFFF',
    grouped: '#F2F2F7',
    card: '#FFFFFF',
    control: '#F2F2F7',
    foreground: '#000000',
    muted: '#6C6C70',
    border: '#E6E6EB',
    accent: '#C8361B',
    success: '#2F7D4F',
    destructive: '#BA1A1A',
};

export type Palette = typeof light;
export type ColorName = keyof Palette;

const dark: Palette = {
    background: '#000000',
    grouped: '#000000',
    card: '#151518',
    control: '#1F1F22',
    foreground: '#FFFFFF',
    muted: '#9A9AA0',
    border: '#28282A',
    accent: '#FF8A5C',
    success: '#62BA82',
    destructive: '#FE4336',
};

export const palettes = { light, dark };
export type ColorScheme = keyof typeof palettes;

/** Petal colors from the outer ring to the inner ring, and the color of the flower's center. */
export const flowerColors = {
    coral: { ramp: ['#E8452C', '#F7774A', '#FFB07A'], center: '#7A2410' },
    gold: { ramp: ['#E89B0C', '#F9BE3B', '#FFE08A'], center: '#6B3F08' },
    violet: { ramp: ['#6B4BD6', '#9A7BF0', '#CDBBFF'], center: '#FFD65C' },
    pink: { ramp: ['#D6336C', '#F06B9B', '#FFB8D2'], center: '#FFD65C' },
    blue: { ramp: ['#2563EB', '#5B9BF8', '#B1D4FF'], center: '#FFD65C' },
} as const;
export type FlowerColor = keyof typeof flowerColors;

export const plantColors = {
    stem: '#2F7D4F',
    leaf: '#3E9B63',
    lightLeaf: '#62BA82',
    seed: '#A9744A',
};
