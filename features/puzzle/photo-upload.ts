import type { PuzzleDesign } from '@/lib/navigation/puzzle-routes';
import { runWithTimeout } from '@/lib/run-with-timeout';
import type { PrintFile } from '@/lib/services/ordering-services';
import type { Services } from '@/lib/services/services';
import { OrderError, rethrowAs } from './order-failure';
import { isSameSize, loadPuzzlePhoto, type PuzzlePhoto } from './puzzle-photo';

const MAX_UPLOAD_BYTES = 50 * 1024 * 1024;
const DOWNLOAD_TIMEOUT_MS = 120_000;
/** Measured from the last progress event, so a slow upload can take as long as it needs. */
const UPLOAD_STALL_TIMEOUT_MS = 60_000;

export type OrderProgress =
    { step: 'downloading' | 'preparing' | 'creating' } | { step: 'uploading'; percent: number };

export interface UploadContext {
    services: Services;
    signal: AbortSignal;
    onProgress(progress: OrderProgress): void;
}

async function requirePhoto(services: Services, design: PuzzleDesign): Promise<PuzzlePhoto> {
    const photo = await loadPuzzlePhoto(services, design.assetId).catch(
        rethrowAs('originalUnavailable')
    );
    if (!photo) throw new OrderError('photoMissing');
    if (!isSameSize(photo.size, design.photoSize)) throw new OrderError('photoChanged');
    return photo;
}

async function exportOriginal(
    { services, signal, onProgress }: UploadContext,
    { assetId, photoSize, crop }: PuzzleDesign,
    isDownsampled: boolean
): Promise<PrintFile> {
    if (await services.photoLibrary.getIsInCloud(assetId)) {
        onProgress({ step: 'downloading' });
        await runWithTimeout({ timeoutMs: DOWNLOAD_TIMEOUT_MS, signal }, () =>
            services.printFiles.downloadOriginal(assetId)
        );
    }
    onProgress({ step: 'preparing' });
    return services.printFiles.exportCrop({ assetId, photoSize, isDownsampled, crop });
}

/** Writes the framed region of the original to a temporary file, which the caller deletes. */
export async function exportPhoto(
    context: UploadContext,
    design: PuzzleDesign
): Promise<PrintFile> {
    const { isDownsampled } = await requirePhoto(context.services, design);
    const file = await exportOriginal(context, design, isDownsampled).catch(async (cause) => {
        // The platforms throw the same error for a deleted asset as for a failed download.
        await requirePhoto(context.services, design);
        throw new OrderError('originalUnavailable', cause);
    });
    if (file.byteCount > MAX_UPLOAD_BYTES) throw new OrderError('fileTooLarge');
    return file;
}

/** Sends the file to a new signed URL, so an expired one is never reused. Returns the upload key. */
export function uploadPhoto(context: UploadContext, file: PrintFile): Promise<string> {
    const { orderService, printFiles } = context.services;
    const limits = { timeoutMs: UPLOAD_STALL_TIMEOUT_MS, signal: context.signal };
    context.onProgress({ step: 'uploading', percent: 0 });
    return runWithTimeout(limits, async ({ signal, restartTimeout }) => {
        const { uploadKey, uploadUrl } = await orderService
            .createUpload()
            .catch(rethrowAs('serviceUnavailable'));
        await printFiles.uploadFile(file.uri, uploadUrl, {
            signal,
            onProgress(fraction) {
                if (signal.aborted) return;
                restartTimeout();
                context.onProgress({ step: 'uploading', percent: Math.floor(fraction * 100) });
            },
        });
        return uploadKey;
    }).catch(rethrowAs('uploadFailed'));
}
