import { expect, onTestFinished, test } from 'vitest';

import { createSandbox } from '../../../testing/sandbox.js';
import { MIGRATIONS } from '../../migrations/index.js';
import { createDatabase } from '../database.js';
import { migrateDatabase } from '../migrator.js';

async function connectToEmptyDatabase(connectionCount) {
    const sandbox = await createSandbox();
    const databases = Array.from({ length: connectionCount }, () =>
        createDatabase(sandbox.config.DATABASE_URL)
    );
    onTestFinished(async () => {
        await Promise.all(databases.map(({ sequelize }) => sequelize.close()));
        await sandbox.remove();
    });
    return databases;
}

test('concurrent instances apply each migration once', async () => {
    const databases = await connectToEmptyDatabase(4);

    const results = await Promise.all(databases.map(({ sequelize }) => migrateDatabase(sequelize)));

    expect(results.flat()).toEqual(MIGRATIONS.map(({ name }) => name));
});

test('the migrated columns are those of the models', async () => {
    const [{ sequelize }] = await connectToEmptyDatabase(1);
    const models = Object.values(sequelize.models);

    await migrateDatabase(sequelize);

    for (const model of models) {
        const columns = await sequelize.getQueryInterface().describeTable(model.tableName);
        const fields = Object.values(model.getAttributes()).map(({ field }) => field);
        expect(Object.keys(columns).sort()).toEqual(fields.sort());
    }
});
