import { addLocalMonths, getMonthWeeks } from '../local-month';

test('a month that starts on Friday is padded up to Friday', () => {
    const [firstWeek] = getMonthWeeks('2027-01');

    expect(firstWeek).toEqual([null, null, null, null, null, '2027-01-01', '2027-01-02']);
});

test.each([
    ['2026-02', 4, '2026-02-28'],
    ['2028-02', 5, '2028-02-29'],
    ['2027-01', 6, '2027-01-31'],
])('%s has %i weeks and ends on %s', (month, weekCount, lastDate) => {
    const weeks = getMonthWeeks(month);

    expect(weeks).toHaveLength(weekCount);
    expect(weeks.flat().findLast(Boolean)).toBe(lastDate);
});

test('subtracting a month from January gives December of the year before', () => {
    expect(addLocalMonths('2027-01', -1)).toBe('2026-12');
});
