import { once } from 'node:events';
import { createServer } from 'node:http';
import { createGardenService } from '../garden-service';
import { createHttpClient } from '../http-client';

let responseBody = '';
const server = createServer((_request, response) => response.end(responseBody));
let service = null;

beforeAll(async () => {
    await once(server.listen(0, '127.0.0.1'), 'listening');
    const serverUrl = `http://127.0.0.1:${server.address().port}`;
    service = createGardenService(createHttpClient({ serverUrl, getDeviceId: async () => 'id' }));
});
afterAll(() => server.close());

test.each([
    '<html>Sign in to this network</html>',
    '{"petals":3',
    '{"petals":-1,"plants":[]}',
    '{"petals":3,"plants":null}',
    '{"petals":3,"plants":[{"id":"a","kind":"aster"}]}',
])('getGarden rejects the malformed response %s', async (body) => {
    responseBody = body;

    await expect(service.getGarden()).rejects.toThrow(/^Invalid/);
});

test('getGarden accepts an unknown plant kind', async () => {
    const garden = { petals: 7, plants: [{ id: 'a', kind: 'lotus', stage: 3 }] };
    responseBody = JSON.stringify(garden);

    expect(await service.getGarden()).toEqual(garden);
});

test('grantPetal does not take a captive portal’s page for success', async () => {
    responseBody = '<html>Sign in to this network</html>';

    await expect(service.grantPetal('2027-01-10')).rejects.toThrow('status 200, expected 204');
});
