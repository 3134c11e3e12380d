import { setRangeBound } from '../hidden-entry';

const RANGE = { assetId: null, startDate: '2024-03-10', endDate: '2024-03-20' };

test('the first chosen date makes a range of one day', () => {
    expect(setRangeBound(null, 'end', '2024-03-10')).toEqual({ ...RANGE, endDate: '2024-03-10' });
});

test.each([
    ['start', '2024-03-01', '2024-03-01', '2024-03-20'],
    ['start', '2024-03-25', '2024-03-25', '2024-03-25'],
    ['end', '2024-03-25', '2024-03-10', '2024-03-25'],
    ['end', '2024-03-01', '2024-03-01', '2024-03-01'],
])('setting the %s of March 10–20 to %s gives %s to %s', (bound, date, startDate, endDate) => {
    expect(setRangeBound(RANGE, bound, date)).toEqual({ assetId: null, startDate, endDate });
});
