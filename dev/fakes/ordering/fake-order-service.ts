import { canReachServer, type FakeDevice } from '@/dev/fakes/fake-device';
import { getPrintSpec, meetsMinimum } from '@/features/puzzle/print-specs';
import { ApiError } from '@/lib/api/api-error';
import type { OrderRequest, Pieces, Price, ServerOrder, Size } from '@/lib/api/order-types';
import type { OrderService } from '@/lib/services/ordering-services';
import type { FakeOrderingState } from './state';

export const FAKE_PRICE_CENTS = { 110: 2999, 252: 3999, 500: 4999, 1000: 6999 };
const UPLOAD_URL_PREFIX = 'https://api.example.com/uploads/';
const UPLOAD_URL_LIFETIME_MS = 60 * 60_000;

async function handleCall<Result>(
    device: FakeDevice,
    call: FakeOrderingState['orderCalls'][number],
    handler: () => Result
): Promise<Result> {
    device.setState(({ orderCalls }) => ({ orderCalls: [...orderCalls, call] }));
    if (!canReachServer(device)) throw new Error(`Server unreachable: ${call}`);
    const result = handler();
    if (device.getState().lostResponses.includes(call)) throw new Error(`Response lost: ${call}`);
    return result;
}

function getPrice(pieces: Pieces): Price {
    return { priceCents: FAKE_PRICE_CENTS[pieces], currency: 'USD' };
}

function getCheckoutUrl(serverOrderId: string): string {
    return `https://store.example.com/checkout?token=${serverOrderId}`;
}

function createUpload(device: FakeDevice) {
    const uploadKey = `upload-${device.getState().orderCalls.length}`;
    device.setState(({ serverUploads }) => ({
        serverUploads: { ...serverUploads, [uploadKey]: null },
    }));
    const expiresAt = new Date(Date.now() + UPLOAD_URL_LIFETIME_MS).toISOString();
    return { uploadKey, uploadUrl: UPLOAD_URL_PREFIX + uploadKey, expiresAt };
}

/** The server's side of a PUT to `uploadUrl`, with a photo of `size` pixels. */
export function receiveFakeUpload(device: FakeDevice, uploadUrl: string, size: Size) {
    return handleCall(device, 'uploadFile', () => {
        const uploadKey = uploadUrl.replace(UPLOAD_URL_PREFIX, '');
        const { serverUploads } = device.getState();
        if (!(uploadKey in serverUploads)) throw new ApiError(404, 'upload_not_found');
        if (serverUploads[uploadKey]) throw new ApiError(409, 'upload_already_completed');
        device.setState({ serverUploads: { ...serverUploads, [uploadKey]: size } });
    });
}

function assertPrintable(size: Size, { pieces, orientation }: OrderRequest): void {
    const spec = getPrintSpec(pieces, orientation);
    if (!meetsMinimum(size, spec)) throw new ApiError(422, 'resolution_too_low');
    const { w, h } = spec.inches;
    if (Math.abs(size.w * h - size.h * w) > Math.max(w, h)) {
        throw new ApiError(422, 'aspect_ratio_mismatch');
    }
}

function findOrCreateOrder(device: FakeDevice, request: OrderRequest): ServerOrder {
    const { uploadKey, pieces, orientation } = request;
    const { serverOrders, serverUploads } = device.getState();
    const existingOrder = serverOrders.find((order) => order.uploadKey === uploadKey);
    if (existingOrder) return existingOrder;

    const { [uploadKey]: size, ...otherUploads } = serverUploads;
    if (!size) throw new ApiError(404, 'upload_not_found');
    assertPrintable(size, request);
    const order = createFakeOrder({
        serverOrderId: `order-of-${uploadKey}`,
        uploadKey,
        pieces,
        orientation,
    });
    device.setState({ serverOrders: [order, ...serverOrders], serverUploads: otherUploads });
    return order;
}

export function createFakeOrder(
    fields: Partial<ServerOrder> & { serverOrderId: string }
): ServerOrder {
    const { serverOrderId, pieces = 110, status = 'awaiting_payment' } = fields;
    return {
        uploadKey: `upload-of-${serverOrderId}`,
        status,
        pieces,
        orientation: 'landscape',
        ...getPrice(pieces),
        createdAt: new Date().toISOString(),
        shippedAt: null,
        photoDeleteAt: null,
        photoDeletedAt: null,
        checkoutUrl: status === 'awaiting_payment' ? getCheckoutUrl(serverOrderId) : null,
        trackingUrl: null,
        ...fields,
    };
}

function getOrder(device: FakeDevice, serverOrderId: string): ServerOrder {
    const order = device
        .getState()
        .serverOrders.find((candidate) => candidate.serverOrderId === serverOrderId);
    if (!order) throw new ApiError(404, 'order_not_found');
    return order;
}

/** Acts as the store, the printer or the carrier. The order can no longer be paid afterwards. */
export function updateFakeOrder(
    device: FakeDevice,
    serverOrderId: string,
    fields: Partial<ServerOrder>
): ServerOrder {
    const order = getOrder(device, serverOrderId);
    const updatedOrder = { ...order, checkoutUrl: null, ...fields };
    device.setState(({ serverOrders }) => ({
        serverOrders: serverOrders.map((other) => (other === order ? updatedOrder : other)),
    }));
    return updatedOrder;
}

function cancelOrder(device: FakeDevice, serverOrderId: string): ServerOrder {
    const order = getOrder(device, serverOrderId);
    if (order.status === 'cancelled') return order;
    if (order.status !== 'awaiting_payment') throw new ApiError(409, 'invalid_transition');
    const now = new Date().toISOString();
    return updateFakeOrder(device, serverOrderId, {
        status: 'cancelled',
        photoDeleteAt: now,
        photoDeletedAt: now,
    });
}

/** The order server in memory. A contract suite holds it to the real server's behavior. */
export function createFakeOrderService(device: FakeDevice): OrderService {
    return {
        getPrice: (pieces) => handleCall(device, 'getPrice', () => getPrice(pieces)),
        createUpload: () => handleCall(device, 'createUpload', () => createUpload(device)),
        createOrder: (request) =>
            handleCall(device, 'createOrder', () => {
                const { serverOrderId } = findOrCreateOrder(device, request);
                return { serverOrderId, checkoutUrl: getCheckoutUrl(serverOrderId) };
            }),
        listOrders: () => handleCall(device, 'listOrders', () => device.getState().serverOrders),
        cancelOrder: (serverOrderId) =>
            handleCall(device, 'cancelOrder', () => cancelOrder(device, serverOrderId)),
    };
}
