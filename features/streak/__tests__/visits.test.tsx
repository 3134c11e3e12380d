import { screen } from '@testing-library/react-native';
import {
    advanceTime,
    openDrawerScreen,
    pressButton,
    renderApp,
    returnToForeground,
} from '@/test/render-app';
import { setTimeZone } from '@/test/time-zone';
import {
    getStreakChip,
    listRunDates,
    openDatabaseWithVisits,
    renderWithMemories,
    viewPhoto,
} from './streak-fixture';

const openDatabaseWithRunningStreak = () => openDatabaseWithVisits(listRunDates(4, '2027-01-09'));

test('acceptance check 4: viewing an item the day after a streak of 4 makes it 5, once', async () => {
    await renderWithMemories(await openDatabaseWithRunningStreak());

    await viewPhoto(1);
    expect(getStreakChip('5 days')).toBeOnTheScreen();

    await viewPhoto(2);
    expect(getStreakChip('5 days')).toBeOnTheScreen();
});

test('acceptance check 5: a visit 3 days after a streak of 4 makes it 1 and keeps longest at 4', async () => {
    await renderWithMemories(await openDatabaseWithVisits(listRunDates(4, '2027-01-07')));

    await viewPhoto(1);
    await openDrawerScreen('Streak');

    expect(screen.getByLabelText('Current streak: 1 day')).toBeOnTheScreen();
    expect(screen.getByLabelText('Longest streak: 4 days')).toBeOnTheScreen();
});

test('opening Today without viewing an item is not a visit', async () => {
    await renderWithMemories(await openDatabaseWithRunningStreak());

    expect(getStreakChip('4 days')).toBeOnTheScreen();
});

test('the empty state is a visit', async () => {
    await renderApp({ database: await openDatabaseWithRunningStreak() });

    expect(getStreakChip('5 days')).toBeOnTheScreen();
});

test('a visit survives a restart', async () => {
    const { database, unmount } = await renderWithMemories(await openDatabaseWithRunningStreak());
    await viewPhoto(1);
    unmount();

    await renderWithMemories(database);

    expect(getStreakChip('5 days')).toBeOnTheScreen();
});

test('the streak ends at the midnight that closes a missed day', async () => {
    await renderWithMemories(await openDatabaseWithRunningStreak(), {
        now: '2027-01-10T23:59',
    });
    await openDrawerScreen('Streak');
    expect(screen.getByLabelText('Current streak: 4 days')).toBeOnTheScreen();

    await advanceTime(120_000);

    expect(screen.getByLabelText('Current streak: 0 days')).toBeOnTheScreen();
});

test('a visit in Honolulu on the date before the last visit in Tokyo changes nothing', async () => {
    setTimeZone('Asia/Tokyo');
    const database = await openDatabaseWithVisits(listRunDates(3, '2027-03-09'));
    await renderApp({ database, now: '2027-03-10T08:00' });

    setTimeZone('Pacific/Honolulu');
    jest.setSystemTime(new Date('2027-03-09T21:00'));
    await returnToForeground();

    expect(screen.getByText('March 9')).toBeOnTheScreen();
    expect(getStreakChip('4 days')).toBeOnTheScreen();
});

test('a visit in Sydney two dates after the last visit in Los Angeles continues the streak', async () => {
    setTimeZone('America/Los_Angeles');
    const database = await openDatabaseWithVisits(listRunDates(3, '2027-05-31'));
    await renderApp({ database, now: '2027-06-01T21:00' });

    setTimeZone('Australia/Sydney');
    jest.setSystemTime(new Date('2027-06-03T08:00'));
    await returnToForeground();

    expect(getStreakChip('5 days')).toBeOnTheScreen();
});

describe('while the database rejects writes', () => {
    async function viewPhotoWithFailingWrite(options = {}) {
        const database = await openDatabaseWithRunningStreak();
        await renderWithMemories(database, options);
        database.failurePattern = /INSERT INTO view_log/;
        await viewPhoto(1);
        return database;
    }

    test('Today shows an error and the visit does not count', async () => {
        await viewPhotoWithFailingWrite();

        expect(screen.getByRole('alert')).toBeOnTheScreen();
        expect(getStreakChip('4 days')).toBeOnTheScreen();
    });

    test('Retry saves the visit once the fault ends', async () => {
        const database = await viewPhotoWithFailingWrite();
        await pressButton('Retry');
        database.failurePattern = null;

        await pressButton('Retry');

        expect(screen.queryByRole('alert')).not.toBeOnTheScreen();
        expect(getStreakChip('5 days')).toBeOnTheScreen();
    });

    test('the next write also saves the failed one', async () => {
        const database = await viewPhotoWithFailingWrite();
        database.failurePattern = null;

        await viewPhoto(2);

        const row = await database.getFirstAsync(
            "SELECT viewed_asset_ids FROM view_log WHERE local_date = '2027-01-10'",
            []
        );
        expect(JSON.parse(row.viewed_asset_ids)).toEqual(['2024-01-10-1', '2024-01-10-2']);
    });

    test('a retry after midnight saves the visit on its own date', async () => {
        const database = await viewPhotoWithFailingWrite({ now: '2027-01-10T23:59' });
        await advanceTime(120_000);
        database.failurePattern = null;

        await pressButton('Retry');

        // January 11 has no memories, so it is a visit as well.
        expect(getStreakChip('6 days')).toBeOnTheScreen();
    });
});
