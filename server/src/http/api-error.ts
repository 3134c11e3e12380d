import { z } from 'zod';

export const HTTP_STATUS_BY_ERROR_CODE = {
    invalid_request: 400,
    invalid_device_id: 401,
    invalid_api_key: 401,
    invalid_signature: 401,
    event_not_allowed: 403,
    invalid_upload_url: 403,
    upload_url_expired: 403,
    route_not_found: 404,
    upload_not_found: 404,
    order_not_found: 404,
    photo_not_available: 404,
    upload_already_completed: 409,
    invalid_transition: 409,
    payment_amount_mismatch: 409,
    payment_after_cancellation: 409,
    duplicate_payment: 409,
    request_too_large: 413,
    upload_too_large: 413,
    invalid_image: 422,
    resolution_too_low: 422,
    aspect_ratio_mismatch: 422,
    date_out_of_range: 422,
    too_many_requests: 429,
    too_many_uploads: 429,
    internal_error: 500,
    service_unavailable: 503,
} as const;

export type ErrorCode = keyof typeof HTTP_STATUS_BY_ERROR_CODE;

const errorCodeSchema = z
    .enum(Object.keys(HTTP_STATUS_BY_ERROR_CODE) as ErrorCode[])
    .meta({ id: 'ErrorCode' });

export const errorResponseSchema = z
    .object({ error: z.object({ code: errorCodeSchema, message: z.string() }) })
    .meta({ id: 'ErrorResponse' });

/** An error whose `code` and `message` are sent to the caller. */
export class ApiError extends Error {
    constructor(
        readonly code: ErrorCode,
        message: string
    ) {
        super(message);
    }
}
