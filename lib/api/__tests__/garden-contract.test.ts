import { randomUUID } from 'node:crypto';
import { createFakeDevice } from '@/dev/fakes/fake-device';
import { createFakeGardenService } from '@/dev/fakes/membership/fake-garden-service';
import { addLocalDays, toLocalDate } from '@/lib/dates/local-date';
import { startRealServer } from '@/test/real-server';
import { createGardenService } from '../garden-service';
import { createHttpClient } from '../http-client';

let server = null;
beforeAll(async () => {
    server = await startRealServer();
}, 60_000);
afterAll(() => server.stop());

function createRealService() {
    const deviceId = randomUUID();
    const { serverUrl } = server;
    return createGardenService(createHttpClient({ serverUrl, getDeviceId: async () => deviceId }));
}

const getDate = (dayOffset) => addLocalDays(toLocalDate(Date.now()), dayOffset);

describe.each([
    ['the real server', createRealService],
    ['the in-memory fake', () => createFakeGardenService(createFakeDevice())],
])('%s', (_name, createService) => {
    test('a new device has an empty garden', async () => {
        expect(await createService().getGarden()).toEqual({ petals: 0, plants: [] });
    });

    test('a repeated date adds one petal', async () => {
        const service = createService();

        await service.grantPetal(getDate(0));
        await service.grantPetal(getDate(0));

        expect((await service.getGarden()).petals).toBe(1);
    });

    test('seven petals take a plant through its four stages', async () => {
        const service = createService();
        const stages = [];

        for (let dayIndex = 0; dayIndex < 7; dayIndex++) {
            await service.grantPetal(getDate(-dayIndex));
            stages.push((await service.getGarden()).plants[0].stage);
        }

        expect(stages).toEqual([0, 1, 1, 2, 2, 2, 3]);
    });

    test('plants cycle through five kinds, oldest first', async () => {
        const service = createService();

        for (let dayIndex = 0; dayIndex < 36; dayIndex++)
            await service.grantPetal(getDate(-dayIndex));

        const { plants } = await service.getGarden();
        expect(plants.map(({ kind }) => kind)).toEqual([
            'zinnia',
            'marigold',
            'aster',
            'cosmos',
            'cornflower',
            'zinnia',
        ]);
    });

    test.each([3, -370])('a date %i days from today is refused', async (dayOffset) => {
        await expect(createService().grantPetal(getDate(dayOffset))).rejects.toMatchObject({
            status: 422,
            code: 'date_out_of_range',
        });
    });
});
