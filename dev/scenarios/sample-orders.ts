import { subDays } from 'date-fns/subDays';
import { payInFakeStore, shipInFakeStore } from '@/dev/fake-store-client';
import { getFakeAsset } from '@/dev/fakes/library/fake-photo-library';
import { createFakeOrder, FAKE_PRICE_CENTS } from '@/dev/fakes/ordering/fake-order-service';
import type { SampleName } from '@/dev/sample-library/sample-assets';
import { sampleFiles } from '@/dev/sample-library/sample-files';
import { markUploading, saveDraft, saveServerOrders } from '@/features/orders/order-repository';
import { getLargestCrop } from '@/features/puzzle/crop-geometry';
import { placeOrder } from '@/features/puzzle/place-order';
import {
    getDefaultOrientation,
    getPrintablePieces,
    getPrintSpec,
} from '@/features/puzzle/print-specs';
import type { ServerOrder } from '@/lib/api/order-types';
import type { PuzzleDesign } from '@/lib/navigation/puzzle-routes';
import type { SeedContext } from './scenario';

interface SampleOrder extends Partial<ServerOrder> {
    photo: SampleName;
    createdAt: string;
}

function getPastTimestamp(dayCount: number): string {
    return subDays(new Date(), dayCount).toISOString();
}

function createSampleOrders(): SampleOrder[] {
    return [
        { photo: 'dogs-in-park', status: 'awaiting_payment', createdAt: getPastTimestamp(0) },
        { photo: 'mountain-trail', status: 'paid', createdAt: getPastTimestamp(1) },
        { photo: 'dandelions', status: 'printing', createdAt: getPastTimestamp(3) },
        { photo: 'autumn-mountain', status: 'shipped', createdAt: getPastTimestamp(6) },
        {
            photo: 'holiday-dinner',
            status: 'delivered',
            createdAt: getPastTimestamp(40),
            photoDeletedAt: getPastTimestamp(6),
        },
        {
            photo: 'beach-ropes',
            status: 'cancelled',
            createdAt: getPastTimestamp(52),
            photoDeletedAt: getPastTimestamp(51),
        },
        {
            photo: 'fig-in-bowl',
            status: 'failed',
            createdAt: getPastTimestamp(74),
            photoDeletedAt: getPastTimestamp(72),
        },
    ];
}

function createDesign(assetId: SampleName): PuzzleDesign {
    const photoSize = { w: sampleFiles[assetId].width, h: sampleFiles[assetId].height };
    const pieces = getPrintablePieces(photoSize).at(-1) ?? 110;
    const orientation = getDefaultOrientation(photoSize);
    const crop = getLargestCrop({ photoSize, inches: getPrintSpec(pieces, orientation).inches });
    return { assetId, photoSize, pieces, orientation, crop };
}

/** Places the order on the dev server, so that its buttons work. Returns its `serverOrderId`. */
async function placeServerOrder(context: SeedContext, sample: SampleOrder): Promise<string> {
    const { services, database } = context;
    const design = createDesign(sample.photo);
    const { priceCents } = await services.orderService.getPrice(design.pieces);
    const { serverOrderId, checkoutUrl } = await placeOrder(
        { services, database, signal: new AbortController().signal, onProgress: () => {} },
        { design, priceCents }
    );
    if (sample.status === 'shipped') {
        await payInFakeStore(checkoutUrl);
        await shipInFakeStore(checkoutUrl);
    }
    await saveServerOrders(database, await services.orderService.listOrders());
    return serverOrderId;
}

/** Stores an order that the server does not know. Returns its `serverOrderId`. */
async function saveLocalOrder({ database }: SeedContext, sample: SampleOrder): Promise<string> {
    const { photo, ...fields } = sample;
    const { pieces } = createDesign(photo);
    const order = createFakeOrder({ ...fields, serverOrderId: photo, pieces });
    await saveServerOrders(database, [order]);
    return order.serverOrderId;
}

/** An upload that the last launch did not finish. The app turns it back into a draft. */
async function saveInterruptedUpload({ services, database, device }: SeedContext): Promise<void> {
    const design = createDesign('forest-stream');
    const localId = services.createUuid();
    await saveDraft(database, { localId, design, priceCents: FAKE_PRICE_CENTS[design.pieces] });
    await markUploading(database, localId, getFakeAsset(device, design.assetId).uri);
}

/** One order in each status. Only those with buttons go to the server, and only if it answers. */
export async function seedSampleOrders(context: SeedContext): Promise<void> {
    const { services, database, device } = context;
    const isServerRunning = await services.orderService.listOrders().then(
        () => true,
        () => false
    );
    await saveInterruptedUpload(context);
    for (const sample of createSampleOrders()) {
        const hasButtons = sample.status === 'awaiting_payment' || sample.status === 'shipped';
        const storeOrder = hasButtons && isServerRunning ? placeServerOrder : saveLocalOrder;
        const serverOrderId = await storeOrder(context, sample);
        await database.runAsync(
            'UPDATE puzzle_orders SET created_at = ?, thumbnail = ? WHERE server_order_id = ?',
            [sample.createdAt, getFakeAsset(device, sample.photo).uri, serverOrderId]
        );
    }
}
