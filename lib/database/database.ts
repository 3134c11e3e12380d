export type SqlValue = string | number | null;

/**
 * The subset of expo-sqlite's database that the app uses. A transaction also captures statements
 * that other callers run while it is open, so ordinary writes are single statements.
 */
export interface Database {
    execAsync(source: string): Promise<void>;
    runAsync(source: string, params: SqlValue[]): Promise<{ changes: number }>;
    getAllAsync<Row>(source: string, params: SqlValue[]): Promise<Row[]>;
    getFirstAsync<Row>(source: string, params: SqlValue[]): Promise<Row | null>;
    withTransactionAsync(task: () => Promise<void>): Promise<void>;
}
