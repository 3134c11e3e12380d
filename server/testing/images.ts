import sharp, { type Sharp } from 'sharp';

/** The default size is the minimum for 110 pieces in portrait. */
export function createImage(width = 1200, height = 1500): Sharp {
    return sharp({ create: { width, height, channels: 3, background: '#e8452c' } });
}

export const PRINTABLE_JPEG = await createImage().jpeg().toBuffer();
