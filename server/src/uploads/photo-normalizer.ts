import { writeFile } from 'node:fs/promises';

import pLimit from 'p-limit';
import sharp from 'sharp';

import { ApiError } from '../http/api-error.js';

const MAX_PIXEL_COUNT = 100_000_000;

// Each file is read once, so libvips's cache would only retain memory.
sharp.cache(false);
// Uploads are untrusted, so no other format's parser may read them.
sharp.block({ operation: ['VipsForeignLoad'] });
sharp.unblock({ operation: ['VipsForeignLoadJpeg'] });

/** Validates the JPEG at `filePath`, rewrites it in place and returns its upright size. */
export type NormalizePhoto = (filePath: string) => Promise<{ width: number; height: number }>;

export function createPhotoNormalizer(maxConcurrentDecodes: number): NormalizePhoto {
    const limitConcurrency = pLimit(maxConcurrentDecodes);
    return (filePath) =>
        limitConcurrency(async () => {
            // Encoding to memory keeps a failing disk from being reported as an invalid image.
            const { data, info } = await reencodeJpeg(filePath).catch((error: Error) => {
                throw new ApiError('invalid_image', `Not a printable JPEG: ${error.message}`);
            });
            await writeFile(filePath, data);
            return { width: info.width, height: info.height };
        });
}

async function reencodeJpeg(filePath: string) {
    const image = sharp(filePath, { limitInputPixels: MAX_PIXEL_COUNT });
    const { space } = await image.metadata();
    if (space === 'cmyk') {
        throw new Error('Expected RGB or greyscale, received CMYK');
    }
    // Optimised Huffman coding would hold the whole image's coefficients in memory.
    return image
        .autoOrient()
        .keepIccProfile()
        .jpeg({ quality: 95, optimiseCoding: false })
        .toBuffer({ resolveWithObject: true });
}
