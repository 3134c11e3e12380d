import type { Sequelize } from 'sequelize';
import { SequelizeStorage, Umzug } from 'umzug';

import { MIGRATIONS } from '../migrations/index.js';
import { runWithAdvisoryLock } from './advisory-lock.js';

/** Applies the pending migrations and returns their names. Safe to call from several instances. */
export async function migrateDatabase(sequelize: Sequelize): Promise<string[]> {
    const umzug = new Umzug({
        migrations: MIGRATIONS,
        context: sequelize,
        storage: new SequelizeStorage({ sequelize }),
        logger: undefined,
    });
    const migrations = await runWithAdvisoryLock(sequelize, 'migrations', () => umzug.up());
    return migrations.map(({ name }) => name);
}
