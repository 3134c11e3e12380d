import { ApiError } from '../http/api-error.js';
import type { OrderStatus } from './order-schemas.js';

// Steps after payment can be skipped, because partners' events arrive in any order.
const NEXT_STATUSES: Record<OrderStatus, OrderStatus[]> = {
    awaiting_payment: ['paid', 'cancelled'],
    paid: ['printing', 'shipped', 'delivered', 'failed'],
    printing: ['shipped', 'delivered', 'failed'],
    shipped: ['delivered'],
    delivered: [],
    cancelled: [],
    failed: [],
};

export const IN_PRODUCTION_STATUSES: OrderStatus[] = ['paid', 'printing'];

/**
 * Returns the order's status after `reported`. A repeated or superseded report keeps `current`.
 * @throws ApiError when `reported` contradicts `current`.
 */
export function resolveStatus(current: OrderStatus, reported: OrderStatus): OrderStatus {
    if (NEXT_STATUSES[current].includes(reported)) {
        return reported;
    }
    if (reported === current || NEXT_STATUSES[reported].includes(current)) {
        return current;
    }
    throw new ApiError('invalid_transition', `Status cannot change from ${current} to ${reported}`);
}
