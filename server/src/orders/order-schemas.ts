import { z } from 'zod';

// A numeric enum, because the OpenAPI generator keeps only the first value of z.literal([...]).
const piecesSchema = z
    .enum({ small: 110, medium: 252, large: 500, extraLarge: 1000 } as const)
    .meta({ id: 'Pieces' });

const orientationSchema = z.enum(['portrait', 'landscape']).meta({ id: 'Orientation' });

const orderStatusSchema = z
    .enum(['awaiting_payment', 'paid', 'printing', 'shipped', 'delivered', 'cancelled', 'failed'])
    .meta({ id: 'OrderStatus' });

const cropSchema = z
    .object({ x: z.int().min(0), y: z.int().min(0), w: z.int().min(1), h: z.int().min(1) })
    .meta({
        id: 'Crop',
        description: 'The region of the original that the app uploaded, in upright pixels.',
    });

export const priceQuerySchema = z.object({ pieces: z.preprocess(Number, piecesSchema) });

export const priceSchema = z
    .object({ priceCents: z.int(), currency: z.literal('USD') })
    .meta({ id: 'Price' });

export const orderParamsSchema = z.object({ serverOrderId: z.guid() });

export const createOrderRequestSchema = z
    .object({
        uploadKey: z.guid(),
        pieces: piecesSchema,
        orientation: orientationSchema,
        crop: cropSchema,
    })
    .meta({ id: 'CreateOrderRequest' });

export const createOrderResponseSchema = z
    .object({ serverOrderId: z.guid(), checkoutUrl: z.url() })
    .meta({ id: 'CreateOrderResponse' });

export const orderSchema = z
    .object({
        serverOrderId: z.guid(),
        uploadKey: z.guid(),
        status: orderStatusSchema,
        pieces: piecesSchema,
        orientation: orientationSchema,
        ...priceSchema.shape,
        createdAt: z.iso.datetime(),
        shippedAt: z.iso.datetime().nullable(),
        photoDeleteAt: z.iso.datetime().nullable(),
        photoDeletedAt: z.iso.datetime().nullable(),
        checkoutUrl: z.url().nullable().describe('Null unless the status is awaiting_payment.'),
        trackingUrl: z.url().nullable(),
    })
    .meta({ id: 'Order' });

export const orderListSchema = z
    .object({ orders: z.array(orderSchema).describe('Newest first.') })
    .meta({ id: 'OrderList' });

export type Pieces = z.infer<typeof piecesSchema>;
export type Orientation = z.infer<typeof orientationSchema>;
export type OrderStatus = z.infer<typeof orderStatusSchema>;
export type Crop = z.infer<typeof cropSchema>;
export type Price = z.infer<typeof priceSchema>;
export type CreateOrderRequest = z.infer<typeof createOrderRequestSchema>;
export type CreateOrderResponse = z.infer<typeof createOrderResponseSchema>;
export type OrderResponse = z.infer<typeof orderSchema>;
