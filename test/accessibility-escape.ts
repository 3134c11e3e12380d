import { act } from '@testing-library/react-native';
import { advanceTime } from './render-app';

/** Sends VoiceOver's escape gesture up from `element`, past the views that Fabric may flatten. */
export async function performAccessibilityEscape(element) {
    let view = element;
    while (view && !(view.props.onAccessibilityEscape && view.props.collapsable === false)) {
        view = view.parent;
    }
    act(() => view?.props.onAccessibilityEscape());
    await advanceTime();
}
