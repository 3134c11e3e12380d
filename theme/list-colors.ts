import { flowerColors, plantColors } from './colors';

/** Backgrounds of the icons that lead list rows. */
export const listTints = {
    coral: flowerColors.coral.ramp[0],
    gold: '#C27C05',
    violet: flowerColors.violet.ramp[0],
    pink: flowerColors.pink.ramp[0],
    blue: flowerColors.blue.ramp[0],
    green: plantColors.stem,
    grey: '#6C6C70',
};
export type ListTint = keyof typeof listTints;

export const listColors = {
    glyph: '#FFFFFF',
    switchThumb: '#FFFFFF',
    switchOn: plantColors.leaf,
    switchOff: '#8E8E93',
};
