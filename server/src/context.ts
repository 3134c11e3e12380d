import type { Request } from 'express';
import type { Logger } from 'pino';

import type { Config } from './config.js';
import { createDatabase, type Database } from './database/database.js';
import { createLogger } from './logger.js';
import { createPhotoStorage, type PhotoStorage } from './uploads/photo-storage.js';

interface PublicUrls {
    apiUrl: string;
    storeCheckoutUrl: string;
}

/** The dependencies of routes and services. Entry points and tests may replace any of them. */
export interface Context {
    config: Config;
    database: Database;
    photoStorage: PhotoStorage;
    logger: Logger;
    getNow: () => Date;
    getPublicUrls: (request: Request) => PublicUrls;
}

export async function createContext(config: Config): Promise<Context> {
    return {
        config,
        database: createDatabase(config.DATABASE_URL),
        photoStorage: await createPhotoStorage(config.PHOTO_DIRECTORY),
        logger: createLogger(config.LOG_LEVEL),
        getNow: () => new Date(),
        getPublicUrls: () => ({
            apiUrl: config.PUBLIC_URL,
            storeCheckoutUrl: config.STORE_CHECKOUT_URL,
        }),
    };
}
