import {
    type ImageManipulatorContext,
    type ImageResult,
    SaveFormat,
    type SaveOptions,
} from 'expo-image-manipulator';
import type { Size } from '@/lib/api/order-types';
import type { CropRequest } from '@/lib/services/ordering-services';

const PRINT_QUALITY = 0.92;
const THUMBNAIL_QUALITY = 0.7;
const THUMBNAIL_WIDTH_PX = 280;
/** Decoders round a downsampled size differently. */
const SIZE_TOLERANCE_PX = 2;

/** Neither platform checks a crop against the image, so the size is checked before cropping. */
async function ensureSize(context: ImageManipulatorContext, { w, h }: Size): Promise<void> {
    const image = await context.renderAsync();
    const { width, height } = image;
    image.release();
    const difference = Math.max(Math.abs(width - w), Math.abs(height - h));
    if (difference > SIZE_TOLERANCE_PX) {
        throw new Error(`Decoded image is ${width}x${height} px, expected ${w}x${h} px`);
    }
    if (difference > 0) context.resize({ width: w, height: h });
}

async function saveJpeg(
    context: ImageManipulatorContext,
    options: SaveOptions
): Promise<ImageResult> {
    const image = await context.renderAsync();
    return image.saveAsync({ format: SaveFormat.JPEG, ...options }).finally(() => image.release());
}

/**
 * Saves the crop and its thumbnail from one decode, then releases `context`. The output is encoded
 * from pixels, so it has no location or other metadata of the original.
 */
export async function saveCrop(
    context: ImageManipulatorContext,
    { photoSize, crop }: CropRequest
): Promise<{ uri: string; thumbnail: string }> {
    try {
        await ensureSize(context, photoSize);
        context.crop({ originX: crop.x, originY: crop.y, width: crop.w, height: crop.h });
        const { uri } = await saveJpeg(context, { compress: PRINT_QUALITY });
        context.resize({ width: THUMBNAIL_WIDTH_PX });
        const { base64 } = await saveJpeg(context, { compress: THUMBNAIL_QUALITY, base64: true });
        return { uri, thumbnail: `data:image/jpeg;base64,${base64}` };
    } finally {
        context.release();
    }
}
