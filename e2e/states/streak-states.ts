import { openDrawerScreen, pressButton } from '../fixtures';

const openStreak = (page) => openDrawerScreen(page, 'Streak');

export const streakStates = [
    { name: 'permission-first-launch', scenario: 'first-launch' },
    { name: 'permission-denied', scenario: 'permission-denied' },
    { name: 'permission-limited', scenario: 'permission-limited' },
    { name: 'streak-empty', scenario: 'default', prepare: openStreak },
    { name: 'streak-running', scenario: 'streak-history', prepare: openStreak },
    {
        name: 'streak-previous-month',
        scenario: 'streak-history',
        async prepare(page) {
            await openStreak(page);
            await pressButton(page, 'Previous month');
        },
    },
    { name: 'streak-error', scenario: 'view-log-error', prepare: openStreak },
    {
        name: 'picker-date',
        scenario: 'default',
        prepare: (page) => pressButton(page, /choose another date$/),
    },
];
