import { randomUUID } from 'node:crypto';

import { beforeEach, describe, expect } from 'vitest';

import { getOutcome, test } from '../../../testing/fixtures.js';

beforeEach(({ clock }) => {
    clock.now = new Date('2027-03-10T09:59:59Z');
});

describe('POST /petals', () => {
    test('adds one petal per date', async ({ api }) => {
        await api.post('/petals', { localDate: '2027-03-09' }).expect(204);
        await api.post('/petals', { localDate: '2027-03-10' }).expect(204);

        expect((await api.get('/garden')).body).toEqual({
            petals: 2,
            plants: [{ id: 'plant-1', kind: 'zinnia', stage: 1 }],
        });
    });

    test('counts concurrent duplicates once', async ({ api }) => {
        const grantPetal = () => api.post('/petals', { localDate: '2027-03-10' }).expect(204);

        await Promise.all(Array.from({ length: 30 }, grantPetal));

        expect((await api.get('/garden')).body.petals).toBe(1);
    });

    test.for([
        ['2026-03-09', '204'],
        ['2026-03-08', '422 date_out_of_range'],
        ['2027-03-11', '422 date_out_of_range'],
        ['0000-01-01', '422 date_out_of_range'],
        ['2027-02-29', '400 invalid_request'],
        ['03/10/2027', '400 invalid_request'],
        [null, '400 invalid_request'],
    ])('answers localDate %s with %s', async ([localDate, expected], { api }) => {
        expect(getOutcome(await api.post('/petals', { localDate }))).toBe(expected);
    });

    test('accepts a date as soon as it begins at UTC+14', async ({ api, clock }) => {
        clock.advance(1000);

        expect(getOutcome(await api.post('/petals', { localDate: '2027-03-11' }))).toBe('204');
    });
});

describe('GET /garden', () => {
    test("excludes another device's petals", async ({ api }) => {
        await api.post('/petals', { localDate: '2027-03-10' }).expect(204);

        const response = await api.get('/garden').set('X-Device-Id', randomUUID());

        expect(response.body).toEqual({ petals: 0, plants: [] });
    });

    test('treats an upper-case id as the same device', async ({ api }) => {
        await api.post('/petals', { localDate: '2027-03-10' }).expect(204);

        const response = await api.get('/garden').set('X-Device-Id', api.deviceId.toUpperCase());

        expect(response.body.petals).toBe(1);
    });
});
