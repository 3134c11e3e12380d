import type { RequestHandler } from 'express';
import { rateLimit } from 'express-rate-limit';

import { ApiError } from './api-error.js';

/** Limits requests per client address, counted separately by each instance. */
export function createRateLimit(limit: number, windowMs: number): RequestHandler {
    const message = `More than ${limit} requests in ${windowMs / 1000} seconds`;
    return rateLimit({
        limit,
        windowMs,
        standardHeaders: true,
        legacyHeaders: false,
        handler: (_request, _response, next) => next(new ApiError('too_many_requests', message)),
    });
}
