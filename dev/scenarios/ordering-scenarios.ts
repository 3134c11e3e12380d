import { subDays } from 'date-fns/subDays';
import { subYears } from 'date-fns/subYears';
import { type FulfilmentEvent, fulfilInFakeStore, payInFakeStore } from '@/dev/fake-store-client';
import {
    createSampleAsset,
    createSampleAssets,
    type SampleName,
} from '@/dev/sample-library/sample-assets';
import { sampleFiles } from '@/dev/sample-library/sample-files';
import { markUploading, saveDraft, saveServerOrders } from '@/features/orders/order-repository';
import { getLargestCrop } from '@/features/puzzle/crop-geometry';
import { placeOrder } from '@/features/puzzle/place-order';
import {
    getDefaultOrientation,
    getPrintablePieces,
    getPrintSpec,
} from '@/features/puzzle/print-specs';
import type { PuzzleDesign } from '@/lib/navigation/puzzle-routes';
import type { Scenario, SeedContext } from './scenario';

interface SampleOrder {
    photo: SampleName;
    daysAgo: number;
    /** What has happened since the order was created. */
    events: ('cancelled' | 'paid' | FulfilmentEvent)[];
}

const SAMPLE_ORDERS: SampleOrder[] = [
    { photo: 'dogs-in-park', daysAgo: 0, events: [] },
    { photo: 'mountain-trail', daysAgo: 1, events: ['paid'] },
    { photo: 'dandelions', daysAgo: 3, events: ['paid', 'printing'] },
    { photo: 'autumn-mountain', daysAgo: 6, events: ['paid', 'shipped'] },
    { photo: 'holiday-dinner', daysAgo: 12, events: ['paid', 'shipped', 'delivered'] },
    { photo: 'beach-ropes', daysAgo: 20, events: ['cancelled'] },
    { photo: 'fig-in-bowl', daysAgo: 34, events: ['paid', 'rejected'] },
];

function createDesign(assetId: SampleName): PuzzleDesign {
    const photoSize = { w: sampleFiles[assetId].width, h: sampleFiles[assetId].height };
    const pieces = getPrintablePieces(photoSize).at(-1) ?? 110;
    const orientation = getDefaultOrientation(photoSize);
    const crop = getLargestCrop({ photoSize, inches: getPrintSpec(pieces, orientation).inches });
    return { assetId, photoSize, pieces, orientation, crop };
}

/** Places a real order on the dev server, so that each of its actions works. */
async function seedOrder({ services, database }: SeedContext, sample: SampleOrder): Promise<void> {
    const design = createDesign(sample.photo);
    const { priceCents } = await services.orderService.getPrice(design.pieces);
    const { serverOrderId, checkoutUrl } = await placeOrder(
        { services, database, signal: new AbortController().signal, onProgress: () => {} },
        { design, priceCents }
    );
    for (const event of sample.events) {
        if (event === 'cancelled') await services.orderService.cancelOrder(serverOrderId);
        else if (event === 'paid') await payInFakeStore(checkoutUrl);
        else await fulfilInFakeStore(checkoutUrl, event);
    }
    await database.runAsync('UPDATE puzzle_orders SET created_at = ? WHERE server_order_id = ?', [
        subDays(new Date(), sample.daysAgo).toISOString(),
        serverOrderId,
    ]);
}

/** An upload that the last launch did not finish. The app turns it back into a draft. */
async function seedInterruptedUpload({ services, database }: SeedContext): Promise<void> {
    const design = createDesign('forest-stream');
    const localId = services.createUuid();
    const { priceCents } = await services.orderService.getPrice(design.pieces);
    const { thumbnail } = await services.printFiles.exportCrop({ ...design, isDownsampled: false });
    await saveDraft(database, { localId, design, priceCents });
    await markUploading(database, localId, thumbnail);
}

export const orderingScenarios: Record<string, Scenario> = {
    'existing-orders': {
        async seed(context) {
            await seedInterruptedUpload(context);
            for (const sample of SAMPLE_ORDERS) await seedOrder(context, sample);
            await saveServerOrders(
                context.database,
                await context.services.orderService.listOrders()
            );
        },
    },
    'high-resolution-photo': {
        loadAssets: (today) => [createSampleAsset('nuthatch', subYears(today, 3), 'nuthatch')],
    },
    'original-download-failure': {
        state: { cloudDownloadResult: 'failure' },
        loadAssets: (today) =>
            createSampleAssets(today).map((asset) => ({ ...asset, isInCloud: true })),
    },
};
