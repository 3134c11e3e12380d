import { runWithTimeout } from '../run-with-timeout';

const sleep = (durationMs) => new Promise((resolve) => setTimeout(resolve, durationMs));

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('a task that keeps restarting the timeout can outlast it', async () => {
    const limits = { timeoutMs: 100, signal: new AbortController().signal };
    const result = runWithTimeout(limits, async ({ restartTimeout }) => {
        await sleep(80);
        restartTimeout();
        await sleep(80);
        return 'finished';
    });

    await jest.advanceTimersByTimeAsync(160);

    expect(await result).toBe('finished');
});

test("a timeout aborts the task's signal", async () => {
    const task = jest.fn(() => sleep(500));
    const result = runWithTimeout({ timeoutMs: 100, signal: new AbortController().signal }, task);

    jest.advanceTimersByTime(100);

    await expect(result).rejects.toThrow('timeoutMs 100');
    expect(task.mock.calls[0][0].signal.aborted).toBe(true);
});

test('a task does not start after the signal has aborted', async () => {
    const task = jest.fn();

    const result = runWithTimeout({ timeoutMs: 100, signal: AbortSignal.abort() }, task);

    await expect(result).rejects.toThrow('aborted');
    expect(task).not.toHaveBeenCalled();
});
