import type { Scenario } from './scenario';

export const mediaScenarios: Record<string, Scenario> = {};
