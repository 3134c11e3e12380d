import { Image } from 'expo-image';
import { ImageManipulator } from 'expo-image-manipulator';
import { Asset } from 'expo-media-library';
import { Platform } from 'react-native';
import type { Size } from '@/lib/api/order-types';
import type { CropRequest, PrintFile } from '@/lib/services/ordering-services';
import { saveCrop } from './save-crop';
import { getByteCount } from './temporary-files';

export async function readPhotoSize(assetId: string): Promise<Size | null> {
    const shape = await new Asset(assetId).getShape();
    return shape && { w: shape.width, h: shape.height };
}

export async function downloadOriginal(assetId: string): Promise<void> {
    // Resolving the file is what makes PhotoKit fetch it.
    await new Asset(assetId).getUri();
}

/** The manipulator always decodes every pixel; expo-image downsamples while it decodes. */
async function saveDownsampledCrop(request: CropRequest) {
    const { assetId, photoSize } = request;
    // iOS ignores the size limit for a ph:// source.
    const uri = Platform.OS === 'ios' ? await new Asset(assetId).getUri() : assetId;
    const image = await Image.loadAsync({ uri }, { maxWidth: photoSize.w, maxHeight: photoSize.h });
    try {
        return await saveCrop(ImageManipulator.manipulate(image), request);
    } finally {
        image.release();
        // loadAsync keeps a copy on disk. Nothing else in the app uses that cache.
        await Image.clearDiskCache();
    }
}

export async function exportCrop(request: CropRequest): Promise<PrintFile> {
    const file = request.isDownsampled
        ? await saveDownsampledCrop(request)
        : await saveCrop(ImageManipulator.manipulate(request.assetId), request);
    return { ...file, byteCount: getByteCount(file.uri) };
}
