import { describe, expect, vi } from 'vitest';

import { test } from '../../../testing/fixtures.js';
import { DAY_MS } from '../../time.js';
import { startRetentionJob } from '../retention-job.js';
import { runRetention } from '../retention-service.js';

describe('runRetention', () => {
    test.for([
        ['an unused upload', 1, (api) => api.uploadPhoto()],
        ['an unpaid order', 1, (api) => api.createOrder()],
        ['a shipped order', 30, (api) => api.createOrder('shipped')],
        ['a delivered order', 30, (api) => api.createOrder('delivered')],
    ])(
        'deletes the photo of %s after exactly %i days',
        async ([, dayCount, createPhoto], { api, context, clock, sandbox }) => {
            await createPhoto(api);

            clock.advance(dayCount * DAY_MS - 1);
            await runRetention(context);
            expect(await sandbox.listFiles()).toHaveLength(1);

            clock.advance(1);
            await runRetention(context);
            expect(await sandbox.listFiles()).toEqual([]);
        }
    );

    test('cancels an order that is unpaid after 24 hours', async ({ api, context, clock }) => {
        const { serverOrderId } = await api.createOrder();
        clock.advance(DAY_MS);

        await runRetention(context);

        expect(await api.getOrder(serverOrderId)).toMatchObject({
            status: 'cancelled',
            photoDeletedAt: clock.now.toISOString(),
        });
    });

    test('deletes the row of an upload that never got a photo', async ({ api, context, clock }) => {
        await api.createUpload();
        clock.advance(DAY_MS);

        await runRetention(context);

        expect(await context.database.Upload.count()).toBe(0);
    });

    test.for(['paid', 'printing'])(
        'keeps the photo and logs an error when an order is still %s after 30 days',
        async (status, { api, context, clock, sandbox, logs }) => {
            await api.createOrder(status);
            clock.advance(30 * DAY_MS);

            await runRetention(context);

            expect(await sandbox.listFiles()).toHaveLength(1);
            expect(logs).toContainEqual(expect.objectContaining({ level: 50, orderCount: 1 }));
        }
    );

    test('deletes each photo once under concurrent runs', async ({
        api,
        context,
        clock,
        sandbox,
    }) => {
        await Promise.all(Array.from({ length: 6 }, () => api.createOrder('shipped')));
        clock.advance(30 * DAY_MS);
        const deletePhoto = vi.spyOn(context.photoStorage, 'deletePhoto');

        await Promise.all([runRetention(context), runRetention(context), runRetention(context)]);

        expect(await sandbox.listFiles()).toEqual([]);
        expect(deletePhoto).toHaveBeenCalledTimes(6);
    });

    test('continues past a failed deletion and retries it', async ({
        api,
        context,
        clock,
        sandbox,
    }) => {
        await Promise.all(Array.from({ length: 3 }, () => api.createOrder('shipped')));
        clock.advance(30 * DAY_MS);
        vi.spyOn(context.photoStorage, 'deletePhoto').mockRejectedValueOnce(new Error('EIO'));

        await runRetention(context);
        expect(await sandbox.listFiles()).toHaveLength(1);

        await runRetention(context);
        expect(await sandbox.listFiles()).toEqual([]);
    });
});

test("a printer's rejection deletes the photo without a retention run", async ({
    api,
    sandbox,
}) => {
    await api.createOrder('failed');

    expect(await sandbox.listFiles()).toEqual([]);
});

test('the retention job runs again after a failed run', async ({
    api,
    context,
    clock,
    sandbox,
}) => {
    await api.uploadPhoto();
    clock.advance(DAY_MS);
    vi.spyOn(context.database.Order, 'findAll').mockRejectedValueOnce(new Error('ECONNRESET'));

    const stopRetentionJob = startRetentionJob(context, 10);

    await expect.poll(sandbox.listFiles).toEqual([]);
    await stopRetentionJob();
});
