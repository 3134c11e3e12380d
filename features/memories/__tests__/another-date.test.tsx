import { screen } from '@testing-library/react-native';
import { buildAssets } from '@/test/assets';
import { pressButton, renderApp, returnToForeground, updateDevice } from '@/test/render-app';
import { expectStreak, getSectionTitles } from './today-helpers';

async function pickJanuary(day) {
    await pressButton('January 10, choose another date');
    await pressButton(`January ${day}, 2027`);
    await pressButton('Done');
}

async function openJanuary(day) {
    const app = await renderApp({
        state: { assets: [...buildAssets('2025-01-10', 1), ...buildAssets('2020-01-04', 1)] },
    });
    await pickJanuary(day);
    return app;
}

test('another date earns no visit when it is empty', async () => {
    await openJanuary(5);

    expectStreak('0 days');
});

test('another date has no bloom', async () => {
    await openJanuary(4);

    expect(screen.queryByRole('img', { name: 'A seed' })).toBeNull();
});

test('another date shows no deleted item while it loads again', async () => {
    const { device } = await openJanuary(4);
    await pressButton('Back to today');
    await updateDevice(device, { assets: [], isLibraryStalled: true });

    await pickJanuary(4);

    expect(getSectionTitles()).toEqual([]);
});

test('another date is replaced by the new day on the next morning', async () => {
    await openJanuary(4);

    jest.setSystemTime(new Date('2027-01-11T08:00'));
    await returnToForeground();

    expect(screen.getByRole('heading', { name: 'January 11' })).toBeOnTheScreen();
});

test('another date offers the way back to today', async () => {
    await openJanuary(4);

    await pressButton('Back to today');

    expect(getSectionTitles()).toEqual(['2 years ago']);
});
