import { createApp } from './app.js';
import { runCommand } from './command.js';
import { configSchema, parseEnvironment } from './config.js';
import { createContext } from './context.js';
import { runServer } from './server.js';

await runCommand(async () => {
    const context = await createContext(parseEnvironment(configSchema, process.env));
    await runServer(context, createApp(context));
});
