import { hash, timingSafeEqual } from 'node:crypto';

import type { Request } from 'express';
import { z } from 'zod';

import { ApiError } from './api-error.js';

const deviceIdSchema = z.guid();

/** Compares in constant time, whatever the lengths. */
export function isSameSecret(actual: string, expected: string): boolean {
    return timingSafeEqual(hash('sha256', actual, 'buffer'), hash('sha256', expected, 'buffer'));
}

/** Returns the hash of the caller's device id. The id is a bearer secret and is never stored. */
export function authenticateDevice(request: Request): string {
    const { data: deviceId } = deviceIdSchema.safeParse(request.get('X-Device-Id'));
    if (!deviceId) {
        throw new ApiError('invalid_device_id', 'The X-Device-Id header must be a UUID');
    }
    return hash('sha256', deviceId.toLowerCase());
}

export function assertApiKey(request: Request, apiKey: string): void {
    const token = /^Bearer +(\S+)$/i.exec(request.get('Authorization') ?? '')?.[1];
    if (!token || !isSameSecret(token, apiKey)) {
        throw new ApiError('invalid_api_key', 'The Authorization header has no valid bearer token');
    }
}
