import fc from 'fast-check';
import { setTimeZone } from './time-zone';

const DEFAULT_TIME_ZONE = 'America/New_York';

fc.configureGlobal({ seed: Number(process.env.TEST_SEED ?? 1) });

setTimeZone(DEFAULT_TIME_ZONE);
beforeEach(() => setTimeZone(DEFAULT_TIME_ZONE));
