import { subDays } from 'date-fns/subDays';
import { createActiveStatus } from '@/dev/fakes/membership/fake-billing';
import { createGarden } from '@/dev/fakes/membership/fake-garden-service';
import { saveCachedGarden } from '@/features/garden/garden-repository';
import { saveSubscription } from '@/features/subscription/subscription-repository';
import { addLocalDays, toLocalDate } from '@/lib/dates/local-date';
import type { Garden } from '@/lib/services/membership-services';
import type { Scenario, SeedContext } from './scenario';

const purchaseTime = subDays(Date.now(), 12);
const subscriberState = { storeSubscription: createActiveStatus(purchaseTime) };

function getPastDates(dayCount: number): string[] {
    const today = toLocalDate(Date.now());
    return Array.from({ length: dayCount }, (_, index) => addLocalDays(today, -1 - index));
}

function seedSubscription({ database }: SeedContext): Promise<void> {
    return saveSubscription(database, {
        ...subscriberState.storeSubscription,
        activationDate: toLocalDate(purchaseTime),
        lastCheckedAt: subDays(Date.now(), 2).getTime(),
    });
}

/** A subscriber with `petalCount` petals on the server. The preview also starts without one. */
function createSubscriberScenario(petalCount: number): Scenario {
    return {
        state: subscriberState,
        async seed(context) {
            await seedSubscription(context);
            await Promise.allSettled(
                getPastDates(petalCount).map(context.services.gardenService.grantPetal)
            );
        },
    };
}

/** An offline subscriber with `garden` in the cache. The server accepts only a year of dates. */
function createCachedGardenScenario(garden: Garden): Scenario {
    return {
        state: { ...subscriberState, isOnline: false },
        async seed(context) {
            await seedSubscription(context);
            const fetchedAt = subDays(Date.now(), 2).getTime();
            await saveCachedGarden(context.database, { ...garden, fetchedAt });
        },
    };
}

const siblingPlants = ['zinnia', 'lotus', 'aster', 'bluebell', 'marigold', 'fern'].map(
    (kind, index) => ({ id: `plant-${index + 1}`, kind, stage: 3 })
);

export const membershipScenarios: Record<string, Scenario> = {
    subscriber: createSubscriberScenario(67),
    'subscriber-new': createSubscriberScenario(0),
    'subscriber-offline': createCachedGardenScenario(createGarden(70)),
    'garden-large': createCachedGardenScenario(createGarden(2000)),
    'garden-shared': createCachedGardenScenario({ petals: 42, plants: siblingPlants }),
    'subscription-expired': {
        state: {
            storeSubscription: { ...createActiveStatus(subDays(Date.now(), 45)), active: false },
        },
    },
    'store-unavailable': { state: { isStoreAvailable: false } },
    'notifications-denied': { state: { notificationPromptResponse: 'deny' } },
};
