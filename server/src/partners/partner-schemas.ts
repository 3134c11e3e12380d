import { z } from 'zod';

import { orderSchema } from '../orders/order-schemas.js';

const productSchema = orderSchema
    .pick({ serverOrderId: true, status: true, pieces: true, orientation: true })
    .extend({
        inches: z.object({ w: z.int(), h: z.int() }).describe("In the order's orientation."),
    });

export const storeOrderParamsSchema = z.object({ checkoutToken: z.string().regex(/^[\w-]+$/) });

export const storeOrderSchema = productSchema
    .extend({
        ...orderSchema.pick({ priceCents: true, currency: true, createdAt: true }).shape,
        expiresAt: z.iso.datetime().describe('When the order is cancelled if it is still unpaid.'),
    })
    .meta({ id: 'StoreOrder' });

const printerOrderSchema = productSchema.extend({ photoUrl: z.url() }).meta({ id: 'PrinterOrder' });

export const printerOrderListSchema = z
    .object({ orders: z.array(printerOrderSchema).describe('Oldest payment first.') })
    .meta({ id: 'PrinterOrderList' });

export type Product = z.infer<typeof productSchema>;
export type StoreOrder = z.infer<typeof storeOrderSchema>;
export type PrinterOrder = z.infer<typeof printerOrderSchema>;
