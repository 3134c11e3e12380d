import { createHmac } from 'node:crypto';

import type { Context } from '../context.js';
import { ApiError } from '../http/api-error.js';
import { isSameSecret } from '../http/authentication.js';
import type { UploadQuery } from './upload-schemas.js';

export function signUpload({ config }: Context, uploadKey: string, expires: string): string {
    return createHmac('sha256', config.UPLOAD_SIGNING_SECRET)
        .update(`${uploadKey}.${expires}`)
        .digest('base64url');
}

export function verifyUploadSignature(
    context: Context,
    uploadKey: string,
    { expires, signature }: UploadQuery
): void {
    if (!isSameSecret(signature, signUpload(context, uploadKey, expires))) {
        throw new ApiError('invalid_upload_url', 'signature does not match uploadKey and expires');
    }
    const expiresAt = new Date(Number(expires));
    if (expiresAt <= context.getNow()) {
        throw new ApiError('upload_url_expired', `The URL expired at ${expiresAt.toISOString()}`);
    }
}
