import type { Scenario } from './scenario';

export const membershipScenarios: Record<string, Scenario> = {};
