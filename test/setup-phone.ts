import 'react-native-gesture-handler/jestSetup';

jest.mock('react-native-worklets', () => require('react-native-worklets/src/mock'));
jest.mock(
    'react-native-safe-area-context',
    () => require('react-native-safe-area-context/jest/mock').default
);
// FlashList measures its views natively; these sizes describe a 390×844 phone.
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => {
    const viewport = { x: 0, y: 0, width: 390, height: 844 };
    return {
        ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
        measureParentSize: () => viewport,
        measureFirstChildLayout: () => viewport,
        measureItemLayout: () => ({ ...viewport, height: 300 }),
    };
});
// React Native warns when the drawer library reads its deprecated InteractionManager export.
jest.mock('react-native/Libraries/Utilities/warnOnce', () => ({ __esModule: true, default() {} }));
require('react-native-reanimated').setUpTests();

const { Dimensions, View } = require('react-native');
const PHONE_SIZE = { width: 390, height: 844, scale: 3, fontScale: 1 };
Dimensions.set({ window: PHONE_SIZE, screen: PHONE_SIZE });
View.prototype.getBoundingClientRect = () => ({ x: 12, y: 120, width: 180, height: 180 });
