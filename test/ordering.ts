import { fireEvent, screen } from '@testing-library/react-native';
import { buildAsset } from './assets';
import { pressButton, pressElement, renderApp } from './render-app';

/** At this size a 4032×3024 photo is drawn at exactly 0.1 points per pixel, from (24, 48.8). */
const CANVAS_LAYOUT = { x: 0, y: 0, width: 451.2, height: 400 };

/** Renders the app with one 4032×3024 photo, and opens the Viewer's menu for it. */
export async function openViewerMenu({ photo = {}, state = {}, ...options } = {}) {
    const assets = [buildAsset('photo', '2025-01-10T12:00', photo)];
    const app = await renderApp({ state: { assets, ...state }, ...options });
    await pressButton(/2 years ago, 1 of 1$/);
    await pressButton('More options');
    return app;
}

export async function openSizeScreen(options) {
    const app = await openViewerMenu(options);
    await pressButton('Order a Puzzle');
    return app;
}

export function getSizeOption(pieces) {
    return screen.getByRole('radio', { name: new RegExp(`^${pieces} pieces`) });
}

export function getFrame() {
    return screen.getByRole('adjustable', { name: 'Frame' });
}

export async function openFramingScreen({ pieces = 500, ...options } = {}) {
    const app = await openSizeScreen(options);
    await pressElement(getSizeOption(pieces));
    await pressButton('Next');
    fireEvent(getFrame(), 'layout', { nativeEvent: { layout: CANVAS_LAYOUT } });
    return app;
}

export async function openReviewScreen(options) {
    const app = await openFramingScreen(options);
    await pressButton('Next');
    return app;
}

export async function readOrderStatuses(database) {
    const rows = await database.getAllAsync('SELECT status FROM puzzle_orders', []);
    return rows.map(({ status }) => status);
}

export function countCalls(device, call) {
    return device.getState().orderCalls.filter((name) => name === call).length;
}
