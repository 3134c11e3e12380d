import { type LocalDate, toLocalDate } from '@/lib/dates/local-date';
import type { LibraryAsset } from '@/lib/services/photo-library';

const HOUR_MS = 3_600_000;
export const MIN_UTC_OFFSET_MS = -12 * HOUR_MS;
export const MAX_UTC_OFFSET_MS = 14 * HOUR_MS;
export const MIN_INSTANT = Date.UTC(1826, 0, 1);
export const MAX_INSTANT = Date.UTC(2100, 0, 1);

/** A missing date is often stored as zero in the Unix or QuickTime epoch, in some time zone. */
const EPOCH_INSTANTS = [0, Date.UTC(1904, 0, 1)];

const EXIF_PATTERN = /^\s*(\d{4})\D(\d\d)\D(\d\d)\D(\d\d):(\d\d)(?::(\d\d))?/;
/** Matches IMG-20220314-WA0003, PXL_20220314_101500123, "2022-03-14 at 10.15.00" and the like. */
const FILENAME_PATTERN =
    /(?<!\d)((?:19|20)\d\d)(?=\d{4}|[-_.]\d\d[-_.])[-_.]?(\d\d)[-_.]?(\d\d)(?:(?:[-_ T]| at )?([01]\d|2[0-3])[-_.]?([0-5]\d)[-_.]?([0-5]\d)|(?!\d))/g;
/** Facebook, WeChat and some cameras name a file after its instant in epoch milliseconds. */
const EPOCH_FILENAME_PATTERN = /^(?:FB_IMG_|mmexport)?(1[2-9]\d{11})\./;

export interface CaptureDate {
    date: LocalDate;
    /** `HH:mm:ss`, or null when the source holds only a date. */
    time: string | null;
}

type DateSources = Pick<LibraryAsset, 'creationTime' | 'modificationTime' | 'filename'>;

/** Returns the epoch that `instant` stands for in some time zone, if there is one. */
export function findNearbyEpoch(instant: number): number | undefined {
    return EPOCH_INSTANTS.find((epoch) => Math.abs(instant - epoch) <= MAX_UTC_OFFSET_MS);
}

export function isPlausibleInstant(instant: number | null): instant is number {
    return (
        instant !== null &&
        instant >= MIN_INSTANT &&
        instant < MAX_INSTANT &&
        findNearbyEpoch(instant) === undefined
    );
}

function readAsUtc({ date, time }: CaptureDate): number {
    return Date.parse(`${date}T${time ?? '00:00:00'}Z`);
}

/** Converts a match of (year, month, day, hour, minute, second), or returns null if impossible. */
function parseMatch(match: RegExpMatchArray | null): CaptureDate | null {
    if (!match) return null;
    const [, year, month, day, hour, minute, second = '00'] = match;
    const captureDate = {
        date: `${year}-${month}-${day}`,
        time: hour ? `${hour}:${minute}:${second}` : null,
    };
    const instant = readAsUtc(captureDate);
    // Date.parse turns February 30 into a day of March.
    const isValid = isPlausibleInstant(instant) && new Date(instant).getUTCDate() === Number(day);
    return isValid ? captureDate : null;
}

function getDateFromInstant(instant: number | null): CaptureDate | null {
    if (!isPlausibleInstant(instant)) return null;
    const localTime = new Date(instant);
    const time = [localTime.getHours(), localTime.getMinutes(), localTime.getSeconds()]
        .map((part) => String(part).padStart(2, '0'))
        .join(':');
    return { date: toLocalDate(localTime), time };
}

/** EXIF that is further from the instant than any UTC offset means the user corrected the date. */
function getDateFromExif(exifDateTime: string | null, instant: number | null): CaptureDate | null {
    const exifDate = parseMatch(EXIF_PATTERN.exec(exifDateTime ?? ''));
    if (!exifDate || !isPlausibleInstant(instant)) return exifDate;
    const offsetMs = readAsUtc(exifDate) - Math.floor(instant / 1000) * 1000;
    return offsetMs >= MIN_UTC_OFFSET_MS && offsetMs <= MAX_UTC_OFFSET_MS ? exifDate : null;
}

function getDateFromFilename(filename: string): CaptureDate | null {
    const epochDigits = EPOCH_FILENAME_PATTERN.exec(filename)?.[1];
    if (epochDigits) return getDateFromInstant(Number(epochDigits));
    return [...filename.matchAll(FILENAME_PATTERN)].map(parseMatch).find(Boolean) ?? null;
}

/** Returns the local capture date from the first source that applies, or null if none does. */
export function getCaptureDate(
    asset: DateSources,
    exifDateTime: string | null
): CaptureDate | null {
    return (
        getDateFromExif(exifDateTime, asset.creationTime) ??
        getDateFromInstant(asset.creationTime) ??
        getDateFromFilename(asset.filename ?? '') ??
        getDateFromInstant(asset.modificationTime)
    );
}
