import { screen } from '@testing-library/react-native';
import { addLocalDays } from '@/lib/dates/local-date';
import { buildAssets } from '@/test/assets';
import { pressButton, renderApp } from '@/test/render-app';
import { openTestDatabase } from '@/test/test-database';
import { insertVisits } from '@/test/visits';

export const TODAY = '2027-01-10';

/** Returns `dayCount` consecutive dates that end on `lastDate`. */
export function listRunDates(dayCount, lastDate) {
    return Array.from({ length: dayCount }, (_, index) => addLocalDays(lastDate, -index));
}

export async function openDatabaseWithVisits(localDates) {
    const database = await openTestDatabase();
    await insertVisits(database, localDates);
    return database;
}

/** Renders the app on `TODAY` with two photos from three years ago. */
export function renderWithMemories(database, options = {}) {
    return renderApp({ database, state: { assets: buildAssets('2024-01-10', 2) }, ...options });
}

export async function viewPhoto(position) {
    await pressButton(`Photo, 3 years ago, ${position} of 2`);
    await pressButton('Close');
}

export function getStreakChip(label) {
    return screen.getByRole('button', { name: `Streak, ${label}` });
}
