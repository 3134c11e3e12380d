import { createFakeOrder } from '@/dev/fakes/ordering/fake-order-service';
import { saveDraft, saveServerOrders } from '@/features/orders/order-repository';
import { openDrawerScreen, renderApp } from './render-app';
import { openTestDatabase } from './test-database';

const DESIGN = {
    assetId: 'photo',
    photoSize: { w: 1500, h: 1200 },
    pieces: 110,
    orientation: 'landscape',
    crop: { x: 0, y: 0, w: 1500, h: 1200 },
};

export function buildOrder(fields) {
    return createFakeOrder({
        serverOrderId: 'a',
        createdAt: '2027-01-02T17:00:00.000Z',
        ...fields,
    });
}

/** Opens Orders with `serverOrders` both on the server and in the database. */
export async function openOrders(serverOrders = [], { state = {}, hasDraft = false } = {}) {
    const database = await openTestDatabase();
    await saveServerOrders(database, serverOrders);
    if (hasDraft) await saveDraft(database, { localId: 'draft', design: DESIGN, priceCents: 2999 });
    const app = await renderApp({ database, state: { serverOrders, ...state } });
    await openDrawerScreen('Orders');
    return app;
}
