import type { ServerOrder, Size } from '@/lib/api/order-types';
import type { CropRequest, OrderService } from '@/lib/services/ordering-services';

type OrderCall = keyof OrderService | 'uploadFile';

export interface FakeOrderingState {
    serverOrders: ServerOrder[];
    /** Uploads without an order, by upload key. The size is null until a photo arrives. */
    serverUploads: Record<string, Size | null>;
    /** Every call that the app attempted, including those that did not reach the server. */
    orderCalls: OrderCall[];
    /** Calls that take effect on the server, but whose response never arrives. */
    lostResponses: OrderCall[];
    /** Uploads pause at this fraction until it is set to null. */
    uploadPauseFraction: number | null;
    cloudDownloadResult: 'success' | 'failure' | 'pending';
    exportedByteCount: number;
    /** The temporary files on the device, by URI. */
    exportedFiles: Record<string, CropRequest>;
    isBrowserInstalled: boolean;
    /** The page in the in-app browser. Setting it to null returns to the app. */
    browserUrl: string | null;
}

export const initialOrderingState: FakeOrderingState = {
    serverOrders: [],
    serverUploads: {},
    orderCalls: [],
    lostResponses: [],
    uploadPauseFraction: null,
    cloudDownloadResult: 'success',
    exportedByteCount: 4_000_000,
    exportedFiles: {},
    isBrowserInstalled: true,
    browserUrl: null,
};
