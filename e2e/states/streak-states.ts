export const streakStates = [];
