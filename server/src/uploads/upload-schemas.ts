import { z } from 'zod';

export const createUploadResponseSchema = z
    .object({
        uploadKey: z.guid(),
        uploadUrl: z.url().describe('Accepts one successful PUT of the JPEG.'),
        expiresAt: z.iso.datetime(),
    })
    .meta({ id: 'CreateUploadResponse' });

export const uploadParamsSchema = z.object({ uploadKey: z.guid() });

export const uploadQuerySchema = z.object({ expires: z.string(), signature: z.string() });

export type CreateUploadResponse = z.infer<typeof createUploadResponseSchema>;
export type UploadQuery = z.infer<typeof uploadQuerySchema>;
