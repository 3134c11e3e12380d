import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { useDatabase } from '@/lib/database/database-context';
import type { LocalDate } from '@/lib/dates/local-date';
import type { LocalMonth } from '@/lib/dates/local-month';
import { useToday } from '@/lib/hooks/use-today';
import { calculateStreak, type Streak } from '../streak-rules';
import { viewLogKeys } from '../view-log-keys';
import {
    type DayStatus,
    getMonthStatuses,
    getViewLog,
    listVisits,
    type ViewLog,
} from '../view-log-repository';

/** Undefined until the first read succeeds. */
export function useStreak(): Streak | undefined {
    const database = useDatabase();
    return useQuery({
        queryKey: viewLogKeys.streak(useToday()),
        queryFn: async () => calculateStreak(await listVisits(database), new Date()),
        placeholderData: keepPreviousData,
    }).data;
}

/** Undefined until the first read of `date` succeeds. */
export function useViewLog(date: LocalDate): ViewLog | undefined {
    const database = useDatabase();
    return useQuery({
        queryKey: viewLogKeys.day(date),
        queryFn: () => getViewLog(database, date),
    }).data;
}

/** Undefined until the first read of `month` succeeds. */
export function useMonthStatuses(month: LocalMonth): Record<LocalDate, DayStatus> | undefined {
    const database = useDatabase();
    return useQuery({
        queryKey: viewLogKeys.month(month),
        queryFn: () => getMonthStatuses(database, month),
    }).data;
}
