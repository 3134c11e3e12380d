import { runInThisContext } from 'node:vm';

// Jest gives tests a copy of `process`; only the original notifies V8 of a change to TZ.
const hostProcess = runInThisContext('process');

export function setTimeZone(timeZone) {
    hostProcess.env.TZ = timeZone;
}
