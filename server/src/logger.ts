import pino, { type DestinationStream, type Logger } from 'pino';

import type { Config } from './config.js';

export function createLogger(
    level: Config['LOG_LEVEL'],
    destination: DestinationStream = pino.destination({ sync: false })
): Logger {
    return pino(
        {
            level,
            // The default serializer copies every property, including a query's SQL and values.
            serializers: {
                err: ({ name, message, stack }: Error) => ({ type: name, message, stack }),
            },
        },
        destination
    );
}
