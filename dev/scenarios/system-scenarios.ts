import { subDays } from 'date-fns/subDays';
import { createVisit } from '@/features/streak/streak-rules';
import { saveCompletion, saveVisit } from '@/features/streak/view-log-repository';
import type { Scenario, SeedContext } from './scenario';

const HISTORY_DAY_COUNT = 70;
/** Gives a run of 12 days that ends yesterday, and a longest run of 31 days. */
const MISSED_DAYS_AGO = [13, 19, 20, 52, 53, 61];

async function seedStreakHistory({ database }: SeedContext): Promise<void> {
    await database.withTransactionAsync(async () => {
        for (let daysAgo = 1; daysAgo <= HISTORY_DAY_COUNT; daysAgo++) {
            if (MISSED_DAYS_AGO.includes(daysAgo)) continue;
            const visit = createVisit(subDays(Date.now(), daysAgo));
            await saveVisit(database, visit, `viewed-${daysAgo}`);
            if (daysAgo % 6 !== 4) await saveCompletion(database, visit.localDate, visit.visitedAt);
        }
    });
}

export const systemScenarios: Record<string, Scenario> = {
    default: {},
    'first-launch': { state: { photoAccess: 'undetermined' } },
    'permission-denied': { state: { photoAccess: 'denied' } },
    'permission-limited': { state: { photoAccess: 'limited' } },
    'streak-history': { seed: seedStreakHistory },
    'view-log-error': { seed: ({ database }) => database.execAsync('DROP TABLE view_log') },
    offline: { state: { isOnline: false } },
    'non-us-region': { state: { regionCode: 'DE' } },
    'server-unreachable': { state: { isServerReachable: false } },
};
