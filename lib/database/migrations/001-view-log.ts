export const createViewLog = 'SELECT 1';
