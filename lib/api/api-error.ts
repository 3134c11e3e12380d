import * as v from 'valibot';

const errorBodySchema = v.object({ error: v.object({ code: v.string() }) });

/** A response with an error status. `code` is null when a proxy, not the server, produced it. */
export class ApiError extends Error {
    readonly status: number;
    readonly code: string | null;

    constructor(status: number, code: string | null) {
        super(`Request failed with status ${status} and error code ${code}`);
        this.name = 'ApiError';
        this.status = status;
        this.code = code;
    }
}

export function createApiError(status: number, body: unknown): ApiError {
    return new ApiError(status, v.is(errorBodySchema, body) ? body.error.code : null);
}
