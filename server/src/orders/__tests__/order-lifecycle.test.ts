import { describe, expect } from 'vitest';

import { getOutcome, test } from '../../../testing/fixtures.js';
import { blockOrderWrites } from '../../../testing/table-lock.js';
import { runRetention } from '../../retention/retention-service.js';
import { DAY_MS } from '../../time.js';

const ACTIONS = [
    'cancel',
    'payment.succeeded',
    'order.printing',
    'order.shipped',
    'order.delivered',
    'order.rejected',
];

// The resulting status for each of ACTIONS, or null where the action is refused.
const EXPECTED_STATUSES = {
    awaiting_payment: ['cancelled', 'paid', null, null, null, null],
    paid: [null, 'paid', 'printing', 'shipped', 'delivered', 'failed'],
    printing: [null, 'printing', 'printing', 'shipped', 'delivered', 'failed'],
    shipped: [null, 'shipped', 'shipped', 'shipped', 'delivered', null],
    delivered: [null, 'delivered', 'delivered', 'delivered', 'delivered', null],
    cancelled: ['cancelled', null, null, null, null, null],
    failed: [null, 'failed', 'failed', null, null, 'failed'],
};

describe.for(Object.keys(EXPECTED_STATUSES))('an order that is %s', (status) => {
    const cases = ACTIONS.map((action, index) => [action, EXPECTED_STATUSES[status][index]]);

    test.for(cases)('%s results in %s', async ([action, expectedStatus], { api }) => {
        const { serverOrderId } = await api.createOrder(status);

        const response = await (action === 'cancel'
            ? api.cancelOrder(serverOrderId)
            : api.sendEvent(action, serverOrderId));

        expect(response.status).toBeOneOf(expectedStatus ? [200, 204] : [409]);
        expect((await api.getOrder(serverOrderId)).status).toBe(expectedStatus ?? status);
    });
});

describe('a payment concurrent with expiry', () => {
    async function runInLockOrder(context, startFirst, startSecond) {
        const lock = await blockOrderWrites(context.database.sequelize);
        const first = startFirst();
        await lock.waitForBlockedQueries(1);
        const second = startSecond();
        await lock.waitForBlockedQueries(2);
        await lock.release();
        return Promise.all([first, second]);
    }

    test('keeps the order and photo when it locks first', async ({
        api,
        context,
        clock,
        sandbox,
    }) => {
        const { serverOrderId } = await api.createOrder();
        clock.advance(DAY_MS);
        const pay = () => api.sendEvent('payment.succeeded', serverOrderId).then(getOutcome);

        const [outcome] = await runInLockOrder(context, pay, () => runRetention(context));

        expect(outcome).toBe('204');
        expect((await api.getOrder(serverOrderId)).status).toBe('paid');
        expect(await sandbox.listFiles()).toHaveLength(1);
    });

    test('is refused when expiry locks first', async ({ api, context, clock }) => {
        const { serverOrderId } = await api.createOrder();
        clock.advance(DAY_MS);
        const pay = () => api.sendEvent('payment.succeeded', serverOrderId).then(getOutcome);

        const [, outcome] = await runInLockOrder(context, () => runRetention(context), pay);

        expect(outcome).toBe('409 payment_after_cancellation');
        expect((await api.getOrder(serverOrderId)).status).toBe('cancelled');
    });
});
