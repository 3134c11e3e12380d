import { randomUUID } from 'node:crypto';
import { Readable } from 'node:stream';

import { describe, expect } from 'vitest';

import { getOutcome, startApi, test } from '../../../testing/fixtures.js';
import { PRINTABLE_JPEG } from '../../../testing/images.js';
import { HOUR_MS } from '../../time.js';

const MAX_UPLOAD_BYTES = 50 * 1024 * 1024;

describe('POST /uploads', () => {
    test('returns a URL on the public address that expires in an hour', async ({ api, clock }) => {
        const { uploadKey, uploadUrl, expiresAt } = await api.createUpload();

        expect(uploadUrl).toContain(`https://api.example.com/uploads/${uploadKey}?`);
        expect(Date.parse(expiresAt) - clock.now.getTime()).toBe(HOUR_MS);
    });

    test('limits open uploads, also under concurrent requests', async ({ context }) => {
        const api = await startApi(context, { MAX_OPEN_UPLOADS: 2 });

        const responses = await Promise.all(Array.from({ length: 4 }, () => api.post('/uploads')));

        expect(responses.map(getOutcome).sort()).toEqual([
            '201',
            '201',
            '429 too_many_uploads',
            '429 too_many_uploads',
        ]);
    });

    test('does not count ordered uploads or expired URLs as open', async ({ context, clock }) => {
        const api = await startApi(context, { MAX_OPEN_UPLOADS: 1 });
        await api.createOrder();
        await api.createUpload();
        clock.advance(HOUR_MS);

        expect(getOutcome(await api.post('/uploads'))).toBe('201');
    });

    test('limits uploads per address across device ids', async ({ context }) => {
        const api = await startApi(context, { MAX_UPLOADS_PER_HOUR: 1 });
        await api.createUpload();

        const response = await api.post('/uploads').set('X-Device-Id', randomUUID());

        expect(getOutcome(response)).toBe('429 too_many_requests');
    });
});

describe('PUT /uploads/{uploadKey}', () => {
    test('stores one file of exactly 50 MiB', async ({ api, sandbox }) => {
        const uploadKey = await api.uploadPhoto(Buffer.concat([PRINTABLE_JPEG], MAX_UPLOAD_BYTES));

        expect(await sandbox.listFiles()).toEqual([`${uploadKey}.jpg`]);
    });

    test('rejects a Content-Length over 50 MiB', async ({ api, sandbox }) => {
        const { uploadPath } = await api.createUpload();

        const response = await fetch(api.url + uploadPath, {
            method: 'PUT',
            body: Buffer.alloc(MAX_UPLOAD_BYTES + 1),
        });

        expect((await response.json()).error.code).toBe('upload_too_large');
        expect(await sandbox.listFiles()).toEqual([]);
    });

    test('rejects a chunked body over 50 MiB', async ({ api, sandbox }) => {
        const { uploadPath } = await api.createUpload();

        const response = await fetch(api.url + uploadPath, {
            method: 'PUT',
            body: Readable.from([Buffer.alloc(MAX_UPLOAD_BYTES), Buffer.alloc(1_000_000)]),
            duplex: 'half',
        });

        expect((await response.json()).error.code).toBe('upload_too_large');
        expect(await sandbox.listFiles()).toEqual([]);
    });

    test('discards an aborted transfer and accepts a retry', async ({ api, sandbox, logs }) => {
        const { uploadPath } = await api.createUpload();
        const request = api.startPartialUpload(uploadPath);
        await expect.poll(sandbox.listFiles).toHaveLength(1);

        request.destroy();

        await expect.poll(sandbox.listFiles).toEqual([]);
        await api.putPhoto(uploadPath).expect(204);
        expect(logs.map((entry) => entry.msg)).not.toContain('Request failed');
    });

    test('rejects an expired URL', async ({ api, clock }) => {
        const { uploadPath } = await api.createUpload();
        clock.advance(HOUR_MS);

        expect(getOutcome(await api.putPhoto(uploadPath))).toBe('403 upload_url_expired');
    });

    test.for([
        ['expires', /expires=1/, 'expires=2'],
        ['signature', /signature=/, 'signature=x'],
        ['uploadKey', /[\da-f-]{36}/, randomUUID()],
    ])('rejects an altered %s', async ([, pattern, replacement], { api }) => {
        const { uploadPath } = await api.createUpload();

        const response = await api.putPhoto(uploadPath.replace(pattern, replacement));

        expect(getOutcome(response)).toBe('403 invalid_upload_url');
    });

    test('accepts one of two concurrent transfers', async ({ api, sandbox }) => {
        const { uploadKey, uploadPath } = await api.createUpload();

        const responses = await Promise.all([api.putPhoto(uploadPath), api.putPhoto(uploadPath)]);

        expect(responses.map(getOutcome).sort()).toEqual(['204', '409 upload_already_completed']);
        expect(await sandbox.listFiles()).toEqual([`${uploadKey}.jpg`]);
    });

    test('does not replace the photo of an order', async ({ api }) => {
        const { uploadKey, uploadPath } = await api.createUpload();
        await api.putPhoto(uploadPath).expect(204);
        await api.postOrder(uploadKey).expect(201);

        expect(getOutcome(await api.putPhoto(uploadPath))).toBe('404 upload_not_found');
    });
});
