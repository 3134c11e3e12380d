import type { RequestHandler } from 'express';
import type { Logger } from 'pino';

/** Logs the route pattern, because URLs and headers hold ids, tokens and signatures. */
export function createRequestLogger(logger: Logger): RequestHandler {
    return (request, response, next) => {
        const startTime = performance.now();
        response.on('close', () => {
            logger.info(
                {
                    method: request.method,
                    route: (request.route as { path: string } | undefined)?.path,
                    status: response.statusCode,
                    errorCode: response.locals.errorCode as string | undefined,
                    durationMs: Math.round(performance.now() - startTime),
                },
                response.writableEnded ? 'Request completed' : 'Request aborted'
            );
        });
        next();
    };
}
