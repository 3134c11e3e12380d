export const createMembership = 'SELECT 1';
