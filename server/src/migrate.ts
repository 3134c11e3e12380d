import { runCommand } from './command.js';
import { databaseConfigSchema, parseEnvironment } from './config.js';
import { createDatabase } from './database/database.js';
import { migrateDatabase } from './database/migrator.js';

await runCommand(async () => {
    const { DATABASE_URL } = parseEnvironment(databaseConfigSchema, process.env);
    const { sequelize } = createDatabase(DATABASE_URL);
    const migrationNames = await migrateDatabase(sequelize).finally(() => sequelize.close());
    console.log(`Applied migrations: ${migrationNames.join(', ') || 'none pending'}`);
});
