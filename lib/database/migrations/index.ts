import { createViewLog } from './001-view-log';
import { createCaptureDates } from './002-capture-dates';
import { createHiddenMemories } from './003-hidden-memories';
import { createPuzzleOrders } from './004-puzzle-orders';
import { createMembership } from './005-membership';
import { createSettings } from './006-settings';

/** A script's position is its schema version. Append only: released scripts never change. */
export const migrations = [
    createViewLog,
    createCaptureDates,
    createHiddenMemories,
    createPuzzleOrders,
    createMembership,
    createSettings,
];
