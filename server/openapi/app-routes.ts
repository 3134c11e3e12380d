import type { RouteConfig } from '@asteasolutions/zod-to-openapi';

import { gardenSchema, grantPetalRequestSchema } from '../src/garden/garden-schemas.js';
import { healthSchema } from '../src/health/health-schemas.js';
import {
    createOrderRequestSchema,
    createOrderResponseSchema,
    orderListSchema,
    orderParamsSchema,
    orderSchema,
    priceQuerySchema,
    priceSchema,
} from '../src/orders/order-schemas.js';
import {
    createUploadResponseSchema,
    uploadParamsSchema,
    uploadQuerySchema,
} from '../src/uploads/upload-schemas.js';
import { describeErrors, describeJson, describeJsonBody, JPEG_CONTENT } from './responses.js';

const DEVICE_SECURITY = [{ deviceId: [] }];
const DEVICE_ERRORS = ['invalid_device_id', 'too_many_requests'] as const;
const BODY_ERRORS = ['invalid_request', 'request_too_large'] as const;

export const APP_ROUTES: RouteConfig[] = [
    {
        method: 'get',
        path: '/health',
        operationId: 'getHealth',
        responses: {
            200: describeJson('The database answers.', healthSchema),
            ...describeErrors(),
        },
    },
    {
        method: 'get',
        path: '/price',
        operationId: 'getPrice',
        request: { query: priceQuerySchema },
        responses: {
            200: describeJson('The price of one puzzle.', priceSchema),
            ...describeErrors('invalid_request', 'too_many_requests'),
        },
    },
    {
        method: 'post',
        path: '/uploads',
        operationId: 'createUpload',
        security: DEVICE_SECURITY,
        responses: {
            201: describeJson('A signed URL for one photo.', createUploadResponseSchema),
            ...describeErrors(...DEVICE_ERRORS, 'too_many_uploads'),
        },
    },
    {
        method: 'put',
        path: '/uploads/{uploadKey}',
        operationId: 'uploadPhoto',
        description: 'The target of `uploadUrl`. The body is one JPEG of at most 50 MiB.',
        request: {
            params: uploadParamsSchema,
            query: uploadQuerySchema,
            body: { required: true, content: JPEG_CONTENT },
        },
        responses: {
            204: { description: 'The photo is stored.' },
            ...describeErrors(
                'invalid_request',
                'invalid_upload_url',
                'upload_url_expired',
                'upload_not_found',
                'upload_already_completed',
                'upload_too_large',
                'invalid_image',
                'too_many_requests'
            ),
        },
    },
    {
        method: 'post',
        path: '/orders',
        operationId: 'createOrder',
        description: '`upload_not_found` means that the photo has to be uploaded again.',
        security: DEVICE_SECURITY,
        request: { body: describeJsonBody(createOrderRequestSchema) },
        responses: {
            200: describeJson('The order that already uses the upload.', createOrderResponseSchema),
            201: describeJson('A new order, awaiting payment.', createOrderResponseSchema),
            ...describeErrors(
                ...DEVICE_ERRORS,
                ...BODY_ERRORS,
                'upload_not_found',
                'resolution_too_low',
                'aspect_ratio_mismatch'
            ),
        },
    },
    {
        method: 'get',
        path: '/orders',
        operationId: 'listOrders',
        security: DEVICE_SECURITY,
        responses: {
            200: describeJson("The device's orders.", orderListSchema),
            ...describeErrors(...DEVICE_ERRORS),
        },
    },
    {
        method: 'post',
        path: '/orders/{serverOrderId}/cancel',
        operationId: 'cancelOrder',
        description: 'Cancels an unpaid order and deletes its photo. Idempotent.',
        security: DEVICE_SECURITY,
        request: { params: orderParamsSchema },
        responses: {
            200: describeJson('The cancelled order.', orderSchema),
            ...describeErrors(
                ...DEVICE_ERRORS,
                'invalid_request',
                'order_not_found',
                'invalid_transition'
            ),
        },
    },
    {
        method: 'post',
        path: '/petals',
        operationId: 'grantPetal',
        security: DEVICE_SECURITY,
        request: { body: describeJsonBody(grantPetalRequestSchema) },
        responses: {
            204: { description: 'The device has a petal for the date. Idempotent.' },
            ...describeErrors(...DEVICE_ERRORS, ...BODY_ERRORS, 'date_out_of_range'),
        },
    },
    {
        method: 'get',
        path: '/garden',
        operationId: 'getGarden',
        security: DEVICE_SECURITY,
        responses: {
            200: describeJson("The device's garden.", gardenSchema),
            ...describeErrors(...DEVICE_ERRORS),
        },
    },
];
