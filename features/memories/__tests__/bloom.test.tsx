import { fireEvent, screen } from '@testing-library/react-native';
import { AccessibilityInfo, ScrollView } from 'react-native';
import { buildAssets } from '@/test/assets';
import { advanceTime, pressButton, renderApp } from '@/test/render-app';
import { BLOOM_DURATION_MS } from '../hooks/use-bloom';

const ROW_HEIGHT = 300;

function buildSections(sectionCount) {
    return Array.from({ length: sectionCount }, (_, index) =>
        buildAssets(`${2026 - index}-01-10`, 1)
    ).flat();
}

async function scrollToRow(rowIndex) {
    fireEvent.scroll(
        screen.UNSAFE_getAllByType(ScrollView).find(({ props }) => props.onScroll),
        {
            nativeEvent: {
                contentOffset: { x: 0, y: rowIndex * ROW_HEIGHT },
                contentSize: { width: 390, height: 10 * ROW_HEIGHT },
                layoutMeasurement: { width: 390, height: 844 },
            },
        }
    );
    await advanceTime();
}

async function viewFirstItem() {
    await pressButton('Photo, 1 year ago, 1 of 1');
    await pressButton('Close');
}

function getBloomCount(device) {
    return device.getState().playedHaptics.filter((effect) => effect === 'success').length;
}

function getCaption() {
    return screen.getByTestId('bloom-caption');
}

test('acceptance check 6: viewing an item and reaching the end plays the bloom once', async () => {
    const { device } = await renderApp({ state: { assets: buildSections(2) } });

    await viewFirstItem();
    await scrollToRow(1);
    expect(getCaption()).toHaveAnimatedStyle({ opacity: 0 });
    await advanceTime(BLOOM_DURATION_MS);
    await viewFirstItem();

    expect(screen.getByRole('img', { name: 'A flower in bloom' })).toBeOnTheScreen();
    expect(getCaption()).toHaveAnimatedStyle({ opacity: 1 });
    expect(getBloomCount(device)).toBe(1);
});

test('acceptance check 6: with reduce motion, the open flower appears without growing', async () => {
    await renderApp({ isMotionReduced: true, state: { assets: buildSections(2) } });

    await viewFirstItem();
    await scrollToRow(1);

    expect(screen.getByRole('img', { name: 'A flower in bloom' })).toBeOnTheScreen();
    expect(getCaption()).toHaveAnimatedStyle({ opacity: 1 });
});

test('reaching the end without viewing an item leaves the seed', async () => {
    await renderApp({ state: { assets: buildSections(1) } });

    expect(screen.getByRole('img', { name: 'A seed' })).toBeOnTheScreen();
});

test('viewing an item without reaching the end does not complete the day', async () => {
    const { database } = await renderApp({ state: { assets: buildSections(8) } });

    await viewFirstItem();

    expect(await database.getAllAsync('SELECT completed_at FROM view_log', [])).toEqual([
        { completed_at: null },
    ]);
});

test('the end may be reached before the item is viewed', async () => {
    const { database } = await renderApp({ state: { assets: buildSections(8) } });

    await scrollToRow(6);
    await scrollToRow(0);
    await viewFirstItem();

    expect(await database.getAllAsync('SELECT completed_at FROM view_log', [])).not.toEqual([
        { completed_at: null },
    ]);
});

test('the bloom waits until the Viewer is closed', async () => {
    const { device } = await renderApp({ state: { assets: buildSections(1) } });

    await pressButton('Photo, 1 year ago, 1 of 1');

    expect(getBloomCount(device)).toBe(0);
});

test('the bloom is announced to screen readers', async () => {
    await renderApp({ state: { assets: buildSections(1) } });

    await viewFirstItem();

    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith(
        'That’s today, in full bloom'
    );
});

test('after a restart the flower is open and does not play again', async () => {
    const { device, database, unmount } = await renderApp({ state: { assets: buildSections(1) } });
    await viewFirstItem();
    unmount();

    await renderApp({ device, database });

    expect(screen.getByRole('img', { name: 'A flower in bloom' })).toBeOnTheScreen();
    expect(getBloomCount(device)).toBe(1);
});

test('the caption gives the streak and tomorrow’s count', async () => {
    await renderApp({ state: { assets: [...buildSections(1), ...buildAssets('2020-01-11', 6)] } });

    await viewFirstItem();

    expect(screen.getByText('1 day in a row · 6 memories wait tomorrow')).toBeOnTheScreen();
});
