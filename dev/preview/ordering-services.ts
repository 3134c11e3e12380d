import type { AxiosInstance } from 'axios';
import { ImageManipulator } from 'expo-image-manipulator';
import { Platform } from 'react-native';
import type { FakeDevice } from '@/dev/fakes/fake-device';
import { getFakeAsset } from '@/dev/fakes/library/fake-photo-library';
import { createFakePrintFiles } from '@/dev/fakes/ordering/fake-print-files';
import { createOrderClient } from '@/lib/api/order-client';
import { inAppBrowser } from '@/lib/device/ordering/in-app-browser';
import { saveCrop } from '@/lib/device/ordering/save-crop';
import { deleteFiles, getByteCount, uploadFile } from '@/lib/device/ordering/temporary-files';
import type { OrderingServices, PrintFiles } from '@/lib/services/ordering-services';

interface FileStore extends Pick<PrintFiles, 'uploadFile' | 'deleteFiles'> {
    /** Takes ownership of an exported file and returns its byte count. */
    addFile(uri: string): Promise<number>;
}

const phoneFileStore: FileStore = {
    addFile: async (uri) => getByteCount(uri),
    uploadFile,
    deleteFiles,
};

/** In the browser, an exported file is a blob URL. */
function createBlobStore(httpClient: AxiosInstance): FileStore {
    const blobs = new Map<string, Blob>();
    return {
        async addFile(uri) {
            const blob = await (await fetch(uri)).blob();
            blobs.set(uri, blob);
            return blob.size;
        },
        async uploadFile(fileUri, uploadUrl, { signal, onProgress }) {
            await httpClient.put(uploadUrl, blobs.get(fileUri), {
                headers: { 'Content-Type': 'image/jpeg' },
                timeout: 0,
                signal,
                onUploadProgress: ({ progress }) => onProgress(progress ?? 0),
            });
        },
        deleteFiles() {
            for (const uri of blobs.keys()) URL.revokeObjectURL(uri);
            blobs.clear();
        },
    };
}

/** The real server, crop, upload and browser, on the fake library's photos. */
export function createPreviewOrderingServices(
    device: FakeDevice,
    httpClient: AxiosInstance
): OrderingServices {
    const { addFile, ...fileStore } =
        Platform.OS === 'web' ? createBlobStore(httpClient) : phoneFileStore;
    return {
        orderService: createOrderClient(httpClient),
        printFiles: {
            ...createFakePrintFiles(device),
            ...fileStore,
            async exportCrop(request) {
                const { assetId, photoSize, isDownsampled } = request;
                const context = ImageManipulator.manipulate(getFakeAsset(device, assetId).uri);
                if (isDownsampled) context.resize({ width: photoSize.w, height: photoSize.h });
                const file = await saveCrop(context, request);
                return { ...file, byteCount: await addFile(file.uri) };
            },
        },
        // On the web, expo-web-browser opens a popup and resolves when it closes.
        browser: inAppBrowser,
    };
}
