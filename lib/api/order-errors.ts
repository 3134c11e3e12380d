import { ApiError } from './api-error';
import type { ErrorCode } from './order-types';

export function hasErrorCode(error: unknown, code: ErrorCode): boolean {
    return error instanceof ApiError && error.code === code;
}
