import { QueryTypes, type Sequelize } from 'sequelize';
import { expect } from 'vitest';

/** Suspends writes to the orders table, which holds a transaction at a known point. */
export async function blockOrderWrites(sequelize: Sequelize) {
    const transaction = await sequelize.transaction();
    await sequelize.query('LOCK TABLE orders IN SHARE MODE', { transaction });
    const listBlockedQueries = () =>
        sequelize.query(
            `SELECT pid FROM pg_stat_activity
             WHERE datname = current_database() AND wait_event_type = 'Lock'`,
            { type: QueryTypes.SELECT }
        );

    return {
        waitForBlockedQueries: (count: number) =>
            expect.poll(listBlockedQueries).toHaveLength(count),
        release: () => transaction.rollback(),
    };
}
