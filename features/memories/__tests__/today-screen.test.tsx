import { screen, within } from '@testing-library/react-native';
import { createFakeDevice } from '@/dev/fakes/fake-device';
import { createFakeAsset } from '@/dev/fakes/library/fake-asset';
import { createFakePhotoLibrary } from '@/dev/fakes/library/fake-photo-library';
import { buildAsset, buildAssets } from '@/test/assets';
import {
    advanceTime,
    pressButton,
    renderApp,
    returnToForeground,
    updateDevice,
} from '@/test/render-app';
import { openTestDatabase } from '@/test/test-database';
import { setTimeZone } from '@/test/time-zone';
import { expectStreak, getSectionTitles } from './today-helpers';

const EMPTY_TITLE = 'No memories on this date yet';
const ERROR_TITLE = 'Couldn’t load your memories';

test('acceptance check 1: three photos from two years ago form one grid3 section', async () => {
    await renderApp({ state: { assets: buildAssets('2025-01-10', 3) } });

    expect(getSectionTitles()).toEqual(['2 years ago']);
    expect(within(screen.getByTestId('collage-grid3')).getAllByRole('button')).toHaveLength(3);
});

test('sections are listed newest first', async () => {
    await renderApp({
        state: { assets: [...buildAssets('2020-01-10', 1), ...buildAssets('2026-01-10', 1)] },
    });

    expect(getSectionTitles()).toEqual(['1 year ago', '7 years ago']);
});

test.each([
    ['Photo', {}],
    ['Video', { mediaType: 'video' }],
    ['Live photo', { subtypes: ['livePhoto'] }],
])('a tile is labelled "%s" with its age and position', async (kind, fields) => {
    await renderApp({ state: { assets: buildAssets('2024-01-10', 3, fields) } });

    expect(screen.getByRole('button', { name: `${kind}, 3 years ago, 2 of 3` })).toBeOnTheScreen();
});

test('the "+k" tile opens the first item not shown', async () => {
    const assets = ['09:00:00', '09:00:01', '09:00:02', '12:00', '15:00', '20:00'].map((time) =>
        buildAsset(time, `2025-01-10T${time}`)
    );
    await renderApp({ state: { assets } });

    await pressButton('2 more memories, 2 years ago');

    expect(screen.getByText('2 of 6')).toBeOnTheScreen();
});

test('a skeleton is shown while the day loads', async () => {
    await renderApp({ state: { isLibraryStalled: true } });

    expect(screen.getByRole('progressbar', { name: 'Loading memories' })).toBeOnTheScreen();
});

describe('refresh', () => {
    const assets = [...buildAssets('2025-01-10', 1), ...buildAssets('2020-01-11', 1)];

    test('the next day is shown at local midnight', async () => {
        await renderApp({ now: '2027-01-10T23:59:30', state: { assets } });

        await advanceTime(60_000);

        expect(getSectionTitles()).toEqual(['7 years ago']);
    });

    test('a change of time zone is followed on return to the foreground', async () => {
        await renderApp({ now: '2027-01-10T22:00', state: { assets } });

        setTimeZone('Europe/Berlin');
        await returnToForeground();

        expect(getSectionTitles()).toEqual(['7 years ago']);
    });

    test('a change without a library event is found on return to the foreground', async () => {
        const { device } = await renderApp({ state: { assets: [...assets] } });

        device.getState().assets.push(...buildAssets('2026-01-10', 1));
        await returnToForeground();

        expect(getSectionTitles()).toEqual(['1 year ago', '2 years ago']);
    });

    test('a deleted asset is dropped without a message', async () => {
        const { device } = await renderApp({
            state: { assets: [...assets, ...buildAssets('2026-01-10', 1)] },
        });

        await updateDevice(device, { assets });

        expect(getSectionTitles()).toEqual(['2 years ago']);
        expect(screen.queryByRole('alert')).toBeNull();
    });

    test('a slow load ends while library events keep arriving', async () => {
        const device = createFakeDevice({ assets });
        const photoLibrary = createFakePhotoLibrary(device);
        const { queryAssets } = photoLibrary;
        photoLibrary.queryAssets = (query) =>
            new Promise((resolve) => setTimeout(resolve, 1000, queryAssets(query)));
        await renderApp({ device, services: { photoLibrary } });

        for (let eventCount = 0; eventCount < 5; eventCount++) {
            await updateDevice(device, { assets: [...assets] });
        }

        expect(getSectionTitles()).toEqual(['2 years ago']);
    });

    test('an undated photo appears once the background scan has found it', async () => {
        await renderApp({
            state: {
                assets: [createFakeAsset({ id: 'undated', filename: 'IMG-20220110-WA0003.jpg' })],
            },
        });

        expect(getSectionTitles()).toEqual(['5 years ago']);
    });

    test('tomorrow’s EXIF is read ahead', async () => {
        const { database } = await renderApp({
            state: { assets: [buildAsset('tomorrow', '2020-01-11T20:00')] },
        });

        expect(await database.getAllAsync('SELECT asset_id FROM exif_dates', [])).toEqual([
            { asset_id: 'tomorrow' },
        ]);
    });

    test('access that is revoked before a load leads to Permission, not to an empty day', async () => {
        const { device, database } = await renderApp({ state: { assets } });

        await updateDevice(device, { photoAccess: 'denied', assets: [] });

        expect(screen.getByRole('button', { name: 'Open Settings' })).toBeOnTheScreen();
        expect(await database.getAllAsync('SELECT * FROM view_log', [])).toEqual([]);
    });
});

describe('an empty day', () => {
    const assets = [...buildAssets('2027-01-04', 1), ...buildAssets('2021-01-19', 2)];

    test('counts as a visit', async () => {
        await renderApp({ state: { assets } });

        expect(screen.getByText(EMPTY_TITLE)).toBeOnTheScreen();
        expectStreak('1 day');
    });

    test('opens the nearest later day', async () => {
        await renderApp({ state: { assets } });

        await pressButton('Later: January 19, 2 memories');

        expect(getSectionTitles()).toEqual(['6 years ago']);
    });

    test('opens a date from the picker, with this year’s items', async () => {
        await renderApp({ state: { assets } });

        await pressButton('Choose a date');
        await pressButton('January 4, 2027');
        await pressButton('Done');

        expect(getSectionTitles()).toEqual(['This year']);
    });
});

describe('errors', () => {
    test('a library error is no visit', async () => {
        await renderApp({ state: { isLibraryFailing: true } });

        expect(screen.getByText(ERROR_TITLE)).toBeOnTheScreen();
        expectStreak('0 days');
    });

    test('Retry loads the day after a library error', async () => {
        const device = createFakeDevice({
            assets: buildAssets('2025-01-10', 1),
            isLibraryFailing: true,
        });
        await renderApp({ device });

        await updateDevice(device, { isLibraryFailing: false });
        await pressButton('Retry');

        expect(getSectionTitles()).toEqual(['2 years ago']);
    });

    test('no memory is shown while the hidden memories cannot be read', async () => {
        const database = await openTestDatabase();
        database.failurePattern = /hidden/;

        await renderApp({ database, state: { assets: buildAssets('2025-01-10', 1) } });

        expect(screen.getByText(ERROR_TITLE)).toBeOnTheScreen();
    });

    test('Retry saves a visit that could not be written', async () => {
        const database = await openTestDatabase();
        database.failurePattern = /INSERT/;
        await renderApp({ database });

        database.failurePattern = null;
        await pressButton('Retry');

        expectStreak('1 day');
    });
});
