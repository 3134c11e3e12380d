import { Router } from 'express';

import type { Context } from '../context.js';
import { authenticateDevice } from '../http/authentication.js';
import { parseJsonBody } from '../http/body-parsers.js';
import { grantPetalRequestSchema } from './garden-schemas.js';
import { getGarden, grantPetal } from './garden-service.js';

export function createGardenRoutes(context: Context): Router {
    const router = Router();

    router.post('/petals', parseJsonBody, async (request, response) => {
        const deviceHash = authenticateDevice(request);
        const { localDate } = grantPetalRequestSchema.parse(request.body);
        await grantPetal(context, deviceHash, localDate);
        response.status(204).end();
    });

    router.get('/garden', async (request, response) => {
        response.json(await getGarden(context, authenticateDevice(request)));
    });

    return router;
}
