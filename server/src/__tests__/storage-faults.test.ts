import { rename } from 'node:fs/promises';

import { describe, expect, vi } from 'vitest';

import { getOutcome, test } from '../../testing/fixtures.js';
import { runRetention } from '../retention/retention-service.js';

async function runWithoutVolume({ config }, operation) {
    const detachedDirectory = `${config.PHOTO_DIRECTORY}-detached`;
    await rename(config.PHOTO_DIRECTORY, detachedDirectory);
    try {
        return await operation();
    } finally {
        await rename(detachedDirectory, config.PHOTO_DIRECTORY);
    }
}

describe('while the photo volume is missing', () => {
    test('an upload fails as a server error and can be repeated', async ({
        api,
        context,
        logs,
    }) => {
        const { uploadPath } = await api.createUpload();

        const response = await runWithoutVolume(context, () => api.putPhoto(uploadPath));

        expect(getOutcome(response)).toBe('500 internal_error');
        expect(logs.map((entry) => entry.msg)).toContain('Request failed');
        expect(getOutcome(await api.putPhoto(uploadPath))).toBe('204');
    });

    test('a download fails as a server error', async ({ api, context }) => {
        const { serverOrderId } = await api.createOrder('paid');

        const response = await runWithoutVolume(context, () =>
            api.getAsPartner('PRINTER', `/printer/orders/${serverOrderId}/photo`)
        );

        expect(getOutcome(response)).toBe('500 internal_error');
    });

    test('the error log names the fault without the upload key', async ({ api, context, logs }) => {
        const { uploadKey, uploadPath } = await api.createUpload();

        await runWithoutVolume(context, () => api.putPhoto(uploadPath));

        expect(JSON.stringify(logs)).toContain('ENOENT');
        expect(JSON.stringify(logs)).not.toContain(uploadKey);
    });

    test('a cancellation succeeds and its photo is deleted later', async ({
        api,
        context,
        sandbox,
    }) => {
        const { serverOrderId } = await api.createOrder();

        const response = await runWithoutVolume(context, () => api.cancelOrder(serverOrderId));
        expect(response.body).toMatchObject({ status: 'cancelled', photoDeletedAt: null });

        await runRetention(context);
        expect(await sandbox.listFiles()).toEqual([]);
    });
});

test('a photo that cannot be committed leaves no file and no orderable upload', async ({
    api,
    context,
    sandbox,
}) => {
    const { uploadKey, uploadPath } = await api.createUpload();
    vi.spyOn(context.photoStorage, 'commitPhoto').mockRejectedValueOnce(new Error('ENOSPC'));

    await api.putPhoto(uploadPath).expect(500);

    expect(await sandbox.listFiles()).toEqual([]);
    expect(getOutcome(await api.postOrder(uploadKey))).toBe('404 upload_not_found');
});
