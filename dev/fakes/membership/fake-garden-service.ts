import { canReachServer, type FakeDevice } from '@/dev/fakes/fake-device';
import { ApiError } from '@/lib/api/api-error';
import type { Garden, GardenService } from '@/lib/services/membership-services';

const HOUR_MS = 60 * 60 * 1000;
const PLANT_KINDS = ['zinnia', 'marigold', 'aster', 'cosmos', 'cornflower'];
/** The stage of a plant with 1 to 7 petals. */
const STAGES = [0, 1, 1, 2, 2, 2, 3];

export function createGarden(petals: number): Garden {
    const plants = Array.from({ length: Math.ceil(petals / STAGES.length) }, (_, index) => ({
        id: `plant-${index + 1}`,
        kind: PLANT_KINDS[index % PLANT_KINDS.length] ?? '',
        stage: STAGES[petals - index * STAGES.length - 1] ?? 3,
    }));
    return { petals, plants };
}

function getUtcDate(offsetHours: number): string {
    return new Date(Date.now() + offsetHours * HOUR_MS).toISOString().slice(0, 10);
}

export function createFakeGardenService(device: FakeDevice): GardenService {
    function getPetalDates() {
        if (!canReachServer(device)) throw new Error('Garden request failed: server unreachable');
        return device.getState().petalDates;
    }

    return {
        async grantPetal(localDate) {
            const petalDates = getPetalDates();
            if (localDate < getUtcDate(-366 * 24) || localDate > getUtcDate(14)) {
                throw new ApiError(422, 'date_out_of_range');
            }
            device.setState({ petalDates: [...new Set([...petalDates, localDate])] });
        },
        getGarden: async () => createGarden(getPetalDates().length),
    };
}
