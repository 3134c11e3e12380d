import type {
    CreatedOrder,
    Crop,
    OrderRequest,
    Pieces,
    Price,
    ServerOrder,
    Size,
    UploadTarget,
} from '@/lib/api/order-types';

/** Each call rejects with `ApiError` when the server refuses it. */
export interface OrderService {
    getPrice(pieces: Pieces): Promise<Price>;
    createUpload(): Promise<UploadTarget>;
    /** Idempotent: a repeat with the same `uploadKey` returns the same order. */
    createOrder(request: OrderRequest): Promise<CreatedOrder>;
    /** Newest first. */
    listOrders(): Promise<ServerOrder[]>;
    cancelOrder(serverOrderId: string): Promise<ServerOrder>;
}

export interface CropRequest {
    assetId: string;
    /** The upright size at which the photo is decoded. `crop` is in these pixels. */
    photoSize: Size;
    /** True when `photoSize` is smaller than the original. */
    isDownsampled: boolean;
    crop: Crop;
}

export interface PrintFile {
    uri: string;
    byteCount: number;
    /** A small JPEG of the crop, as a data URI. */
    thumbnail: string;
}

export interface UploadOptions {
    signal: AbortSignal;
    /** `fraction` is between 0 and 1. */
    onProgress(fraction: number): void;
}

export interface PrintFiles {
    /** Reads the image header, for an asset whose size the library does not report. */
    readPhotoSize(assetId: string): Promise<Size | null>;
    /** Fetches a cloud original. Reports no progress, cannot be aborted and may never settle. */
    downloadOriginal(assetId: string): Promise<void>;
    /** Writes the crop to a temporary JPEG without metadata. */
    exportCrop(request: CropRequest): Promise<PrintFile>;
    /** Rejects with `ApiError` when the server refuses the file. */
    uploadFile(fileUri: string, uploadUrl: string, options: UploadOptions): Promise<void>;
    /** Deletes every file that `exportCrop` wrote, in this launch or an earlier one. */
    deleteFiles(): void;
}

export interface InAppBrowser {
    /** Resolves when the user is back in the app, whether or not they paid. */
    openCheckout(url: string): Promise<void>;
    openPage(url: string): Promise<void>;
}

export interface OrderingServices {
    orderService: OrderService;
    printFiles: PrintFiles;
    browser: InAppBrowser;
}
