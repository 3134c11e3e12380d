export const createSettings = 'SELECT 1';
