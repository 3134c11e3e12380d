import { createVisit } from '@/features/streak/streak-rules';
import { saveVisit } from '@/features/streak/view-log-repository';

/** Records a visit without a viewed item at 09:00 local time on each of `localDates`. */
export async function insertVisits(database, localDates) {
    for (const localDate of localDates) {
        await saveVisit(database, createVisit(new Date(`${localDate}T09:00`)));
    }
}
