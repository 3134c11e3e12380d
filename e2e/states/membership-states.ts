export const membershipStates = [];
