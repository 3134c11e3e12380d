import cors from 'cors';
import express, { type Express, type Request } from 'express';

import { createApp } from '../src/app.js';
import type { Context } from '../src/context.js';
import { createFakeStore } from './store/fake-store.js';

const STORE_PATH = '/dev-store';

/** The production API, with CORS for the browser preview and the fake web store beside it. */
export function createDevApp(context: Context): Express {
    return express()
        .use(cors())
        .use(STORE_PATH, createFakeStore(context.config))
        .use(createApp({ ...context, getPublicUrls }));
}

/** Follows the Host header, so that URLs work on localhost and from a phone on the LAN. */
function getPublicUrls(request: Request) {
    const apiUrl = `${request.protocol}://${request.host}`;
    return { apiUrl, storeCheckoutUrl: `${apiUrl}${STORE_PATH}/checkout` };
}
