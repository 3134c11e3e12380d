import { z } from 'zod';

const httpUrlSchema = z.url({ protocol: /^https?$/ });
const secretSchema = z.string().min(32);
const webhookSecretSchema = z
    .string()
    .startsWith('whsec_')
    .transform((secret) => secret.slice('whsec_'.length))
    .pipe(z.base64().min(32));
const positiveIntegerSchema = z.coerce.number().pipe(z.int32().positive());

export const databaseConfigSchema = z.object({
    DATABASE_URL: z.url({ protocol: /^postgres(ql)?$/ }),
});

export const configSchema = databaseConfigSchema.extend({
    PUBLIC_URL: httpUrlSchema.transform((url) => url.replace(/\/+$/, '')),
    STORE_CHECKOUT_URL: httpUrlSchema,
    PHOTO_DIRECTORY: z.string(),

    UPLOAD_SIGNING_SECRET: secretSchema,
    STORE_API_KEY: secretSchema,
    PRINTER_API_KEY: secretSchema,
    STORE_WEBHOOK_SECRET: webhookSecretSchema,
    PRINTER_WEBHOOK_SECRET: webhookSecretSchema,
    CARRIER_WEBHOOK_SECRET: webhookSecretSchema,

    PRICE_CENTS_110: positiveIntegerSchema.default(2999),
    PRICE_CENTS_252: positiveIntegerSchema.default(3999),
    PRICE_CENTS_500: positiveIntegerSchema.default(4999),
    PRICE_CENTS_1000: positiveIntegerSchema.default(6999),

    HOST: z.string().optional(),
    PORT: z.coerce.number().int().min(0).max(65535).default(3000),
    LOG_LEVEL: z.enum(['silent', 'error', 'warn', 'info']).default('info'),
    TRUSTED_PROXY_COUNT: z.coerce.number().int().min(0).default(1),
    MAX_REQUESTS_PER_MINUTE: positiveIntegerSchema.default(300),
    MAX_UPLOADS_PER_HOUR: positiveIntegerSchema.default(60),
    MAX_OPEN_UPLOADS: positiveIntegerSchema.default(20),
    MAX_CONCURRENT_DECODES: positiveIntegerSchema.default(1),
});

export type Config = z.infer<typeof configSchema>;

/** Parses environment variables, treating empty ones as unset. The error names each invalid one. */
export function parseEnvironment<Output>(
    schema: z.ZodType<Output>,
    environment: NodeJS.ProcessEnv
): Output {
    const variables = Object.fromEntries(Object.entries(environment).filter(([, value]) => value));
    const result = schema.safeParse(variables, {
        error: (issue) => (issue.input === undefined ? 'Required' : undefined),
    });
    if (!result.success) {
        const problems = result.error.issues.map(({ path, message }) => {
            return `${path.join('.')}: ${message}`;
        });
        throw new Error(`Invalid environment variables. ${problems.join('; ')}`);
    }
    return result.data;
}
