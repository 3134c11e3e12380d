import pg from 'pg';

const CONNECTION_TIMEOUT_MS = 5000;

export async function createDatabaseIfMissing(databaseUrl: string): Promise<void> {
    await useMaintenanceClient(databaseUrl, async (client, name) => {
        const { rowCount } = await client.query('SELECT FROM pg_database WHERE datname = $1', [
            name,
        ]);
        if (rowCount === 0) {
            await client.query(`CREATE DATABASE ${pg.escapeIdentifier(name)}`);
        }
    });
}

export async function dropDatabase(databaseUrl: string): Promise<void> {
    await useMaintenanceClient(databaseUrl, async (client, name) => {
        await client.query(`DROP DATABASE ${pg.escapeIdentifier(name)} WITH (FORCE)`);
    });
}

export function replaceDatabaseName(databaseUrl: string, databaseName: string): string {
    const url = new URL(databaseUrl);
    url.pathname = databaseName;
    return url.href;
}

async function useMaintenanceClient(
    databaseUrl: string,
    operation: (client: pg.Client, databaseName: string) => Promise<void>
): Promise<void> {
    const { host, pathname } = new URL(databaseUrl);
    const client = new pg.Client({
        connectionString: replaceDatabaseName(databaseUrl, 'postgres'),
        connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
    });
    await client.connect().catch(({ message, code }: NodeJS.ErrnoException) => {
        throw new Error(
            `Cannot connect to PostgreSQL at ${host} (${message || code}). ` +
                'Start it, or set DATABASE_URL to postgres://user:password@host:port/perennial_dev.'
        );
    });
    await operation(client, decodeURIComponent(pathname.slice(1))).finally(() => client.end());
}
