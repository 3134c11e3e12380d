import { hasErrorCode } from '@/lib/api/order-errors';

export type FailureReason =
    | 'photoMissing'
    | 'photoChanged'
    | 'originalUnavailable'
    | 'fileTooLarge'
    | 'resolutionTooLow'
    | 'uploadFailed'
    | 'serviceUnavailable'
    | 'saveFailed';

export class OrderError extends Error {
    readonly reason: FailureReason;

    constructor(reason: FailureReason, cause?: unknown) {
        super(`Placing the order failed with reason ${reason}`, { cause });
        this.name = 'OrderError';
        this.reason = reason;
    }
}

/** A `catch` handler that throws `OrderError` with `reason`, unless the cause is more specific. */
export function rethrowAs(reason: FailureReason) {
    return (cause: unknown): never => {
        if (cause instanceof OrderError) throw cause;
        if (hasErrorCode(cause, 'resolution_too_low')) {
            throw new OrderError('resolutionTooLow', cause);
        }
        if (hasErrorCode(cause, 'upload_too_large')) throw new OrderError('fileTooLarge', cause);
        throw new OrderError(reason, cause);
    };
}

/** Every step except the local writes throws `OrderError`. */
export function getFailureReason(error: unknown): FailureReason {
    return error instanceof OrderError ? error.reason : 'saveFailed';
}

/** True when a retry cannot succeed until the user chooses another size or framing. */
export function requiresNewDesign(reason: FailureReason): boolean {
    return reason === 'photoChanged' || reason === 'fileTooLarge' || reason === 'resolutionTooLow';
}
