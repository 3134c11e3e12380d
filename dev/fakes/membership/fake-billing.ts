import { addMonths } from 'date-fns/addMonths';
import type { FakeDevice } from '@/dev/fakes/fake-device';
import {
    type Billing,
    BillingError,
    type SubscriptionStatus,
} from '@/lib/services/membership-services';

export function createActiveStatus(purchaseTime: Date | number = Date.now()): SubscriptionStatus {
    return {
        active: true,
        productId: 'perennial.plus.monthly',
        expiresAt: addMonths(purchaseTime, 1).getTime(),
    };
}

export function createFakeBilling(device: FakeDevice): Billing {
    function getStoreState() {
        const state = device.getState();
        if (!state.isOnline || !state.isStoreAvailable) throw new BillingError('unavailable');
        return state;
    }

    return {
        getStatus: async () => getStoreState().storeSubscription,
        restore: async () => getStoreState().storeSubscription,
        async getOffer() {
            getStoreState();
            return { priceText: '$2.99', period: 'month' };
        },
        async purchase() {
            const { purchaseOutcome } = getStoreState();
            if (purchaseOutcome !== 'purchased') throw new BillingError(purchaseOutcome);
            device.setState({ storeSubscription: createActiveStatus() });
            return device.getState().storeSubscription;
        },
    };
}
