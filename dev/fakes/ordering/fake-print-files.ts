import type { FakeDevice } from '@/dev/fakes/fake-device';
import { getFakeAsset } from '@/dev/fakes/library/fake-photo-library';
import type { PrintFiles } from '@/lib/services/ordering-services';
import { receiveFakeUpload } from './fake-order-service';
import { waitForState } from './wait-for-state';

/** What the image header says when the library reports no size. */
const HEADER_SIZE = { w: 4032, h: 3024 };

export function createFakePrintFiles(device: FakeDevice): PrintFiles {
    return {
        readPhotoSize: async () => HEADER_SIZE,
        async downloadOriginal(assetId) {
            await waitForState(device, (state) => state.cloudDownloadResult !== 'pending');
            const { isOnline, cloudDownloadResult } = device.getState();
            if (!isOnline || cloudDownloadResult === 'failure') {
                throw new Error(`Download failed: assetId ${assetId}`);
            }
        },
        async exportCrop(request) {
            const asset = getFakeAsset(device, request.assetId);
            const uri = `file:///cache/${asset.id}.jpg`;
            const { exportedFiles, exportedByteCount } = device.getState();
            device.setState({ exportedFiles: { ...exportedFiles, [uri]: request } });
            return { uri, byteCount: exportedByteCount, thumbnail: 'data:image/jpeg;base64,AA==' };
        },
        async uploadFile(fileUri, uploadUrl, { signal, onProgress }) {
            const { exportedFiles, uploadPauseFraction } = device.getState();
            const crop = exportedFiles[fileUri]?.crop;
            if (!crop) throw new Error(`Upload file does not exist: ${fileUri}`);
            onProgress(uploadPauseFraction ?? 0);
            await waitForState(device, (state) => state.uploadPauseFraction === null);
            if (signal.aborted) throw new Error(`Upload aborted: ${fileUri}`);
            await receiveFakeUpload(device, uploadUrl, { w: crop.w, h: crop.h });
            onProgress(1);
        },
        deleteFiles: () => device.setState({ exportedFiles: {} }),
    };
}
