/** Rejects when `promise` has not settled after `timeoutMs`. The operation itself continues. */
export function withTimeout<Value>(promise: Promise<Value>, timeoutMs: number): Promise<Value> {
    return new Promise((resolve, reject) => {
        const timer = setTimeout(
            () => reject(new Error(`Operation timed out: timeoutMs ${timeoutMs}`)),
            timeoutMs
        );
        promise.then(resolve, reject).finally(() => clearTimeout(timer));
    });
}
