import { hashKey } from '@tanstack/react-query';
import {
    findDraft,
    markAwaitingPayment,
    markUploading,
    resetInterruptedUploads,
    saveDraft,
    saveUploadKey,
} from '@/features/orders';
import { hasErrorCode } from '@/lib/api/order-errors';
import type { CreatedOrder } from '@/lib/api/order-types';
import type { Database } from '@/lib/database/database';
import type { PuzzleDesign } from '@/lib/navigation/puzzle-routes';
import type { OrderService } from '@/lib/services/ordering-services';
import { OrderError, rethrowAs } from './order-failure';
import { exportPhoto, type UploadContext, uploadPhoto } from './photo-upload';

export interface PlacementContext extends UploadContext {
    database: Database;
}

export interface Placement {
    design: PuzzleDesign;
    priceCents: number;
    /** The draft that the user resumed. */
    draftId?: string;
}

interface Draft {
    localId: string;
    design: PuzzleDesign;
    uploadKey: string | null;
}

/** An upload can have an order that the app never heard of, because the response was lost. */
async function cancelOrderOfUpload(orderService: OrderService, uploadKey: string): Promise<void> {
    const orders = await orderService.listOrders();
    const order = orders.find((candidate) => candidate.uploadKey === uploadKey);
    if (order?.status === 'awaiting_payment') await orderService.cancelOrder(order.serverOrderId);
}

/** A photo has at most one draft: the same design continues it, another design replaces it. */
async function prepareDraft(
    { services, database }: PlacementContext,
    { design, priceCents, draftId }: Placement
): Promise<Draft> {
    const previous = await findDraft(database, design.assetId, draftId ?? null);
    if (previous && hashKey([previous.design]) === hashKey([design])) {
        return { ...previous, design };
    }
    if (previous?.uploadKey) {
        await cancelOrderOfUpload(services.orderService, previous.uploadKey).catch(
            rethrowAs('serviceUnavailable')
        );
    }
    const localId = services.createUuid();
    await saveDraft(database, { localId, design, priceCents });
    return { localId, design, uploadKey: null };
}

async function uploadDraft(context: PlacementContext, { localId, design }: Draft): Promise<string> {
    const { services, database } = context;
    try {
        const file = await exportPhoto(context, design);
        await markUploading(database, localId, file.thumbnail);
        const uploadKey = await uploadPhoto(context, file);
        // Stored before the order is created, so that every retry repeats the same request.
        await saveUploadKey(database, localId, uploadKey);
        return uploadKey;
    } finally {
        services.printFiles.deleteFiles();
        await resetInterruptedUploads(database);
    }
}

/** Resolves to null when the server no longer has the upload. */
function createOrder(
    { services, onProgress }: PlacementContext,
    { pieces, orientation, crop }: PuzzleDesign,
    uploadKey: string
): Promise<CreatedOrder | null> {
    onProgress({ step: 'creating' });
    return services.orderService
        .createOrder({ uploadKey, pieces, orientation, crop })
        .catch((error) =>
            hasErrorCode(error, 'upload_not_found') ? null : rethrowAs('serviceUnavailable')(error)
        );
}

/**
 * Takes a design to an order that awaits payment. Whichever step fails, one draft remains, and a
 * repeated call continues from it. Calls must not overlap.
 */
export async function placeOrder(
    context: PlacementContext,
    placement: Placement
): Promise<CreatedOrder> {
    const draft = await prepareDraft(context, placement);
    let order = draft.uploadKey ? await createOrder(context, draft.design, draft.uploadKey) : null;
    order ??= await createOrder(context, draft.design, await uploadDraft(context, draft));
    if (!order) throw new OrderError('uploadFailed');
    // A user who has left never sees this order. The draft stays, so that a later call continues it.
    if (context.signal.aborted) throw new Error('The signal aborted while the order was created');
    await markAwaitingPayment(context.database, draft.localId, order);
    return order;
}
