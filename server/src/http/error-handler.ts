import type { ErrorRequestHandler } from 'express';
import type { Logger } from 'pino';
import { ConnectionError } from 'sequelize';
import { ZodError } from 'zod';

import { ApiError, HTTP_STATUS_BY_ERROR_CODE } from './api-error.js';

export function createErrorHandler(logger: Logger): ErrorRequestHandler {
    return (error: unknown, request, response, _next) => {
        const { code, message } = convertToApiError(error);
        const status = HTTP_STATUS_BY_ERROR_CODE[code];
        // A client that disconnects during a transfer is not a server fault.
        if (status >= 500 && !request.socket.destroyed) {
            logger.error({ err: error }, 'Request failed');
        }
        if (response.headersSent) {
            response.destroy();
            return;
        }
        // Discards any unread body, so that a client that is still sending gets the response.
        request.resume();
        response.locals.errorCode = code;
        response.status(status).json({ error: { code, message } });
    };
}

function convertToApiError(error: unknown): ApiError {
    if (error instanceof ApiError) {
        return error;
    }
    if (error instanceof ZodError) {
        const problems = error.issues.map(({ path, message }) => {
            return `${path.join('.') || 'body'}: ${message}`;
        });
        return new ApiError('invalid_request', problems.join('; '));
    }
    if (isExpressClientError(error)) {
        const code = error.status === 413 ? 'request_too_large' : 'invalid_request';
        return new ApiError(code, error.message);
    }
    if (error instanceof ConnectionError) {
        return new ApiError('service_unavailable', 'The database is unavailable');
    }
    return new ApiError('internal_error', 'The request failed on the server');
}

/** Express's router and body parsers mark malformed input with a 4xx `status`. */
function isExpressClientError(error: unknown): error is Error & { status: number } {
    return error instanceof Error && 'status' in error && Number(error.status) < 500;
}
