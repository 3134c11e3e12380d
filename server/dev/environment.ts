import path from 'node:path';

function encodeWebhookSecret(secret: string): string {
    return `whsec_${Buffer.from(secret).toString('base64')}`;
}

/** Default environment variables for development, tests and benchmarks. */
export const DEV_ENVIRONMENT = {
    DATABASE_URL: 'postgres://postgres:postgres@localhost:5432/perennial_dev',
    PHOTO_DIRECTORY: path.join(import.meta.dirname, '../.photos'),
    PUBLIC_URL: 'http://localhost:3000',
    STORE_CHECKOUT_URL: 'http://localhost:3000/dev-store/checkout',
    UPLOAD_SIGNING_SECRET: 'development-only-upload-signing-secret',
    STORE_API_KEY: 'development-only-api-key-of-the-store',
    PRINTER_API_KEY: 'development-only-api-key-of-the-printer',
    STORE_WEBHOOK_SECRET: encodeWebhookSecret('development-only-store-secret'),
    PRINTER_WEBHOOK_SECRET: encodeWebhookSecret('development-only-printer-secret'),
    CARRIER_WEBHOOK_SECRET: encodeWebhookSecret('development-only-carrier-secret'),
    TRUSTED_PROXY_COUNT: '0',
    MAX_REQUESTS_PER_MINUTE: '1000000',
    MAX_UPLOADS_PER_HOUR: '100000',
    MAX_OPEN_UPLOADS: '1000',
};
