import type { Database } from '@/lib/database/database';
import type { LocalDate } from '@/lib/dates/local-date';
import type { SubscriptionStatus } from '@/lib/services/membership-services';

/** The last status that the store reported. */
export interface Subscription extends SubscriptionStatus {
    /** The date on which this app first saw the current subscription; null while inactive. */
    activationDate: LocalDate | null;
    lastCheckedAt: number;
}

export async function loadSubscription(database: Database): Promise<Subscription | null> {
    const row = await database.getFirstAsync<Omit<Subscription, 'active'> & { active: number }>(
        `SELECT active, product_id AS productId, expires_at AS expiresAt,
                activation_date AS activationDate, last_checked_at AS lastCheckedAt
         FROM subscription`,
        []
    );
    return row && { ...row, active: row.active === 1 };
}

export async function saveSubscription(
    database: Database,
    { active, productId, expiresAt, activationDate, lastCheckedAt }: Subscription
): Promise<void> {
    await database.runAsync(
        `REPLACE INTO subscription (id, active, product_id, expires_at, activation_date, last_checked_at)
         VALUES (1, ?, ?, ?, ?, ?)`,
        [Number(active), productId, expiresAt, activationDate, lastCheckedAt]
    );
}
