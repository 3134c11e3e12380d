import { millisecondsInDay, millisecondsInMinute } from 'date-fns/constants';
import { type LocalDate, toLocalDate } from '@/lib/dates/local-date';

export interface Visit {
    localDate: LocalDate;
    /** Epoch milliseconds. */
    visitedAt: number;
    /** Minutes east of UTC at `visitedAt`. */
    utcOffsetMinutes: number;
}

export interface Streak {
    current: number;
    longest: number;
}

/** Describes a visit at `instant` in the device's time zone. */
export function createVisit(instant: Date): Visit {
    return {
        localDate: toLocalDate(instant),
        visitedAt: instant.getTime(),
        utcOffsetMinutes: -instant.getTimezoneOffset(),
    };
}

/** Counts calendar days since 1970-01-01. A date-only string parses as UTC, which has no DST. */
function getEpochDay(date: LocalDate): number {
    return Date.parse(date) / millisecondsInDay;
}

/** True when `second` is on the day after `first`, by its own date or in the offset of `first`. */
function areConsecutive(first: Visit, second: Visit): boolean {
    const nextDay = getEpochDay(first.localDate) + 1;
    const wallClockInFirstOffset = second.visitedAt + first.utcOffsetMinutes * millisecondsInMinute;
    return (
        getEpochDay(second.localDate) === nextDay ||
        Math.floor(wallClockInFirstOffset / millisecondsInDay) === nextDay
    );
}

function splitIntoRuns(visits: Visit[]): Visit[][] {
    const runs: Visit[][] = [];
    for (const visit of visits) {
        const run = runs.at(-1);
        const previousVisit = run?.at(-1);
        if (run && previousVisit && areConsecutive(previousVisit, visit)) run.push(visit);
        else runs.push([visit]);
    }
    return runs;
}

/**
 * `visits` holds one visit per date, in ascending date order. The current run is the one that
 * contains today or that a visit at `now` would continue.
 */
export function calculateStreak(visits: Visit[], now: Date): Streak {
    const visitNow = createVisit(now);
    const runs = splitIntoRuns(visits);
    const currentRun = runs.findLast((run) =>
        run.some(
            (visit) => visit.localDate === visitNow.localDate || areConsecutive(visit, visitNow)
        )
    );
    return {
        current: currentRun?.length ?? 0,
        longest: runs.reduce((longest, run) => Math.max(longest, run.length), 0),
    };
}
