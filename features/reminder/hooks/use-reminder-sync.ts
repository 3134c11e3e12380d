import { useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';
import {
    countItems,
    useDayMemories,
    useLibraryRevision,
    useLoadDayMemories,
    type YearSection,
} from '@/features/memories';
import { useStreak, useViewLog } from '@/features/streak';
import type { LocalDate } from '@/lib/dates/local-date';
import { useToday } from '@/lib/hooks/use-today';
import { useServices } from '@/lib/services/services-context';
import { type DaySummary, planReminders } from '../reminder-plan';
import { useIsPermitted, useReminderSettings } from './use-reminder-settings';

function summarizeDay(sections: YearSection[]): DaySummary {
    return { count: countItems(sections), years: sections.map(({ year }) => year) };
}

/**
 * Replaces the scheduled reminders whenever an input of the plan changes. The library revision
 * also changes on each return to the foreground, which covers clock and time zone changes.
 */
export function useReminderSchedule() {
    const { reminderScheduler } = useServices();
    const today = useToday();
    const settings = useReminderSettings().data;
    const isPermitted = useIsPermitted();
    const isVisitedToday = useViewLog(today)?.isVisited ?? false;
    const streakLength = useStreak()?.current ?? 0;
    const libraryRevision = useLibraryRevision();
    const isTodayLoaded = !useDayMemories(today).isPending;
    const loadDayMemories = useLoadDayMemories();
    const timeOfDay = settings?.isEnabled && isPermitted ? settings : null;

    return useQuery({
        queryKey: [
            'reminder',
            'schedule',
            { timeOfDay, today, isVisitedToday, streakLength, libraryRevision },
        ],
        async queryFn({ signal }) {
            // A newer plan aborts this one, which then reads and schedules nothing more.
            const loadSummary = async (date: LocalDate) =>
                signal.aborted ? null : loadDayMemories(date).then(summarizeDay, () => null);
            const reminders = timeOfDay
                ? await planReminders({
                      now: new Date(),
                      timeOfDay,
                      isVisitedToday,
                      streakLength,
                      loadSummary,
                  })
                : [];
            if (!signal.aborted) await reminderScheduler.replaceReminders(reminders);
            return reminders.length;
        },
        enabled: settings !== undefined && isPermitted !== undefined && isTodayLoaded,
        gcTime: 0,
        refetchOnMount: false,
        refetchOnWindowFocus: false,
    });
}

/** Keeps the reminders scheduled, and opens Today on a tap. Mounted once, by the app. */
export function useReminderSync(): void {
    const { reminderScheduler } = useServices();
    useReminderSchedule();
    useEffect(() => reminderScheduler.openUrlOnTap('perennial://today'), [reminderScheduler]);
}
