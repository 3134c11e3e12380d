import type { LocalDate } from '@/lib/dates/local-date';

export const viewLogKeys = {
    all: ['view-log'],
    streak: (today: LocalDate) => ['view-log', 'streak', today],
    entries: ['view-log', 'entries'],
    day: (date: LocalDate) => ['view-log', 'entries', 'day', date],
} as const;
