import { existsSync } from 'node:fs';
import { concurrently } from 'concurrently';

// Usage: start-dev.ts <Expo project directory> [options of `expo start`]
const commands = ['expo start {@} --dev-client --offline'];

if (existsSync('server/node_modules')) {
    commands.push('npm run --silent dev:server');
} else {
    console.warn(
        'The server is not started: run `npm ci --prefix server` to install its packages.'
    );
}

// In raw mode Expo inherits the terminal, which its keyboard shortcuts and QR code require.
const { commands: processes, result } = concurrently(commands, {
    raw: true,
    additionalArguments: process.argv.slice(2),
    successCondition: 'command-0',
});
const [app, server] = processes;

// The app outlives a server that fails, but the server stops with the app.
app?.close.subscribe(() => server?.kill());
result.catch(() => {
    process.exitCode = 1;
});
