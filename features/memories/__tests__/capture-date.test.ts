import fc from 'fast-check';
import { getCaptureDate } from '../rules/capture-date';

const MODIFIED = Date.parse('2025-09-01T16:00Z');
const UNDATED = { creationTime: null, modificationTime: MODIFIED, filename: null };

test.each([
    ['IMG-20220314-WA0003.jpg', null],
    ['VID-20220314-WA0001.mp4', null],
    ['IMG_20220314_101500.jpg', '10:15:00'],
    ['PXL_20220314_101500123.MP.jpg', '10:15:00'],
    ['20220314101500.jpg', '10:15:00'],
    ['2022-03-14 10.15.00.jpg', '10:15:00'],
    ['signal-2022-03-14-101500.jpg', '10:15:00'],
    ['photo_2022-03-14_10-15-00.jpg', '10:15:00'],
    ['WhatsApp Image 2022-03-14 at 10.15.00 (1).jpeg', '10:15:00'],
    ['FB_IMG_1647267300000.jpg', '10:15:00'],
    ['Birthday 2022.03.14.jpg', null],
])('the file name %s gives March 14, 2022', (filename, time) => {
    expect(getCaptureDate({ ...UNDATED, filename }, null)).toEqual({ date: '2022-03-14', time });
});

test.each([
    'IMG_0042.jpg',
    'IMG_20220230.jpg',
    'IMG_20221399.jpg',
    'IMG_19700101_000000.jpg',
    'received_1020220314987654.jpeg',
    'scan 2019-1203.jpg',
])('the file name %s holds no date', (filename) => {
    expect(getCaptureDate({ ...UNDATED, filename }, null).date).toBe('2025-09-01');
});

test.each([
    '2022:03:14 10:15:00',
    '2022-03-14T10:15:00',
    '2022:03:14 10:15:00\0',
    '2022/03/14 10:15',
])('the EXIF value %j gives March 14, 2022', (exifDateTime) => {
    expect(getCaptureDate(UNDATED, exifDateTime)).toEqual({ date: '2022-03-14', time: '10:15:00' });
});

test.each([
    '',
    '0000:00:00 00:00:00',
    '    :  :     :  :  ',
    '2023:02:29 10:00:00',
    '1970:01:01 00:00:00',
])('the EXIF value %j is ignored', (exifDateTime) => {
    expect(getCaptureDate(UNDATED, exifDateTime).date).toBe('2025-09-01');
});

test.each([0, -1, 5 * 3_600_000, Date.UTC(1904, 0, 1), Number.NaN, 8.7e15, -6.2e13])(
    'the instant %d counts as missing',
    (creationTime) => {
        expect(getCaptureDate({ ...UNDATED, creationTime }, null).date).toBe('2025-09-01');
    }
);

test.each([
    ['2024:04:10 13:00:00', '2024-04-10'],
    ['2024:04:10 13:00:01', '2024-04-09'],
])('EXIF %s applies only up to 14 hours ahead of the instant', (exifDateTime, expectedDate) => {
    const asset = { ...UNDATED, creationTime: Date.parse('2024-04-09T23:00:00.900Z') };

    expect(getCaptureDate(asset, exifDateTime).date).toBe(expectedDate);
});

test.each([
    ['2024:04:08 23:00:00', '2024-04-08'],
    ['2024:04:08 22:59:59', '2024-04-09'],
])('EXIF %s applies only up to 12 hours behind the instant', (exifDateTime, expectedDate) => {
    const asset = { ...UNDATED, creationTime: Date.parse('2024-04-09T11:00:00.900Z') };

    expect(getCaptureDate(asset, exifDateTime).date).toBe(expectedDate);
});

test('EXIF outranks the file name', () => {
    const asset = { ...UNDATED, filename: 'IMG_20220314.jpg' };

    expect(getCaptureDate(asset, '2015:06:01 08:00:00').date).toBe('2015-06-01');
});

test('the instant outranks the file name', () => {
    const asset = {
        ...UNDATED,
        filename: 'IMG_20220314.jpg',
        creationTime: Date.parse('2019-07-04T16:00Z'),
    };

    expect(getCaptureDate(asset, null).date).toBe('2019-07-04');
});

test('any input gives a well-formed date or null', () => {
    const instant = fc.option(fc.oneof(fc.double(), fc.integer({ min: -5e12, max: 5e12 })));
    const text = fc.option(fc.stringMatching(/^[0-9:_ -]{0,20}$/));
    const asset = fc.record({ creationTime: instant, modificationTime: instant, filename: text });

    fc.assert(
        fc.property(asset, text, (fields, exifDateTime) => {
            const capture = getCaptureDate(fields, exifDateTime);
            return capture === null || /^\d{4}-\d\d-\d\d$/.test(capture.date);
        })
    );
});
