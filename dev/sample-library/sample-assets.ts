import { addDays } from 'date-fns/addDays';
import { addMinutes } from 'date-fns/addMinutes';
import { startOfDay } from 'date-fns/startOfDay';
import { subYears } from 'date-fns/subYears';
import { Asset } from 'expo-asset';
import { createFakeAsset, type FakeAsset } from '@/dev/fakes/library/fake-asset';
import { sampleFiles, sampleVideoModule } from './sample-files';

export type SampleName = keyof typeof sampleFiles;

const SAMPLE_NAMES = Object.keys(sampleFiles) as SampleName[];
const SAMPLE_VIDEO_DURATION_MS = 1500;

/** Today's samples by the number of years ago. Together they cover every collage layout. */
const TODAY_SAMPLES: Record<number, SampleName[]> = {
    2: ['dogs-at-window', 'dog-at-home', 'dog-clip'],
    4: [
        'mountain-trail',
        'summit-sunset',
        'forest-stream',
        'autumn-mountain',
        'nuthatch',
        'dandelions',
        'beach-ropes',
    ],
    5: ['dogs-in-park', 'dogs-on-roots'],
    8: ['holiday-dinner', 'wine-cellar', 'fig-in-bowl', 'citrus-slices'],
    11: ['bridge-at-night'],
};

export function createSampleAsset(name: SampleName, takenAt: Date, id: string): FakeAsset {
    const { module, width, height } = sampleFiles[name];
    const asset = createFakeAsset({
        id,
        uri: Asset.fromModule(module).uri,
        filename: `${name}.jpg`,
        width,
        height,
        creationTime: takenAt.getTime(),
        isFavorite: name === 'mountain-trail',
    });
    const videoUri = Asset.fromModule(sampleVideoModule).uri;
    if (name === 'dog-clip') {
        return { ...asset, mediaType: 'video', durationMs: SAMPLE_VIDEO_DURATION_MS, videoUri };
    }
    return name === 'dog-at-home' ? { ...asset, subtypes: ['livePhoto'], videoUri } : asset;
}

export function getSampleName(index: number): SampleName {
    return SAMPLE_NAMES[index % SAMPLE_NAMES.length] ?? 'dandelions';
}

function getCaptureTime(day: Date, yearsAgo: number, index: number): Date {
    return addMinutes(startOfDay(subYears(day, yearsAgo)), 9 * 60 + 12 + index * 83);
}

/** Today's samples have their file's name as id; every other day of the year has three photos. */
export function createSampleAssets(today: Date): FakeAsset[] {
    const todayAssets = Object.entries(TODAY_SAMPLES).flatMap(([yearsAgo, names]) =>
        names.map((name, index) =>
            createSampleAsset(name, getCaptureTime(today, Number(yearsAgo), index), name)
        )
    );
    const dayOffsets = Array.from({ length: 365 }, (_, index) => index - 182).filter(Boolean);
    const otherAssets = dayOffsets.flatMap((dayOffset, dayIndex) =>
        [3, 3, 6].map((yearsAgo, index) =>
            createSampleAsset(
                getSampleName(dayIndex * 7 + index * 3),
                getCaptureTime(addDays(today, dayOffset), yearsAgo, index),
                `sample-${dayIndex}-${index}`
            )
        )
    );
    return [...todayAssets, ...otherAssets];
}
