export const viewerStates = [];
