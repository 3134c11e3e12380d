import { createFakeAsset } from '@/dev/fakes/library/fake-asset';

/** `takenAt` is an ISO date-time; without an offset it is in the device's time zone. */
export function buildAsset(id, takenAt, fields = {}) {
    return createFakeAsset({ id, creationTime: new Date(takenAt).getTime(), ...fields });
}

/** Builds photos `<date>-1` to `<date>-<count>`, one second apart from noon on `date`. */
export function buildAssets(date, count, fields = {}) {
    const noon = new Date(`${date}T12:00`).getTime();
    return Array.from({ length: count }, (_, index) =>
        buildAsset(`${date}-${index + 1}`, noon + index * 1000, fields)
    );
}
