import { once } from 'node:events';

import { expect } from 'vitest';

import { startInstance, test } from '../../testing/fixtures.js';
import { PRINTABLE_JPEG } from '../../testing/images.js';

test('exits and names a missing secret', async ({ sandbox }) => {
    const environment = { ...sandbox.environment, PRINTER_API_KEY: undefined };

    await expect(startInstance({ ...sandbox, environment })).rejects.toThrow(
        /code 1: .*PRINTER_API_KEY: Required/
    );
});

test('two instances complete an order with alternating steps', async ({ sandbox }) => {
    const deviceId = crypto.randomUUID();
    const [{ api: first }, { api: second }] = await Promise.all([
        startInstance(sandbox, deviceId),
        startInstance(sandbox, deviceId),
    ]);

    const { uploadKey, uploadPath } = await first.createUpload();
    await second.putPhoto(uploadPath).expect(204);
    const { serverOrderId } = (await first.postOrder(uploadKey).expect(201)).body;
    await second.sendEvent('payment.succeeded', serverOrderId).expect(204);
    await first.getAsPartner('PRINTER', `/printer/orders/${serverOrderId}/photo`).expect(200);
    await second.sendEvent('order.printing', serverOrderId).expect(204);
    await first.sendEvent('order.shipped', serverOrderId).expect(204);
    await second.sendEvent('order.delivered', serverOrderId).expect(204);

    expect(await first.listOrders()).toMatchObject([{ serverOrderId, status: 'delivered' }]);
});

test('finishes an upload in progress before it exits on SIGTERM', async ({ sandbox }) => {
    const { api, stop, readLog } = await startInstance(sandbox);
    const { uploadKey, uploadPath } = await api.createUpload();
    const request = api.startPartialUpload(uploadPath);
    await expect.poll(sandbox.listFiles).toContainEqual(expect.stringContaining(uploadKey));

    const exitCode = stop('SIGTERM');
    await expect.poll(readLog).toContain('Server stopping');
    const [response] = await once(
        request.end(PRINTABLE_JPEG.subarray(PRINTABLE_JPEG.length / 2)),
        'response'
    );

    expect(response.statusCode).toBe(204);
    expect(await exitCode).toBe(0);
});
