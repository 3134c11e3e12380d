import axios from 'axios';
import * as v from 'valibot';
import { createFakeAsset } from '@/dev/fakes/library/fake-asset';
import type { Scenario } from './scenario';

const nullableNumber = v.nullish(v.number(), null);

const librarySchema = v.array(
    v.object({
        id: v.string(),
        uri: v.string(),
        filename: v.nullish(v.string(), null),
        mediaType: v.picklist(['image', 'video']),
        width: nullableNumber,
        height: nullableNumber,
        creationTime: nullableNumber,
        modificationTime: nullableNumber,
        subtypes: v.nullish(v.array(v.string()), []),
        exifDateTimeOriginal: v.nullish(v.string(), null),
        isInCloud: v.nullish(v.boolean(), false),
        isFavorite: v.nullish(v.boolean(), false),
    })
);

/** Loads the library from a JSON array of asset records, to reproduce a bug report. */
export function createRemoteLibraryScenario(libraryUrl: string): Scenario {
    return {
        async loadAssets() {
            const response = await axios.get<unknown>(libraryUrl);
            const result = v.safeParse(librarySchema, response.data);
            if (!result.success) {
                throw new Error(`Invalid library at ${libraryUrl}:\n${v.summarize(result.issues)}`);
            }
            return result.output.map((record) =>
                createFakeAsset({
                    ...record,
                    videoUri: record.mediaType === 'video' ? record.uri : null,
                })
            );
        },
    };
}
