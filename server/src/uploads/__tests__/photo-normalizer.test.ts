import { readFile, writeFile } from 'node:fs/promises';
import path from 'node:path';

import sharp from 'sharp';
import { expect } from 'vitest';

import { getOutcome, test } from '../../../testing/fixtures.js';
import { createImage, PRINTABLE_JPEG } from '../../../testing/images.js';
import { ApiError } from '../../http/api-error.js';
import { createPhotoNormalizer } from '../photo-normalizer.js';

const HALF_JPEG = PRINTABLE_JPEG.subarray(0, PRINTABLE_JPEG.length / 2);
const END_OF_IMAGE_MARKER = Buffer.from([0xff, 0xd9]);
const GAIN_MAP_NAMESPACE = 'urn:iso:std:iso:ts:21496';

const INVALID_IMAGES = {
    'an empty body': () => Buffer.alloc(0),
    'a truncated JPEG': () => HALF_JPEG,
    'a truncated JPEG with an end marker': () => Buffer.concat([HALF_JPEG, END_OF_IMAGE_MARKER]),
    'a PNG': () => createImage().png().toBuffer(),
    'a CMYK JPEG': () => createImage().toColorspace('cmyk').jpeg().toBuffer(),
    'a JPEG over 100 megapixels': () =>
        createImage(10_001, 10_000).jpeg({ optimiseCoding: false }).toBuffer(),
};

async function readStoredMetadata(api, sandbox, image) {
    const uploadKey = await api.uploadPhoto(await image.toBuffer());
    return sharp(path.join(sandbox.config.PHOTO_DIRECTORY, `${uploadKey}.jpg`)).metadata();
}

test.for(Object.keys(INVALID_IMAGES))('rejects %s', async (name, { api, sandbox }) => {
    const { uploadPath } = await api.createUpload();

    const response = await api.putPhoto(uploadPath, await INVALID_IMAGES[name]());

    expect(getOutcome(response)).toBe('422 invalid_image');
    expect(await sandbox.listFiles()).toEqual([]);
});

test('stores a rotated photo upright', async ({ api, sandbox }) => {
    const image = createImage(1500, 1200).withMetadata({ orientation: 6 }).jpeg();

    const metadata = await readStoredMetadata(api, sandbox, image);

    expect([metadata.width, metadata.height, metadata.orientation]).toEqual([
        1200,
        1500,
        undefined,
    ]);
});

test('drops EXIF and XMP metadata', async ({ api, sandbox }) => {
    const image = createImage()
        .withExif({ IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '51/1 30/1 3230/100' } })
        .withXmp('<x:xmpmeta xmlns:x="adobe:ns:meta/"></x:xmpmeta>')
        .jpeg();

    const { exif, xmp } = await readStoredMetadata(api, sandbox, image);

    expect([exif, xmp]).toEqual([undefined, undefined]);
});

test('keeps the color profile', async ({ api, sandbox }) => {
    const image = createImage().withIccProfile('p3').jpeg();
    const original = await sharp(await image.toBuffer()).metadata();

    const { icc } = await readStoredMetadata(api, sandbox, image);

    expect(icc.equals(original.icc)).toBe(true);
});

test.for([
    ['progressive', () => createImage().jpeg({ progressive: true })],
    ['greyscale', () => createImage().toColorspace('b-w').jpeg()],
])('accepts a %s JPEG', async ([, buildImage], { api, sandbox }) => {
    const metadata = await readStoredMetadata(api, sandbox, buildImage());

    expect(metadata).toMatchObject({ format: 'jpeg', width: 1200, height: 1500 });
});

test('stores an Ultra HDR JPEG, as Android exports, without its gain map', async ({
    api,
    sandbox,
}) => {
    const image = createImage().withGainMap().jpeg();
    expect((await image.toBuffer()).includes(GAIN_MAP_NAMESPACE)).toBe(true);

    const uploadKey = await api.uploadPhoto(await image.toBuffer());

    const photo = await readFile(path.join(sandbox.config.PHOTO_DIRECTORY, `${uploadKey}.jpg`));
    expect(photo.includes(GAIN_MAP_NAMESPACE)).toBe(false);
});

test('does not report a failed write as an invalid image', async ({ sandbox }) => {
    const inputPath = path.join(sandbox.directory, 'input.jpg');
    await writeFile(inputPath, PRINTABLE_JPEG);

    const result = createPhotoNormalizer(1)(
        inputPath,
        path.join(sandbox.directory, 'missing/output.jpg')
    );

    await expect(result).rejects.not.toBeInstanceOf(ApiError);
});
