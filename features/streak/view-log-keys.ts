import type { LocalDate } from '@/lib/dates/local-date';
import type { LocalMonth } from '@/lib/dates/local-month';

export const viewLogKeys = {
    all: ['view-log'],
    streak: (today: LocalDate) => ['view-log', 'streak', today],
    entries: ['view-log', 'entries'],
    day: (date: LocalDate) => ['view-log', 'entries', 'day', date],
    month: (month: LocalMonth) => ['view-log', 'entries', 'month', month],
} as const;
