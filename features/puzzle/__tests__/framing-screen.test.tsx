import { act, fireEvent, screen } from '@testing-library/react-native';
import { Profiler } from 'react';
import { AccessibilityInfo } from 'react-native';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import { getFrame, openFramingScreen } from '@/test/ordering';
import { advanceTime, pressButton } from '@/test/render-app';

const CANVAS_CENTER = { x: 225, y: 200 };
/** The first crop of the default photo is 3780×3024 at (126, 0). */
const TOP_LEFT_CORNER = { x: 36.6, y: 48.8 };

const getNextButton = () => screen.getByRole('button', { name: 'Next' });

async function pinchFrame(scale) {
    fireGestureHandler(getByGestureTestId('crop-pinch'), [
        { state: State.BEGAN, scale: 1 },
        { state: State.ACTIVE, scale: 1 },
        { scale },
        { state: State.END, scale },
    ]);
    await advanceTime();
}

async function dragFrame(origin, translationX, translationY) {
    fireGestureHandler(getByGestureTestId('crop-pan'), [
        { state: State.BEGAN, ...origin },
        { state: State.ACTIVE, translationX: 0, translationY: 0 },
        { translationX, translationY },
        { state: State.END, translationX, translationY },
    ]);
    await advanceTime();
}

async function performAction(actionName) {
    fireEvent(getFrame(), 'accessibilityAction', { nativeEvent: { actionName } });
    await advanceTime();
}

function expectFrame(text) {
    expect(getFrame()).toHaveAccessibilityValue({ text });
}

test('framing starts with the largest centered crop', async () => {
    await openFramingScreen();

    expectFrame('3780 by 3024 pixels, 3% from the left, 0% from the top');
    expect(screen.getByText('Will print sharply at 20 × 16 in')).toBeOnTheScreen();
});

test('acceptance check 8: at 1000 pieces, a crop below 4050×3000 disables Next', async () => {
    await openFramingScreen({ pieces: 1000, photo: { width: 5712, height: 4284 } });
    await pinchFrame(4050 / 5712);
    expect(getNextButton()).toBeEnabled();

    await pinchFrame(4049 / 4050);

    expect(getNextButton()).toBeDisabled();
});

test('acceptance check 8: at 500 pieces, shrinking a 4032×3024 crop disables Next', async () => {
    await openFramingScreen();

    await pinchFrame(0.75);

    expect(getNextButton()).toBeDisabled();
    expect(screen.getByText('Would print blurry. Enlarge the frame.')).toBeOnTheScreen();
});

test('crossing the minimum is felt and announced', async () => {
    const { device } = await openFramingScreen();

    await pinchFrame(0.75);

    expect(device.getState().playedHaptics.at(-1)).toBe('impact');
    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith(
        'Would print blurry. Enlarge the frame.'
    );
});

test('dragging from the middle moves the frame', async () => {
    await openFramingScreen();

    await dragFrame(CANVAS_CENTER, -50, 0);

    expectFrame('3780 by 3024 pixels, 0% from the left, 0% from the top');
});

test('dragging from a corner resizes the frame', async () => {
    await openFramingScreen();

    await dragFrame(TOP_LEFT_CORNER, 50, 40);

    expectFrame('3280 by 2624 pixels, 16% from the left, 13% from the top');
});

test('a drag renders nothing until it ends', async () => {
    const onRender = jest.fn();
    const wrapper = ({ children }) => (
        <Profiler id="app" onRender={onRender}>
            {children}
        </Profiler>
    );
    await openFramingScreen({ wrapper });
    await advanceTime(3000);
    const { handlers } = getByGestureTestId('crop-pan');
    onRender.mockClear();

    handlers.onBegin(TOP_LEFT_CORNER);
    for (let frameIndex = 0; frameIndex < 50; frameIndex++) {
        await act(async () => {
            handlers.onChange({ changeX: 1, changeY: 0.8, numberOfPointers: 1 });
            await jest.advanceTimersByTimeAsync(16);
        });
    }

    expect(onRender).not.toHaveBeenCalled();
    handlers.onEnd();
    await advanceTime();
    expectFrame(/^3280 by 2624 pixels/);
});

test('the scrim clips, so that iOS draws no bitmap for it during a drag', async () => {
    await openFramingScreen();

    expect(screen.getByTestId('crop-scrim')).toHaveStyle({ overflow: 'hidden' });
});

test('Next is disabled during a pinch, as soon as it crosses the minimum', async () => {
    await openFramingScreen();

    getByGestureTestId('crop-pinch').handlers.onChange({ scaleChange: 0.75 });
    await advanceTime();

    expect(getNextButton()).toBeDisabled();
});

test('Rotate switches to the largest portrait crop', async () => {
    await openFramingScreen();

    await pressButton('Rotate');

    expectFrame('2419 by 3024 pixels, 20% from the left, 0% from the top');
    expect(screen.getByText('Will print sharply at 16 × 20 in')).toBeOnTheScreen();
});

test('an orientation that cannot be sharp says to rotate back', async () => {
    await openFramingScreen({ pieces: 1000, photo: { width: 5600, height: 3150 } });

    await pressButton('Rotate');

    expect(screen.getByText('Would be blurry in portrait. Rotate back.')).toBeOnTheScreen();
    expect(getNextButton()).toBeDisabled();
});

test('the buttons resize the frame without a gesture', async () => {
    await openFramingScreen();

    await pressButton('Make the frame smaller');
    expectFrame(/^3436 by 2749 pixels/);

    await pressButton('Make the frame larger');
    expectFrame(/^3780 by 3024 pixels/);
});

test('a screen reader resizes and moves the frame', async () => {
    await openFramingScreen();

    for (const actionName of ['decrement', 'moveRight', 'moveUp']) await performAction(actionName);

    expectFrame('3436 by 2749 pixels, 12% from the left, 0% from the top');
});
