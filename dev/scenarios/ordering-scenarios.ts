import type { Scenario } from './scenario';

export const orderingScenarios: Record<string, Scenario> = {};
