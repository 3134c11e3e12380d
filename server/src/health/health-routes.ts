import { Router } from 'express';

import type { Context } from '../context.js';
import type { Health } from './health-schemas.js';

export function createHealthRoutes({ database }: Context): Router {
    return Router().get('/health', async (_request, response) => {
        await database.sequelize.authenticate();
        response.json({ status: 'ok' } satisfies Health);
    });
}
