export const orderingStates = [];
