import type { Scenario } from './scenario';

export const systemScenarios: Record<string, Scenario> = {
    default: {},
    'first-launch': { state: { photoAccess: 'undetermined' } },
    'permission-denied': { state: { photoAccess: 'denied' } },
    'permission-limited': { state: { photoAccess: 'limited' } },
    offline: { state: { isOnline: false } },
    'non-us-region': { state: { regionCode: 'DE' } },
    'server-unreachable': { state: { isServerReachable: false } },
};
