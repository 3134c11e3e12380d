import { Router } from 'express';

import type { Context } from '../context.js';
import { authenticateDevice } from '../http/authentication.js';
import { createRateLimit } from '../http/rate-limit.js';
import { addMilliseconds, HOUR_MS } from '../time.js';
import { createPhotoNormalizer } from './photo-normalizer.js';
import { readUploadBody } from './upload-body.js';
import {
    type CreateUploadResponse,
    uploadParamsSchema,
    uploadQuerySchema,
} from './upload-schemas.js';
import { createUpload, receivePhoto, UPLOAD_URL_LIFETIME_MS } from './upload-service.js';
import { signUpload, verifyUploadSignature } from './upload-signature.js';

export function createUploadRoutes(context: Context): Router {
    const router = Router();
    const uploadRateLimit = createRateLimit(context.config.MAX_UPLOADS_PER_HOUR, HOUR_MS);
    const normalizePhoto = createPhotoNormalizer(context.config.MAX_CONCURRENT_DECODES);

    router.post('/uploads', uploadRateLimit, async (request, response) => {
        const { key, createdAt } = await createUpload(context, authenticateDevice(request));
        const expiresAt = addMilliseconds(createdAt, UPLOAD_URL_LIFETIME_MS);
        const expires = String(expiresAt.getTime());
        const signature = signUpload(context, key, expires);
        const { apiUrl } = context.getPublicUrls(request);
        response.status(201).json({
            uploadKey: key,
            uploadUrl: `${apiUrl}/uploads/${key}?expires=${expires}&signature=${signature}`,
            expiresAt: expiresAt.toISOString(),
        } satisfies CreateUploadResponse);
    });

    router.put('/uploads/:uploadKey', async (request, response) => {
        const { uploadKey } = uploadParamsSchema.parse(request.params);
        verifyUploadSignature(context, uploadKey, uploadQuerySchema.parse(request.query));
        await receivePhoto(context, uploadKey, readUploadBody(request), normalizePhoto);
        response.status(204).end();
    });

    return router;
}
