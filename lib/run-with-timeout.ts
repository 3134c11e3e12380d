interface TaskControls {
    /** Aborts on timeout and when the caller's signal aborts. */
    signal: AbortSignal;
    restartTimeout(): void;
}

/** Rejects after `timeoutMs` or when `signal` aborts, even if `task` never settles. */
export async function runWithTimeout<Result>(
    { timeoutMs, signal }: { timeoutMs: number; signal?: AbortSignal },
    task: (controls: TaskControls) => Promise<Result>
): Promise<Result> {
    if (signal?.aborted) throw new Error('The signal aborted before the task started');
    const controller = new AbortController();
    const abort = () => controller.abort();
    const aborted = new Promise<never>((_resolve, reject) => {
        controller.signal.addEventListener('abort', () =>
            reject(new Error(`The task was aborted or exceeded timeoutMs ${timeoutMs}`))
        );
    });
    let timer = setTimeout(abort, timeoutMs);
    function restartTimeout() {
        clearTimeout(timer);
        timer = setTimeout(abort, timeoutMs);
    }

    signal?.addEventListener('abort', abort);
    try {
        return await Promise.race([task({ signal: controller.signal, restartTimeout }), aborted]);
    } finally {
        clearTimeout(timer);
        signal?.removeEventListener('abort', abort);
    }
}
