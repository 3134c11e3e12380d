import fc from 'fast-check';
import { ApiError } from '@/lib/api/api-error';
import { addLocalDays } from '@/lib/dates/local-date';
import { openTestDatabase } from '@/test/test-database';
import { sendQueuedPetals } from '../petal-queue';
import { getPetalStatus, listQueuedDates, queuePetal } from '../petal-repository';

async function createQueue(dates) {
    const database = await openTestDatabase();
    for (const date of dates) await queuePetal(database, date);
    return database;
}

/** `getError` returns the error for a request that fails. */
function createService(getError = (_date) => null) {
    const storedDates = [];
    async function grantPetal(date) {
        const error = getError(date);
        if (error) throw error;
        storedDates.push(date);
    }
    return { storedDates, grantPetal };
}

const refuseDate = (refusedDate) => (date) =>
    date === refusedDate && new ApiError(422, 'date_out_of_range');

test('a date that the server refuses for good does not block later dates', async () => {
    const database = await createQueue(['2020-01-01', '2027-01-10']);
    const service = createService(refuseDate('2020-01-01'));

    await sendQueuedPetals(database, service);

    expect(service.storedDates).toEqual(['2027-01-10']);
    expect(await getPetalStatus(database, '2020-01-01')).toBe('failed');
});

test('a date that was refused under a wrong clock is sent when it is earned again', async () => {
    const database = await createQueue(['2027-03-01']);
    await sendQueuedPetals(database, createService(refuseDate('2027-03-01')));
    const service = createService();

    await queuePetal(database, '2027-03-01');
    await sendQueuedPetals(database, service);

    expect(service.storedDates).toEqual(['2027-03-01']);
});

test.each([
    new ApiError(429, 'too_many_requests'),
    new ApiError(503, 'service_unavailable'),
    new ApiError(403, null),
    new Error('Network Error'),
])('a date stays queued after: %s', async (error) => {
    const database = await createQueue(['2027-01-10']);

    await expect(
        sendQueuedPetals(
            database,
            createService(() => error)
        )
    ).rejects.toBe(error);

    expect(await listQueuedDates(database)).toEqual(['2027-01-10']);
});

test('a date that always fails lets the others pass on the next run', async () => {
    const database = await createQueue(['2027-01-09', '2027-01-10']);
    const service = createService(
        (date) => date === '2027-01-09' && new ApiError(500, 'internal_error')
    );

    await expect(sendQueuedPetals(database, service)).rejects.toThrow();
    await expect(sendQueuedPetals(database, service)).rejects.toThrow();

    expect(service.storedDates).toEqual(['2027-01-10']);
});

test('a date stays queued when its success cannot be recorded', async () => {
    const database = await createQueue(['2027-01-10']);
    database.failurePattern = /UPDATE petal_grants/;

    await expect(sendQueuedPetals(database, createService())).rejects.toThrow('Injected failure');

    expect(await listQueuedDates(database)).toEqual(['2027-01-10']);
});

test('any sequence of visits and outages delivers each date exactly once', async () => {
    const stepArbitrary = fc.record({ dayOffset: fc.nat(9), isReachable: fc.boolean() });
    await fc.assert(
        fc.asyncProperty(fc.array(stepArbitrary), async (steps) => {
            const database = await createQueue([]);
            let isReachable = true;
            const service = createService(() => !isReachable && new Error('Network Error'));
            const earnedDates = new Set();
            for (const step of steps) {
                const date = addLocalDays('2027-01-01', step.dayOffset);
                earnedDates.add(date);
                isReachable = step.isReachable;
                await queuePetal(database, date);
                await sendQueuedPetals(database, service).catch(() => {});
            }

            isReachable = true;
            await sendQueuedPetals(database, service);

            expect(service.storedDates.sort()).toEqual([...earnedDates].sort());
        })
    );
});
