import { act, fireEvent, screen } from '@testing-library/react-native';
import { Image } from 'expo-image';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import { buildAsset, buildAssets } from '@/test/assets';
import { advanceTime, pressElement, renderApp } from '@/test/render-app';

export const HIDDEN_TOO = { includeHiddenElements: true };

/** Three photos from 2 years ago and two from 5 years ago. */
export const PHOTOS = [...buildAssets('2025-01-10', 3), ...buildAssets('2022-01-10', 2)];
export const VIDEO = buildAsset('video', '2025-01-10T08:00', {
    mediaType: 'video',
    durationMs: 12_000,
    videoUri: 'file:///library/video.mov',
});
export const LIVE_PHOTO = buildAsset('live', '2025-01-10T08:00', {
    subtypes: ['livePhoto'],
    videoUri: 'file:///library/live.mov',
});

/** Renders the app and opens the first tile whose label matches `tile`. */
export async function openViewer({ tile = /, 1 of /, state = {}, ...options } = {}) {
    const app = await renderApp({ ...options, state: { assets: PHOTOS, ...state } });
    await pressElement(screen.getAllByRole('button', { name: tile })[0]);
    return app;
}

export function queryStage() {
    return screen.queryByRole('img', { name: /, [\d,]+ of [\d,]+$/ });
}

export function getCurrentLabel() {
    return queryStage().props['aria-label'];
}

export async function fireGesture(testId, event = {}, durationMs = 500) {
    const states = [State.BEGAN, State.ACTIVE, State.ACTIVE, State.END];
    act(() =>
        fireGestureHandler(
            getByGestureTestId(testId),
            states.map((state) => ({ ...event, state }))
        )
    );
    await advanceTime(durationMs);
}

export function swipeToNext() {
    return fireGesture('pager-pan', { translationX: -300, velocityX: 0 });
}

export function swipeToPrevious() {
    return fireGesture('pager-pan', { translationX: 300, velocityX: 0 });
}

export function listActionLabels() {
    return queryStage().props.accessibilityActions.map(({ label }) => label);
}

export async function runAction(actionLabel) {
    const stage = queryStage();
    const { name } = stage.props.accessibilityActions.find(({ label }) => label === actionLabel);
    fireEvent(stage, 'accessibilityAction', { nativeEvent: { actionName: name } });
    await advanceTime();
}

export function listPageImages() {
    return screen
        .getAllByTestId('media-page', HIDDEN_TOO)
        .flatMap((page) => page.findAllByType(Image));
}

/** Reports `onLoad` or `onError` for every image whose load the Viewer tracks. */
export async function reportImageResult(handlerName) {
    act(() => {
        for (const image of listPageImages()) image.props[handlerName]?.();
    });
    await advanceTime();
}

export function listMountedUris() {
    return [...new Set(listPageImages().map((image) => image.props.source.uri))];
}
