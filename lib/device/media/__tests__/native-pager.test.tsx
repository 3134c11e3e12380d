import { fireEvent, render, screen } from '@testing-library/react-native';
import { View } from 'react-native';
import { Commands } from 'react-native-pager-view/src/PagerViewNativeComponent';
import { NativePager } from '../native-pager';

jest.mock('react-native-pager-view', () => require('react-native-pager-view/src'));
jest.mock('react-native-pager-view/src/PagerViewNativeComponent', () => ({
    __esModule: true,
    default: require('react-native').View,
    Commands: { setPageWithoutAnimation: jest.fn() },
}));

const onIndexChange = jest.fn();
const onScrollingChange = jest.fn();

function createPager(props) {
    return (
        <NativePager isScrollEnabled {...{ onIndexChange, onScrollingChange }} {...props}>
            {['a', 'b', 'c'].map((key) => (
                <View key={key} />
            ))}
        </NativePager>
    );
}

function selectNativePage(position) {
    fireEvent(screen.root, 'pageSelected', { nativeEvent: { position } });
}

beforeEach(() => jest.clearAllMocks());

test('passes the first index and the scroll lock to the native view', () => {
    render(createPager({ index: 1, isScrollEnabled: false }));

    expect(screen.root.props).toMatchObject({ initialPage: 1, scrollEnabled: false });
});

test('reports a swipe and does not move the native view for it', () => {
    render(createPager({ index: 1 }));

    selectNativePage(2);
    screen.rerender(createPager({ index: 2 }));

    expect(onIndexChange.mock.calls).toEqual([[2]]);
    expect(Commands.setPageWithoutAnimation).not.toHaveBeenCalled();
});

test('moves the native view to an index that it did not report', () => {
    render(createPager({ index: 1 }));

    screen.rerender(createPager({ index: 0 }));

    expect(Commands.setPageWithoutAnimation.mock.calls.map(([, index]) => index)).toEqual([0]);
});

test('ignores the event that Android sends for the initial page', () => {
    render(createPager({ index: 1 }));

    selectNativePage(1);

    expect(onIndexChange).not.toHaveBeenCalled();
});

test.each([
    ['dragging', true],
    ['settling', true],
    ['idle', false],
])('reports the state %s as isScrolling %s', (pageScrollState, expected) => {
    render(createPager({ index: 1 }));

    fireEvent(screen.root, 'pageScrollStateChanged', { nativeEvent: { pageScrollState } });

    expect(onScrollingChange).toHaveBeenCalledWith(expected);
});
