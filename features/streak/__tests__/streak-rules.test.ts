import fc from 'fast-check';
import { addLocalDays } from '@/lib/dates/local-date';
import { setTimeZone } from '@/test/time-zone';
import { calculateStreak, createVisit } from '../streak-rules';

const TOKYO = 'Asia/Tokyo';
const HONOLULU = 'Pacific/Honolulu';
const LOS_ANGELES = 'America/Los_Angeles';
const SYDNEY = 'Australia/Sydney';
const NEW_YORK = 'America/New_York';

/** Moves the device to `timeZone` and returns the instant of its local `dateTime`. */
function getInstant(timeZone, dateTime) {
    setTimeZone(timeZone);
    return new Date(dateTime);
}

function createVisits(timeZone, ...dateTimes) {
    return dateTimes.map((dateTime) => createVisit(getInstant(timeZone, dateTime)));
}

function getStreakAfterDates(dates, today) {
    const visits = createVisits(NEW_YORK, ...dates.map((date) => `${date}T09:00`));
    return calculateStreak(visits, getInstant(NEW_YORK, `${today}T10:00`));
}

test.each([
    ['no visit', [], { current: 0, longest: 0 }],
    ['a first visit today', ['2027-01-10'], { current: 1, longest: 1 }],
    ['a run that ends yesterday', ['2027-01-08', '2027-01-09'], { current: 2, longest: 2 }],
    ['a run that ends two days ago', ['2027-01-07', '2027-01-08'], { current: 0, longest: 2 }],
    ['a missed day', ['2027-01-07', '2027-01-08', '2027-01-10'], { current: 1, longest: 2 }],
    [
        'a visit on a future clock',
        ['2027-01-09', '2027-01-10', '2035-05-05'],
        { current: 2, longest: 2 },
    ],
    [
        'a visit on a past clock',
        ['2001-01-01', '2027-01-09', '2027-01-10'],
        { current: 2, longest: 2 },
    ],
])('on January 10, with %s', (_name, dates, expected) => {
    expect(getStreakAfterDates(dates, '2027-01-10')).toEqual(expected);
});

test.each([
    ['a new year', ['2026-12-31', '2027-01-01']],
    ['a leap day', ['2028-02-28', '2028-02-29', '2028-03-01']],
    ['the start of daylight saving time', ['2027-03-13', '2027-03-14', '2027-03-15']],
    ['the end of daylight saving time', ['2027-11-06', '2027-11-07', '2027-11-08']],
])('a run continues over %s', (_name, dates) => {
    expect(getStreakAfterDates(dates, dates.at(-1)).current).toBe(dates.length);
});

test('visits almost 48 hours apart are consecutive when their dates are', () => {
    const visits = createVisits(NEW_YORK, '2027-01-09T00:01', '2027-01-10T23:59');

    expect(calculateStreak(visits, new Date('2027-01-10T23:59')).current).toBe(2);
});

describe('travel', () => {
    const getLosAngelesRun = () =>
        createVisits(LOS_ANGELES, '2027-05-31T21:00', '2027-06-01T21:00');

    test('Tokyo March 10 08:00, then Honolulu March 9 21:00, leaves the streak unchanged', () => {
        const visits = createVisits(
            TOKYO,
            '2027-03-08T08:00',
            '2027-03-09T08:00',
            '2027-03-10T08:00'
        );

        const streak = calculateStreak(visits, getInstant(HONOLULU, '2027-03-09T21:00'));

        expect(streak).toEqual({ current: 3, longest: 3 });
    });

    test('Los Angeles June 1 21:00, then Sydney June 3 08:00, continues the streak', () => {
        const visits = [...getLosAngelesRun(), ...createVisits(SYDNEY, '2027-06-03T08:00')];

        expect(calculateStreak(visits, getInstant(SYDNEY, '2027-06-03T08:00')).current).toBe(3);
    });

    test('the streak is still current on arrival in Sydney, before the visit', () => {
        const visits = getLosAngelesRun();

        expect(calculateStreak(visits, getInstant(SYDNEY, '2027-06-03T08:00')).current).toBe(2);
    });

    test('a day that was missed in both time zones resets the streak', () => {
        const visits = [...getLosAngelesRun(), ...createVisits(SYDNEY, '2027-06-03T18:00')];

        const streak = calculateStreak(visits, getInstant(SYDNEY, '2027-06-03T18:00'));

        expect(streak).toEqual({ current: 1, longest: 2 });
    });
});

describe('properties', () => {
    const FIRST_DATE = '2027-02-20';
    const timeZones = fc.constantFrom(
        TOKYO,
        HONOLULU,
        LOS_ANGELES,
        SYDNEY,
        'Asia/Kathmandu',
        'Pacific/Kiritimati'
    );
    const hours = fc.integer({ min: 0, max: 23 });

    test('in one offset, the streak equals a counter that is updated on each visit', () => {
        const steps = fc.array(
            fc.record({ gap: fc.constantFrom(1, 1, 1, 2, 3, 40), hour: hours }),
            {
                maxLength: 60,
                size: 'max',
            }
        );
        const fixedOffsetZones = fc.constantFrom(TOKYO, HONOLULU, 'Asia/Kathmandu');
        fc.assert(
            fc.property(fixedOffsetZones, steps, (timeZone, visitSteps) => {
                const visits = [];
                const expected = { current: 0, longest: 0 };
                let date = FIRST_DATE;
                for (const { gap, hour } of visitSteps) {
                    date = addLocalDays(date, gap);
                    const now = getInstant(timeZone, `${date}T${String(hour).padStart(2, '0')}:30`);
                    visits.push(createVisit(now));
                    expected.current = gap === 1 ? expected.current + 1 : 1;
                    expected.longest = Math.max(expected.longest, expected.current);

                    expect(calculateStreak(visits, now)).toEqual(expected);
                }
            })
        );
    });

    test('a visit on every local date keeps the streak in any sequence of time zones', () => {
        const days = fc.array(fc.record({ timeZone: timeZones, hour: hours }), { minLength: 1 });
        fc.assert(
            fc.property(days, (travelDays) => {
                const visits = travelDays.flatMap(({ timeZone, hour }, index) => {
                    const date = addLocalDays(FIRST_DATE, index);
                    return createVisits(timeZone, `${date}T${String(hour).padStart(2, '0')}:30`);
                });

                const { current } = calculateStreak(visits, new Date(visits.at(-1).visitedAt));

                expect(current).toBe(travelDays.length);
            })
        );
    });

    test('a visit 24 hours after the last keeps the streak, wherever the flight lands', () => {
        fc.assert(
            fc.property(timeZones, timeZones, hours, (origin, destination, hour) => {
                const dateTime = `2027-06-01T${String(hour).padStart(2, '0')}:30`;
                const visits = createVisits(origin, '2027-05-31T12:00', dateTime);
                setTimeZone(destination);

                const { current } = calculateStreak(
                    visits,
                    new Date(visits[1].visitedAt + 86_400_000)
                );

                expect(current).toBe(2);
            })
        );
    });
});
