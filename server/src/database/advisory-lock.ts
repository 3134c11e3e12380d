import type { Sequelize, Transaction } from 'sequelize';

/** Runs `operation` in a transaction, serialized by `lockName` across all instances. */
export function runWithAdvisoryLock<Result>(
    sequelize: Sequelize,
    lockName: string,
    operation: (transaction: Transaction) => Promise<Result>
): Promise<Result> {
    return sequelize.transaction(async (transaction) => {
        await sequelize.query('SELECT pg_advisory_xact_lock(hashtextextended($1, 0))', {
            bind: [lockName],
            transaction,
        });
        return operation(transaction);
    });
}
