import { screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';
import { buildAssets } from '@/test/assets';
import { openDrawerScreen, pressButton, renderApp } from '@/test/render-app';
import { createVisit } from '../streak-rules';
import { saveCompletion, saveVisit } from '../view-log-repository';
import { listRunDates, openDatabaseWithVisits, renderWithMemories, TODAY } from './streak-fixture';

async function renderStreak(database, options = {}) {
    const app = await renderWithMemories(database, options);
    await openDrawerScreen('Streak');
    return app;
}

async function insertCompletedDay(database, date) {
    const visit = createVisit(new Date(`${date}T09:00`));
    await saveVisit(database, visit, 'viewed');
    await saveCompletion(database, date, visit.visitedAt);
}

const getButton = (name) => screen.getByRole('button', { name });

test('shows the current and the longest streak', async () => {
    const dates = [...listRunDates(7, '2026-12-01'), ...listRunDates(2, '2027-01-09')];

    await renderStreak(await openDatabaseWithVisits(dates));

    expect(screen.getByLabelText('Current streak: 2 days')).toBeOnTheScreen();
    expect(screen.getByLabelText('Longest streak: 7 days')).toBeOnTheScreen();
});

test('the calendar distinguishes completed, visited and missed days', async () => {
    const database = await openDatabaseWithVisits(['2027-01-05']);
    await insertCompletedDay(database, '2027-01-04');

    await renderStreak(database);

    expect(getButton('January 4, 2027, saw every year')).toBeOnTheScreen();
    expect(getButton('January 5, 2027, visited')).toBeOnTheScreen();
    expect(getButton('January 6, 2027')).toBeOnTheScreen();
});

test('"Previous month" shows the visits of that month', async () => {
    await renderStreak(await openDatabaseWithVisits(['2026-12-31']));

    await pressButton('Previous month');

    expect(screen.getByRole('heading', { name: 'December 2026' })).toBeOnTheScreen();
    expect(getButton('December 31, 2026, visited')).toBeOnTheScreen();
});

test('a change of month is announced to screen readers', async () => {
    await renderStreak(await openDatabaseWithVisits([]));

    await pressButton('Previous month');

    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith('December 2026');
});

test('future days and months are disabled', async () => {
    await renderStreak(await openDatabaseWithVisits([]));

    expect(getButton('January 11, 2027')).toBeDisabled();
    expect(getButton('Next month')).toBeDisabled();
});

test('a day opens the memories of its date', async () => {
    const assets = [...buildAssets('2024-01-10', 2), ...buildAssets('2022-01-04', 1)];
    await renderStreak(await openDatabaseWithVisits([]), { state: { assets } });

    await pressButton('January 4, 2027');

    expect(getButton('Photo, 5 years ago, 1 of 1')).toBeOnTheScreen();
});

test('before the visit, "See today" leads to the memories that keep the streak', async () => {
    await renderStreak(await openDatabaseWithVisits(['2027-01-09']));
    expect(screen.getByText('Open a memory today to keep it going.')).toBeOnTheScreen();

    await pressButton('See today');

    expect(getButton('Photo, 3 years ago, 1 of 2')).toBeOnTheScreen();
});

test('a completed day has no remaining step', async () => {
    const database = await openDatabaseWithVisits([]);
    await insertCompletedDay(database, TODAY);

    await renderStreak(database);

    expect(screen.getByText('Today counts. See you tomorrow.')).toBeOnTheScreen();
});

test('an empty day promises no flower', async () => {
    await renderApp();

    await openDrawerScreen('Streak');

    expect(screen.getByText('Today counts. See you tomorrow.')).toBeOnTheScreen();
});

test('a failed read shows an error, and Retry shows the streak', async () => {
    const database = await openDatabaseWithVisits(['2027-01-09']);
    database.failurePattern = /FROM view_log/;
    await renderStreak(database);
    expect(screen.getByRole('heading', { name: 'Couldn’t load your streak' })).toBeOnTheScreen();
    database.failurePattern = null;

    await pressButton('Retry');

    expect(screen.getByLabelText('Current streak: 1 day')).toBeOnTheScreen();
});

test('a failed read of another month shows an error beside the streak', async () => {
    const { database } = await renderStreak(await openDatabaseWithVisits(['2027-01-09']));
    database.failurePattern = /FROM view_log/;

    await pressButton('Previous month');

    expect(screen.getByText('Couldn’t update your streak.')).toBeOnTheScreen();
    expect(screen.getByLabelText('Current streak: 1 day')).toBeOnTheScreen();
});

test('ten years of visits mount as many views as one year', async () => {
    async function countViews(dayCount) {
        const database = await openDatabaseWithVisits(listRunDates(dayCount, '2027-01-09'));
        const { unmount } = await renderStreak(database);
        const viewCount = screen.root.findAll(({ type }) => typeof type === 'string').length;
        unmount();
        return viewCount;
    }

    expect(await countViews(3650)).toBe(await countViews(365));
});
