import fc from 'fast-check';
import { toLocalDate } from '@/lib/dates/local-date';
import { setTimeZone } from '@/test/time-zone';
import { planReminders } from '../reminder-plan';

const GENERAL_BODY = 'See what you were doing on this date in past years.';

async function createPlan(input = {}) {
    const reminders = await planReminders({
        now: new Date('2027-01-10T07:00'),
        timeOfDay: { hour: 8, minute: 30 },
        isVisitedToday: false,
        streakLength: 0,
        loadSummary: async () => ({ count: 1, years: [2020] }),
        ...input,
    });
    return reminders.map((reminder) => ({ ...reminder, date: toLocalDate(reminder.time) }));
}

test.each([
    [{ count: 7, years: [2024, 2019, 2016] }, '7 memories from 2016 to 2024'],
    [{ count: 3, years: [2021] }, '3 memories from 2021'],
    [{ count: 1, years: [2021] }, '1 memory from 2021'],
])('the summary %j reads "%s"', async (summary, expectedBody) => {
    const [reminder] = await createPlan({ loadSummary: async () => summary });

    expect(reminder.body).toBe(expectedBody);
});

test('14 reminders have counts and 46 have the general text', async () => {
    const plan = await createPlan();

    expect(plan.map(({ body }) => body)).toEqual([
        ...Array(14).fill('1 memory from 2020'),
        ...Array(46).fill(GENERAL_BODY),
    ]);
});

test.each([
    ['today before the time', {}, '2027-01-10'],
    ['tomorrow once the time has passed', { now: new Date('2027-01-10T08:30') }, '2027-01-11'],
    ['tomorrow after a visit', { isVisitedToday: true }, '2027-01-11'],
])('the first reminder is %s', async (_name, input, expectedDate) => {
    expect((await createPlan(input))[0].date).toBe(expectedDate);
});

test.each([
    ['none without a streak', {}, []],
    ['today while it is unvisited', { streakLength: 4 }, ['2027-01-10']],
    ['tomorrow after a visit', { streakLength: 4, isVisitedToday: true }, ['2027-01-11']],
    [
        'none once the time has passed unvisited',
        { streakLength: 4, now: new Date('2027-01-10T20:00') },
        [],
    ],
])('the empty days with a reminder are %s', async (_name, input, expectedDates) => {
    const plan = await createPlan({ ...input, loadSummary: async () => ({ count: 0, years: [] }) });

    const specificReminders = plan.filter(({ body }) => body !== GENERAL_BODY);
    expect(specificReminders.map(({ date }) => date)).toEqual(expectedDates);
});

test('a day that cannot be read gets the general text', async () => {
    const [reminder] = await createPlan({ loadSummary: async () => null });

    expect(reminder).toMatchObject({ date: '2027-01-10', body: GENERAL_BODY });
});

test('the wall-clock time holds across a daylight saving change', async () => {
    const plan = await createPlan({ now: new Date('2027-03-13T07:00') });

    expect(plan.slice(0, 2).map(({ time }) => time.toISOString())).toEqual([
        '2027-03-13T13:30:00.000Z',
        '2027-03-14T12:30:00.000Z',
    ]);
});

test('every plan has one future reminder on each of 60 dates', async () => {
    await fc.assert(
        fc.asyncProperty(
            fc.constantFrom(
                'America/New_York',
                'America/Santiago',
                'Australia/Lord_Howe',
                'Asia/Tokyo'
            ),
            fc.date({
                min: new Date('2027-01-01'),
                max: new Date('2029-01-01'),
                noInvalidDate: true,
            }),
            fc.record({ hour: fc.nat(23), minute: fc.nat(59) }),
            async (timeZone, now, timeOfDay) => {
                setTimeZone(timeZone);

                const plan = await createPlan({ now, timeOfDay });

                expect(new Set(plan.map(({ date }) => date)).size).toBe(60);
                expect(plan.filter(({ time }) => time <= now)).toEqual([]);
            }
        )
    );
});

test('a time after a skipped midnight is exact', async () => {
    setTimeZone('America/Santiago');

    const [, reminder] = await createPlan({ now: new Date('2027-09-04T07:00') });

    expect(reminder.time).toEqual(new Date('2027-09-05T08:30'));
});
