import type { ResponseConfig, ZodRequestBody } from '@asteasolutions/zod-to-openapi';
import type { z } from 'zod';

import {
    type ErrorCode,
    errorResponseSchema,
    HTTP_STATUS_BY_ERROR_CODE,
} from '../src/http/api-error.js';

export const JPEG_CONTENT = {
    'image/jpeg': { schema: { type: 'string', format: 'binary' } },
} as const;

export function describeJsonBody(schema: z.ZodType): ZodRequestBody {
    return { required: true, content: { 'application/json': { schema } } };
}

export function describeJson(description: string, schema: z.ZodType): ResponseConfig {
    return { description, content: { 'application/json': { schema } } };
}

/** Returns one response per HTTP status, described by the error codes that use the status. */
export function describeErrors(...routeCodes: ErrorCode[]): Record<number, ResponseConfig> {
    const codes: ErrorCode[] = [...routeCodes, 'internal_error', 'service_unavailable'];
    const responses: Record<number, ResponseConfig> = {};
    for (const status of new Set(codes.map((code) => HTTP_STATUS_BY_ERROR_CODE[code]))) {
        const statusCodes = codes.filter((code) => HTTP_STATUS_BY_ERROR_CODE[code] === status);
        responses[status] = describeJson(statusCodes.join(', '), errorResponseSchema);
    }
    return responses;
}
