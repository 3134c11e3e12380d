import { pressButton } from '../fixtures';

export const memoriesStates = [
    { name: 'today', scenario: 'default' },
    { name: 'drawer', scenario: 'default', prepare: (page) => pressButton(page, 'Open menu') },
];
