import { readFile } from 'node:fs/promises';
import { parseEnv } from 'node:util';

import { expect, test } from 'vitest';

import { DEV_ENVIRONMENT } from '../../dev/environment.js';
import { configSchema, parseEnvironment } from '../config.js';

const parseWith = (overrides) =>
    parseEnvironment(configSchema, { ...DEV_ENVIRONMENT, ...overrides });

test.for(Object.keys(configSchema.shape).filter((name) => /SECRET|KEY/.test(name)))(
    '%s has no default',
    (name) => {
        expect(() => parseEnvironment(configSchema, {})).toThrow(`${name}: Required`);
    }
);

test.for([
    ['DATABASE_URL', 'mysql://localhost/perennial'],
    ['PUBLIC_URL', 'api.example.com'],
    ['UPLOAD_SIGNING_SECRET', 'short'],
    ['STORE_WEBHOOK_SECRET', 'whsec_not base64'],
    ['PRICE_CENTS_110', '29.99'],
])('names %s when it is "%s"', ([name, value]) => {
    expect(() => parseWith({ [name]: value })).toThrow(name);
});

test('uses the default for an empty variable', () => {
    expect(parseWith({ PORT: '' }).PORT).toBe(3000);
});

test('removes a trailing slash from PUBLIC_URL', () => {
    expect(parseWith({ PUBLIC_URL: 'https://example.com/api/' }).PUBLIC_URL).toBe(
        'https://example.com/api'
    );
});

test('.env.example lists every variable', async () => {
    const variables = parseEnv(await readFile('.env.example', 'utf8'));

    expect(Object.keys(variables).sort()).toEqual(Object.keys(configSchema.shape).sort());
});
