import type { Context } from '../context.js';
import { ApiError } from '../http/api-error.js';
import { derivePlants, getGrantableDateRange } from './garden-rules.js';
import type { Garden } from './garden-schemas.js';

export async function grantPetal(
    { database, getNow }: Context,
    deviceHash: string,
    localDate: string
): Promise<void> {
    const { firstDate, lastDate } = getGrantableDateRange(getNow());
    if (localDate < firstDate || localDate > lastDate) {
        throw new ApiError(
            'date_out_of_range',
            `localDate must be between ${firstDate} and ${lastDate}, received ${localDate}`
        );
    }
    await database.Petal.bulkCreate([{ deviceHash, localDate }], {
        ignoreDuplicates: true,
        returning: false,
    });
}

export async function getGarden({ database }: Context, deviceHash: string): Promise<Garden> {
    const petalCount = await database.Petal.count({ where: { deviceHash } });
    return { petals: petalCount, plants: derivePlants(petalCount) };
}
