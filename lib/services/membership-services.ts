import type { ComponentType, ReactNode } from 'react';
import type { components } from '@/lib/api/schema.generated';
import type { LocalDate } from '@/lib/dates/local-date';

/** The entitlement of the whole family of apps, whichever app sold it. */
export interface SubscriptionStatus {
    active: boolean;
    /** Null when the user never subscribed. */
    productId: string | null;
    /** The end of the last paid period in epoch milliseconds, or null when there is none. */
    expiresAt: number | null;
}

export interface SubscriptionOffer {
    /** Localized by the store, such as "$2.99". */
    priceText: string;
    period: 'month' | 'year';
}

/** `pending` means that the purchase awaits approval; `getStatus` reports it once approved. */
export type BillingErrorCode = 'unavailable' | 'cancelled' | 'pending' | 'failed';

export class BillingError extends Error {
    readonly code: BillingErrorCode;

    constructor(code: BillingErrorCode) {
        super(`Billing request ended with code ${code}`);
        this.name = 'BillingError';
        this.code = code;
    }
}

/** Every call rejects with `BillingError`. */
export interface Billing {
    getStatus(): Promise<SubscriptionStatus>;
    getOffer(): Promise<SubscriptionOffer>;
    purchase(): Promise<SubscriptionStatus>;
    restore(): Promise<SubscriptionStatus>;
}

export interface AdSlotProps {
    /** Wraps the ad. A slot without an ad renders nothing, not even the frame. */
    Frame: ComponentType<{ children: ReactNode }>;
}

export type Garden = components['schemas']['Garden'];
export type Plant = components['schemas']['Plant'];

export interface GardenService {
    /** Idempotent per date. Rejects with the `ApiError` code `date_out_of_range` for a bad date. */
    grantPetal(localDate: LocalDate): Promise<void>;
    getGarden(): Promise<Garden>;
}

export interface MembershipServices {
    billing: Billing;
    AdSlot: ComponentType<AdSlotProps>;
    gardenService: GardenService;
    /** Opens the store's page for changing or cancelling a subscription. */
    openStoreSubscriptions(): Promise<void>;
    clearImageCaches(): Promise<void>;
}
