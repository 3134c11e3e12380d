import { describe, expect } from 'vitest';

import { test as baseTest, startApi } from '../../testing/fixtures.js';
import { createDevApp } from '../dev-app.js';

const test = baseTest.extend({
    api: async ({ context }, use) => use(await startApi(context, {}, createDevApp)),
});

const FORM = {
    name: 'Test Buyer',
    street: '1 Main St',
    city: 'Salem',
    state: 'OR',
    zip: '97301',
    card: 'approved',
};

function submitForm(api, page, { checkoutToken }, form) {
    return api
        .post(`/dev-store/${page}?token=${checkoutToken}`)
        .type('form')
        .send(form)
        .redirects(1);
}

test('builds upload and checkout URLs from the Host header', async ({ api }) => {
    const host = 'laptop.local:3000';

    const upload = await api.post('/uploads').set('Host', host);
    const order = await api.postOrder(await api.uploadPhoto()).set('Host', host);

    expect([upload.body.uploadUrl, order.body.checkoutUrl].map((url) => new URL(url).host)).toEqual(
        [host, host]
    );
});

test('allows cross-origin requests', async ({ api }) => {
    const { headers } = await api.get('/garden').set('Origin', 'http://localhost:8081');

    expect(headers['access-control-allow-origin']).toBe('*');
});

describe('the fake store', () => {
    test('shows the size and price at the checkout URL', async ({ api }) => {
        const { checkoutUrl } = await api.createOrder();

        const page = await (await fetch(checkoutUrl)).text();

        expect(page).toContain('110-piece puzzle');
        expect(page).toContain('Pay $29.99');
    });

    test('pays for an order', async ({ api }) => {
        const order = await api.createOrder();

        const response = await submitForm(api, 'checkout', order, FORM);

        expect(response.text).toContain('Payment received');
        expect((await api.getOrder(order.serverOrderId)).status).toBe('paid');
    });

    test.for([
        [{ zip: '973' }, 'Enter a 5-digit ZIP code.'],
        [{ card: 'declined' }, 'The test card was declined.'],
    ])('does not pay with %j', async ([overrides, expectedError], { api }) => {
        const order = await api.createOrder();

        const response = await submitForm(api, 'checkout', order, { ...FORM, ...overrides });

        expect(response.text).toContain(expectedError);
        expect((await api.getOrder(order.serverOrderId)).status).toBe('awaiting_payment');
    });

    test('keeps typed text, escaped, in a rejected form', async ({ api }) => {
        const response = await submitForm(api, 'checkout', await api.createOrder(), {
            name: '"><b>',
        });

        expect(response.text).toContain('value="&#34;&gt;&lt;b&gt;"');
    });

    test('explains a payment for an order that was cancelled meanwhile', async ({ api }) => {
        const response = await submitForm(
            api,
            'checkout',
            await api.createOrder('cancelled'),
            FORM
        );

        expect(response.text).toContain('Order cancelled');
    });

    test('explains an unknown token', async ({ api }) => {
        const response = await api.get('/dev-store/checkout?token=unknown').expect(404);

        expect(response.text).toContain('We can’t find this order');
    });

    test.for([
        ['paid', 'order.printing', 'printing'],
        ['printing', 'order.shipped', 'shipped'],
        ['shipped', 'order.delivered', 'delivered'],
        ['paid', 'order.rejected', 'failed'],
    ])('moves a %s order with %s to %s', async ([status, type, expectedStatus], { api }) => {
        const order = await api.createOrder(status);

        await submitForm(api, 'fulfilment', order, { type }).expect(200);

        expect((await api.getOrder(order.serverOrderId)).status).toBe(expectedStatus);
    });
});
