export const createCaptureDates = 'SELECT 1';
