import { libraryScenarios } from './library-scenarios';
import { mediaScenarios } from './media-scenarios';
import { membershipScenarios } from './membership-scenarios';
import { orderingScenarios } from './ordering-scenarios';
import { systemScenarios } from './system-scenarios';

export const scenarios = {
    ...systemScenarios,
    ...libraryScenarios,
    ...mediaScenarios,
    ...membershipScenarios,
    ...orderingScenarios,
};
