import { runCommand } from '../src/command.js';
import { configSchema, parseEnvironment } from '../src/config.js';
import { createContext } from '../src/context.js';
import { runServer } from '../src/server.js';
import { createDatabaseIfMissing } from './database-admin.js';
import { createDevApp } from './dev-app.js';
import { DEV_ENVIRONMENT } from './environment.js';

await runCommand(async () => {
    const config = parseEnvironment(configSchema, { ...DEV_ENVIRONMENT, ...process.env });
    await createDatabaseIfMissing(config.DATABASE_URL);
    const context = await createContext(config);
    await runServer(context, createDevApp(context));
});
