import { addLocalDays, type LocalDate, parseLocalDate, toLocalDate } from '@/lib/dates/local-date';
import { i18n } from '@/lib/i18n';
import type { Reminder } from '@/lib/services/reminder-services';

/** iOS keeps at most 64 pending notifications. */
const PLANNED_DAY_COUNT = 60;
const COUNTED_DAY_COUNT = 14;

interface TimeOfDay {
    hour: number;
    minute: number;
}

export interface DaySummary {
    count: number;
    years: number[];
}

interface PlanInput {
    now: Date;
    timeOfDay: TimeOfDay;
    isVisitedToday: boolean;
    /** The length of the current streak in days. */
    streakLength: number;
    /** Resolves to null when the library cannot be read. */
    loadSummary(date: LocalDate): Promise<DaySummary | null>;
}

export function getTimeOnDate(date: LocalDate, { hour, minute }: TimeOfDay): Date {
    const time = parseLocalDate(date);
    time.setHours(hour, minute);
    return time;
}

function describeMemories({ count, years }: DaySummary): string {
    return i18n.t(years.length === 1 ? 'reminder.body.oneYear' : 'reminder.body.yearRange', {
        memories: i18n.t('common.memoryCount', { count }),
        firstYear: Math.min(...years),
        lastYear: Math.max(...years),
    });
}

/** Returns null for a day that gets no reminder. */
function getBody(summary: DaySummary | null, streakAtStake: number): string | null {
    if (!summary) return i18n.t('reminder.body.general');
    if (summary.count > 0) return describeMemories(summary);
    return streakAtStake > 0 ? i18n.t('reminder.body.streak', { count: streakAtStake }) : null;
}

/** Plans the next 60 days that can still have a reminder, the first 14 with their memory counts. */
export async function planReminders({
    now,
    timeOfDay,
    isVisitedToday,
    streakLength,
    loadSummary,
}: PlanInput): Promise<Reminder[]> {
    const today = toLocalDate(now);
    const tomorrow = addLocalDays(today, 1);
    const firstDate = isVisitedToday || getTimeOnDate(today, timeOfDay) <= now ? tomorrow : today;
    // Only the first unvisited date can end the streak; a visit on it renews this plan.
    const streakDeadline = isVisitedToday ? tomorrow : today;

    const reminders: Reminder[] = [];
    for (let dayIndex = 0; dayIndex < PLANNED_DAY_COUNT; dayIndex++) {
        const date = addLocalDays(firstDate, dayIndex);
        const summary = dayIndex < COUNTED_DAY_COUNT ? await loadSummary(date) : null;
        const body = getBody(summary, date === streakDeadline ? streakLength : 0);
        if (body === null) continue;
        reminders.push({
            time: getTimeOnDate(date, timeOfDay),
            title: i18n.t('reminder.notificationTitle'),
            body,
        });
    }
    return reminders;
}
