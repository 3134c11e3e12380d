import type { LocalDate } from '@/lib/dates/local-date';
import type { BillingErrorCode, SubscriptionStatus } from '@/lib/services/membership-services';

export interface FakeMembershipState {
    /** What the store has on record for this user. */
    storeSubscription: SubscriptionStatus;
    isStoreAvailable: boolean;
    /** How the store's purchase sheet ends. */
    purchaseOutcome: 'purchased' | BillingErrorCode;
    storeSubscriptionsOpenCount: number;
    /** The dates that the in-memory garden service has stored. */
    petalDates: LocalDate[];
    imageCacheClearCount: number;
}

export const initialMembershipState: FakeMembershipState = {
    storeSubscription: { active: false, productId: null, expiresAt: null },
    isStoreAvailable: true,
    purchaseOutcome: 'purchased',
    storeSubscriptionsOpenCount: 0,
    petalDates: [],
    imageCacheClearCount: 0,
};

/** The fields that survive a reload of the preview. */
export const persistedMembershipKeys: (keyof FakeMembershipState)[] = ['storeSubscription'];
