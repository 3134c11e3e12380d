/** Runs an entry point, and reports a failure as one line and a non-zero exit code. */
export async function runCommand(command: () => Promise<void>): Promise<void> {
    try {
        await command();
    } catch (error) {
        console.error(String(error));
        process.exitCode = 1;
    }
}
