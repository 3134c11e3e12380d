import pino, { type DestinationStream, type Logger } from 'pino';

import type { Config } from './config.js';

const UUID_PATTERN = /[\da-f]{8}(-[\da-f]{4}){3}-[\da-f]{12}/gi;

/**
 * The default serializer copies every property, including a query's SQL and values. Messages can
 * hold ids too: a file system error names the photo's path, which contains the upload key.
 */
function serializeError({ name, message, stack }: Error) {
    return {
        type: name,
        message: message.replaceAll(UUID_PATTERN, '<id>'),
        stack: stack?.replaceAll(UUID_PATTERN, '<id>'),
    };
}

export function createLogger(
    level: Config['LOG_LEVEL'],
    destination: DestinationStream = pino.destination({ sync: false })
): Logger {
    return pino({ level, serializers: { err: serializeError } }, destination);
}
