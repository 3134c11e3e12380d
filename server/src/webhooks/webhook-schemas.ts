import { z } from 'zod';

const partnerSchema = z.enum(['store', 'printer', 'carrier']);

export const webhookParamsSchema = z.object({ partner: partnerSchema });

const timestampSchema = z.iso
    .datetime({ offset: true })
    .refine((timestamp) => timestamp >= '2020', 'Expected a timestamp in 2020 or later')
    .describe('When the event occurred, not when it was sent.');

function defineEvent<Type extends string, Data extends z.ZodRawShape>(type: Type, data: Data) {
    return z.object({
        type: z.literal(type),
        timestamp: timestampSchema,
        data: z.object({ serverOrderId: z.guid(), ...data }),
    });
}

const paymentEventSchema = defineEvent('payment.succeeded', {
    paymentId: z.string().regex(/^[!-~]{1,255}$/),
    amountCents: z.int(),
    currency: z.string().length(3),
});

export const webhookEventSchema = z
    .discriminatedUnion('type', [
        paymentEventSchema,
        defineEvent('order.printing', {}),
        defineEvent('order.rejected', {}),
        defineEvent('order.shipped', {
            trackingUrl: z
                .url({ protocol: /^https?$/, normalize: true })
                .max(2048)
                .nullish(),
        }),
        defineEvent('order.delivered', {}),
    ])
    .meta({ id: 'WebhookEvent' });

export type Partner = z.infer<typeof partnerSchema>;
export type WebhookEvent = z.infer<typeof webhookEventSchema>;
export type Payment = z.infer<typeof paymentEventSchema>['data'];
