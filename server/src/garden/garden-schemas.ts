import { z } from 'zod';

export const grantPetalRequestSchema = z
    .object({ localDate: z.iso.date() })
    .meta({ id: 'GrantPetalRequest' });

const plantSchema = z
    .object({
        id: z.string(),
        kind: z.string().describe('An open set: clients must accept kinds they do not know.'),
        stage: z.int().min(0).max(3),
    })
    .meta({ id: 'Plant' });

export const gardenSchema = z
    .object({ petals: z.int().min(0), plants: z.array(plantSchema).describe('Oldest first.') })
    .meta({ id: 'Garden' });

export type Plant = z.infer<typeof plantSchema>;
export type Garden = z.infer<typeof gardenSchema>;
