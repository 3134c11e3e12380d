import { openScenario } from '../fixtures';
import { membershipStates } from './membership-states';
import { memoriesStates } from './memories-states';
import { orderingStates } from './ordering-states';
import { streakStates } from './streak-states';
import { viewerStates } from './viewer-states';

const TRANSITION_DURATION_MS = 800;

/** Each entry is `{ name, scenario, prepare?(page) }` and describes one state of one screen. */
export const screenStates = [
    ...memoriesStates,
    ...viewerStates,
    ...streakStates,
    ...orderingStates,
    ...membershipStates,
];

export async function openScreenState(page, { scenario, prepare }) {
    await openScenario(page, scenario);
    await prepare?.(page);
    await page.waitForTimeout(TRANSITION_DURATION_MS);
}
