import { i18n } from '@/lib/i18n';
import { formatEntryDates } from '../format-entry-dates';

test.each([
    ['2024-03-03', '2024-03-03', 'Mar 3, 2024'],
    ['2024-03-03', '2024-04-09', 'Mar 3 – Apr 9, 2024'],
    ['2024-03-03', '2025-04-09', 'Mar 3, 2024 – Apr 9, 2025'],
])('%s to %s reads "%s"', (startDate, endDate, expected) => {
    expect(formatEntryDates(i18n.t, { assetId: null, startDate, endDate })).toBe(expected);
});
