import { writeFile } from 'node:fs/promises';

import { Op } from 'sequelize';

import type { Context } from '../context.js';
import { runWithAdvisoryLock } from '../database/advisory-lock.js';
import { ApiError } from '../http/api-error.js';
import { addMilliseconds, HOUR_MS } from '../time.js';
import type { NormalizePhoto } from './photo-normalizer.js';
import type { Upload } from './upload-model.js';

export const UPLOAD_URL_LIFETIME_MS = HOUR_MS;

export function createUpload(context: Context, deviceHash: string): Promise<Upload> {
    const { sequelize, Upload } = context.database;
    const { MAX_OPEN_UPLOADS } = context.config;
    const now = context.getNow();
    return runWithAdvisoryLock(sequelize, `uploads:${deviceHash}`, async (transaction) => {
        // An upload is open while it has a photo or can still receive one.
        const openUploadCount = await Upload.count({
            where: {
                deviceHash,
                [Op.or]: [
                    { width: { [Op.ne]: null } },
                    { createdAt: { [Op.gt]: addMilliseconds(now, -UPLOAD_URL_LIFETIME_MS) } },
                ],
            },
            transaction,
        });
        if (openUploadCount >= MAX_OPEN_UPLOADS) {
            throw new ApiError(
                'too_many_uploads',
                `The device has reached the limit of ${MAX_OPEN_UPLOADS} uploads without an order`
            );
        }
        return Upload.create({ deviceHash, createdAt: now }, { transaction });
    });
}

export async function receivePhoto(
    { database, photoStorage }: Context,
    uploadKey: string,
    body: AsyncIterable<Buffer>,
    normalizePhoto: NormalizePhoto
): Promise<void> {
    assertAwaitingPhoto(await database.Upload.findByPk(uploadKey));
    await photoStorage.useTemporaryFile(uploadKey, async (filePath) => {
        const size = await photoStorage.useTemporaryFile(uploadKey, async (originalPath) => {
            await writeFile(originalPath, body);
            return normalizePhoto(originalPath, filePath);
        });
        await database.sequelize.transaction(async (transaction) => {
            // Another request may have completed the upload during the transfer.
            const upload = await database.Upload.findByPk(uploadKey, { transaction, lock: true });
            assertAwaitingPhoto(upload);
            await photoStorage.commitPhoto(uploadKey, filePath);
            await upload.update(size, { transaction });
        });
    });
}

function assertAwaitingPhoto(upload: Upload | null): asserts upload is Upload {
    if (!upload) {
        throw new ApiError('upload_not_found', 'The upload was deleted or already has an order');
    }
    if (upload.width !== null) {
        throw new ApiError('upload_already_completed', 'The upload already has a photo');
    }
}
