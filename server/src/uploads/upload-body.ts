import type { IncomingMessage } from 'node:http';

import { ApiError } from '../http/api-error.js';

const MAX_UPLOAD_BYTES = 50 * 1024 * 1024;

/** Streams the body, and fails as soon as its declared or actual size exceeds the limit. */
export async function* readUploadBody(request: IncomingMessage): AsyncGenerator<Buffer> {
    assertUploadSize(Number(request.headers['content-length'] ?? 0));
    // Destroying the request would close the socket before the error response is sent.
    const chunks: AsyncIterable<Buffer> = request.iterator({ destroyOnReturn: false });
    let byteCount = 0;
    for await (const chunk of chunks) {
        byteCount += chunk.length;
        assertUploadSize(byteCount);
        yield chunk;
    }
}

function assertUploadSize(byteCount: number): void {
    if (byteCount > MAX_UPLOAD_BYTES) {
        throw new ApiError('upload_too_large', `The body exceeds ${MAX_UPLOAD_BYTES} bytes`);
    }
}
