import type { AxiosInstance } from 'axios';
import * as v from 'valibot';
import type { GardenService } from '@/lib/services/membership-services';
import type { components } from './schema.generated';

const countSchema = v.pipe(v.number(), v.safeInteger(), v.minValue(0));

const gardenSchema = v.object({
    petals: countSchema,
    plants: v.array(v.object({ id: v.string(), kind: v.string(), stage: countSchema })),
});

export function createGardenService(httpClient: AxiosInstance): GardenService {
    return {
        async grantPetal(localDate) {
            const body: components['schemas']['GrantPetalRequest'] = { localDate };
            const { status } = await httpClient.post('/petals', body);
            // A captive portal can answer 200, which must not count as a stored petal.
            if (status !== 204) {
                throw new Error(`POST /petals returned status ${status}, expected 204`);
            }
        },
        getGarden: async () => v.parse(gardenSchema, (await httpClient.get('/garden')).data),
    };
}
