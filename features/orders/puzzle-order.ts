import type { Pieces, ServerOrderStatus } from '@/lib/api/order-types';
import type { PuzzleDesign } from '@/lib/navigation/puzzle-routes';

/** The app owns `draft` and `uploading`; every other status comes from the server. */
export type OrderStatus = 'draft' | 'uploading' | ServerOrderStatus;

/** Timestamps are ISO 8601. An order restored from the server has no design or thumbnail. */
export interface PuzzleOrder {
    localId: string;
    design: PuzzleDesign | null;
    thumbnail: string | null;
    uploadKey: string | null;
    serverOrderId: string | null;
    status: OrderStatus;
    pieces: Pieces;
    priceCents: number;
    createdAt: string;
    photoDeleteAt: string | null;
    photoDeletedAt: string | null;
    checkoutUrl: string | null;
    trackingUrl: string | null;
}

/** The statuses of a paid order, in sequence. */
export const FULFILMENT_STATUSES: OrderStatus[] = ['paid', 'printing', 'shipped', 'delivered'];

const priceFormat = new Intl.NumberFormat('en-US', { style: 'currency', currency: 'USD' });

export function formatPrice(priceCents: number): string {
    return priceFormat.format(priceCents / 100);
}
