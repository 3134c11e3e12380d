export const createPuzzleOrders = 'SELECT 1';
