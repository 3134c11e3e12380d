import type { AxiosInstance } from 'axios';
import { createOrderClient } from '@/lib/api/order-client';
import type { OrderingServices } from '@/lib/services/ordering-services';
import { inAppBrowser } from './in-app-browser';
import { downloadOriginal, exportCrop, readPhotoSize } from './library-export';
import { deleteFiles, uploadFile } from './temporary-files';

export function createOrderingServices(httpClient: AxiosInstance): OrderingServices {
    return {
        orderService: createOrderClient(httpClient),
        printFiles: { readPhotoSize, downloadOriginal, exportCrop, uploadFile, deleteFiles },
        browser: inAppBrowser,
    };
}
