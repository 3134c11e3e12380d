export const createHiddenMemories = 'SELECT 1';
