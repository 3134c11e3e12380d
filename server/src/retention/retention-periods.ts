import { addMilliseconds, DAY_MS } from '../time.js';

const UNUSED_UPLOAD_RETENTION_MS = DAY_MS;
export const SHIPPED_PHOTO_RETENTION_MS = 30 * DAY_MS;
export const PAYMENT_TIMEOUT_MS = DAY_MS;
export const SHIPPING_TIMEOUT_MS = 30 * DAY_MS;

/** An upload created at or before the returned time has expired. */
export function getUnusedUploadCutoff(now: Date): Date {
    return addMilliseconds(now, -UNUSED_UPLOAD_RETENTION_MS);
}
