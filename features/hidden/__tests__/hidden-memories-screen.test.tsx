import { screen } from '@testing-library/react-native';
import { Image } from 'expo-image';
import { Button } from '@/components/button';
import { buildAssets } from '@/test/assets';
import { openDrawerScreen, pressButton, renderApp, updateDevice } from '@/test/render-app';
import { openTestDatabase } from '@/test/test-database';
import { insertHiddenEntry, listHiddenEntries } from '../hidden-repository';

const ASSETS = buildAssets('2025-01-10', 2);
const ITEM_ENTRY = { assetId: ASSETS[0].id, startDate: '2025-01-10', endDate: '2025-01-10' };
const RANGE_ENTRY = { assetId: null, startDate: '2025-01-08', endDate: '2025-01-12' };
const PICKER_DATES = { 'First day to hide': '2025-01-08', 'Last day to hide': '2025-01-12' };

function OneTapPicker({ title, onConfirm }) {
    return (
        <Button label={title} onPress={() => onConfirm(new Date(`${PICKER_DATES[title]}T12:00`))} />
    );
}

async function openHiddenMemories({ entries = [], failurePattern = null } = {}) {
    const database = await openTestDatabase();
    for (const entry of entries) await insertHiddenEntry(database, entry);
    const services = { DateTimePicker: OneTapPicker };
    const app = await renderApp({ database, services, state: { assets: ASSETS } });
    await openDrawerScreen('Settings');
    database.failurePattern = failurePattern;
    await pressButton(/^Hidden memories/);
    return app;
}

async function hideRange() {
    await pressButton(/^From/);
    await pressButton('First day to hide');
    await pressButton(/^To/);
    await pressButton('Last day to hide');
    await pressButton('Hide these dates');
}

async function listTodayTiles() {
    await pressButton('Back');
    await openDrawerScreen('Today');
    return screen.queryAllByRole('button', { name: /^Photo, / });
}

function getBlurRadius(buttonName) {
    return screen.getByRole('button', { name: buttonName }).findByType(Image).props.blurRadius;
}

test('without entries the screen says how to hide a memory', async () => {
    await openHiddenMemories();

    expect(screen.getByRole('heading', { name: 'Nothing is hidden' })).toBeOnTheScreen();
});

test('an added range is listed with its length', async () => {
    await openHiddenMemories();

    await hideRange();

    expect(screen.getByText('Jan 8 – Jan 12, 2025')).toBeOnTheScreen();
    expect(screen.getByText('5 days')).toBeOnTheScreen();
});

test('an added range removes its items from Today', async () => {
    await openHiddenMemories();

    await hideRange();

    expect(await listTodayTiles()).toHaveLength(0);
});

test.each([
    ['item', ITEM_ENTRY],
    ['range', RANGE_ENTRY],
])('a restored %s returns to Today', async (_name, entry) => {
    await openHiddenMemories({ entries: [entry] });

    await pressButton(/^Restore: /);

    expect(await listTodayTiles()).toHaveLength(2);
});

test('a thumbnail is blurred until it is tapped', async () => {
    await openHiddenMemories({ entries: [ITEM_ENTRY] });
    expect(getBlurRadius('Show preview')).toBeGreaterThan(0);

    await pressButton('Show preview');

    expect(getBlurRadius('Blur preview')).toBe(0);
});

test('an item inside a hidden range says so', async () => {
    await openHiddenMemories({ entries: [ITEM_ENTRY, RANGE_ENTRY] });

    expect(screen.getByText('Also in a hidden date range')).toBeOnTheScreen();
});

test('an asset that is deleted while the screen is open loses its thumbnail', async () => {
    const { device } = await openHiddenMemories({ entries: [ITEM_ENTRY] });

    await updateDevice(device, { assets: [] });

    expect(screen.getByText('Not in your library')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Show preview' })).toBeNull();
});

test('a range that failed to save is saved on Retry', async () => {
    const { database } = await openHiddenMemories({ failurePattern: /INSERT INTO hidden/ });
    await hideRange();
    expect(screen.getByRole('alert')).toHaveTextContent('Couldn’t hide that.');
    database.failurePattern = null;

    await pressButton('Retry');

    expect(await listHiddenEntries(database)).toEqual([RANGE_ENTRY]);
});

test('a failed restore keeps the entry and says so', async () => {
    await openHiddenMemories({ entries: [ITEM_ENTRY], failurePattern: /DELETE FROM hidden/ });

    await pressButton(/^Restore: /);

    expect(screen.getByRole('alert')).toHaveTextContent('Couldn’t restore that.');
    expect(screen.getByRole('button', { name: /^Restore: / })).toBeOnTheScreen();
});

test('a list that failed to load is shown on Retry', async () => {
    const { database } = await openHiddenMemories({
        entries: [RANGE_ENTRY],
        failurePattern: /FROM hidden_memories/,
    });
    database.failurePattern = null;

    await pressButton('Retry');

    expect(screen.getByText('5 days')).toBeOnTheScreen();
});
