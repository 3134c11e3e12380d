import { createUploadsAndOrders } from './001-create-uploads-and-orders.js';
import { createPetals } from './002-create-petals.js';

// Listed by name because a glob would record `.ts` names in development and `.js` in a build.
export const MIGRATIONS = [
    { name: '001-create-uploads-and-orders', up: createUploadsAndOrders },
    { name: '002-create-petals', up: createPetals },
];
