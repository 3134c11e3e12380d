import { describe, expect } from 'vitest';

import { getOutcome, startInstance, test } from '../../testing/fixtures.js';
import { blockOrderWrites } from '../../testing/table-lock.js';
import { DAY_MS } from '../time.js';

/** Kills a new instance while `startWrite` has a transaction open that writes an order. */
async function killDuringOrderWrite({ api, context, sandbox }, startWrite = () => undefined) {
    const lock = await blockOrderWrites(context.database.sequelize);
    const instance = await startInstance(sandbox, api.deviceId);
    const write = Promise.allSettled([startWrite(instance.api)]);
    await lock.waitForBlockedQueries(1);
    await instance.stop('SIGKILL');
    await Promise.all([write, lock.release()]);
}

async function killDuringUpload(sandbox, uploadPath) {
    const instance = await startInstance(sandbox);
    instance.api.startPartialUpload(uploadPath);
    await expect.poll(sandbox.listFiles).toHaveLength(1);
    await instance.stop('SIGKILL');
}

describe('after SIGKILL', () => {
    test('an interrupted upload can be repeated and ordered', async ({ api, sandbox }) => {
        const { uploadKey, uploadPath } = await api.createUpload();

        await killDuringUpload(sandbox, uploadPath);

        expect(getOutcome(await api.postOrder(uploadKey))).toBe('404 upload_not_found');
        await api.putPhoto(uploadPath).expect(204);
        expect(getOutcome(await api.postOrder(uploadKey))).toBe('201');
    });

    test("a partial file is deleted at its upload's deadline", async ({
        api,
        context,
        sandbox,
    }) => {
        await killDuringUpload(sandbox, (await api.createUpload()).uploadPath);
        await context.database.Upload.update({ createdAt: Date.now() - DAY_MS }, { where: {} });

        await startInstance(sandbox);

        await expect.poll(sandbox.listFiles).toEqual([]);
    });

    test('a repeated order request creates one order', async ({ api, context, sandbox }) => {
        const uploadKey = await api.uploadPhoto();

        await killDuringOrderWrite({ api, context, sandbox }, (client) =>
            client.postOrder(uploadKey)
        );

        await api.postOrder(uploadKey).expect(201);
        expect(await api.listOrders()).toMatchObject([{ uploadKey }]);
    });

    test('a repeated payment is accepted', async ({ api, context, sandbox }) => {
        const { serverOrderId } = await api.createOrder();
        const pay = (client) => client.sendEvent('payment.succeeded', serverOrderId);

        await killDuringOrderWrite({ api, context, sandbox }, pay);

        await pay(api).expect(204);
        expect((await api.getOrder(serverOrderId)).status).toBe('paid');
    });

    test('a restart completes an interrupted retention run', async ({
        api,
        context,
        sandbox,
        clock,
    }) => {
        clock.advance(-31 * DAY_MS);
        await Promise.all(Array.from({ length: 3 }, () => api.createOrder('shipped')));
        await killDuringOrderWrite({ api, context, sandbox });
        expect(await sandbox.listFiles()).toHaveLength(2);

        await startInstance(sandbox);

        const { Order } = context.database;
        await expect.poll(() => Order.count({ where: { photoDeletedAt: null } })).toBe(0);
        expect(await sandbox.listFiles()).toEqual([]);
    });
});
