import pLimit from 'p-limit';
import sharp, { type Sharp } from 'sharp';

import { ApiError } from '../http/api-error.js';

const MAX_PIXEL_COUNT = 100_000_000;

// Each file is read once, so libvips's cache would only retain memory.
sharp.cache(false);
// Uploads are untrusted, so no other format's parser may read them.
sharp.block({ operation: ['VipsForeignLoad'] });
sharp.unblock({ operation: ['VipsForeignLoadJpeg'] });

/** Validates a JPEG, writes it upright with only its color profile, and returns its size. */
export type NormalizePhoto = (
    inputPath: string,
    outputPath: string
) => Promise<{ width: number; height: number }>;

export function createPhotoNormalizer(maxConcurrentDecodes: number): NormalizePhoto {
    const limitConcurrency = pLimit(maxConcurrentDecodes);
    return (inputPath, outputPath) => limitConcurrency(normalizePhoto, inputPath, outputPath);
}

const normalizePhoto: NormalizePhoto = async (inputPath, outputPath) => {
    const image = sharp(inputPath, { limitInputPixels: MAX_PIXEL_COUNT });
    const { space, height } = await image.metadata().catch(rejectImage);
    if (space === 'cmyk') {
        rejectImage({ message: 'Expected RGB or greyscale, received CMYK' });
    }
    try {
        // Optimized Huffman coding would hold the whole image's coefficients in memory.
        const output = await image
            .clone()
            .autoOrient()
            .keepIccProfile()
            .jpeg({ quality: 95, optimiseCoding: false })
            .toFile(outputPath);
        return { width: output.width, height: output.height };
    } catch (error) {
        // sharp's errors do not separate damaged input from a failed write, but a decode does.
        await decodeToLastRow(image, height).catch(rejectImage);
        throw error;
    }
};

function decodeToLastRow(image: Sharp, height: number): Promise<Buffer> {
    return image
        .extract({ left: 0, top: height - 1, width: 1, height: 1 })
        .raw()
        .toBuffer();
}

function rejectImage({ message }: { message: string }): never {
    throw new ApiError('invalid_image', `Not a printable JPEG: ${message}`);
}
