import { fireEvent, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { pressButton } from '@/test/render-app';
import { renderPicker } from '@/test/render-picker';
import { DateTimePicker } from '../date-time-picker';

const mockDialog = { open: jest.fn(), dismiss: jest.fn() };
jest.mock('@react-native-community/datetimepicker/src/specs/NativeModuleDatePicker', () => ({
    open: (options) => mockDialog.open(options),
    dismiss: () => mockDialog.dismiss(),
}));
jest.mock('@react-native-community/datetimepicker/src/specs/NativeModuleTimePicker', () => ({}));
jest.mock(
    '@react-native-community/datetimepicker/src/specs/NativeModuleMaterialDatePicker',
    () => ({})
);
jest.mock(
    '@react-native-community/datetimepicker/src/specs/NativeModuleMaterialTimePicker',
    () => ({})
);

const value = new Date('2027-01-10T08:30');
const pickedValue = new Date('2021-06-05T08:30');
const props = { mode: 'date', value, maximumDate: value };

function describeSheet() {
    const getNativePicker = () => screen.root.findByType('RNDateTimePicker');
    const pickValue = () =>
        fireEvent(getNativePicker(), 'change', {
            nativeEvent: { timestamp: pickedValue.getTime() },
        });

    test('shows the inline calendar with the value and bounds', async () => {
        await renderPicker(DateTimePicker, props);

        expect(getNativePicker().props).toMatchObject({
            displayIOS: 'inline',
            date: value.getTime(),
            maximumDate: value.getTime(),
        });
    });

    test('shows wheels in time mode', async () => {
        await renderPicker(DateTimePicker, { mode: 'time', value });

        expect(getNativePicker().props).toMatchObject({ mode: 'time', displayIOS: 'spinner' });
    });

    test('Done confirms the picked value', async () => {
        const { onConfirm } = await renderPicker(DateTimePicker, props);

        pickValue();
        await pressButton('Done');

        expect(onConfirm.mock.calls).toEqual([[pickedValue]]);
    });

    test('Close discards the picked value', async () => {
        const { onConfirm, onCancel } = await renderPicker(DateTimePicker, props);

        pickValue();
        await pressButton('Close');

        expect(onConfirm).not.toHaveBeenCalled();
        expect(onCancel).toHaveBeenCalledTimes(1);
    });
}

function describeDialog() {
    beforeEach(() => {
        jest.clearAllMocks();
        mockDialog.open.mockReturnValue(new Promise(() => {}));
    });

    test('opens one dialog with the value and bounds, also after a render', async () => {
        const { rerender } = await renderPicker(DateTimePicker, props);

        rerender();

        expect(mockDialog.open.mock.calls).toEqual([
            [expect.objectContaining({ value: value.getTime(), maximumDate: value.getTime() })],
        ]);
    });

    test('OK confirms the picked value', async () => {
        mockDialog.open.mockResolvedValue({
            action: 'dateSetAction',
            timestamp: pickedValue.getTime(),
        });

        const { onConfirm } = await renderPicker(DateTimePicker, props);

        expect(onConfirm.mock.calls).toEqual([[pickedValue]]);
    });

    test('a dismissal cancels', async () => {
        mockDialog.open.mockResolvedValue({ action: 'dismissedAction' });

        const { onCancel } = await renderPicker(DateTimePicker, props);

        expect(onCancel).toHaveBeenCalledTimes(1);
    });

    test('a dialog that fails to open cancels', async () => {
        mockDialog.open.mockRejectedValue(new Error('Not attached to an Activity'));

        const { onCancel } = await renderPicker(DateTimePicker, props);

        expect(onCancel).toHaveBeenCalledTimes(1);
    });

    test('unmounting closes the dialog', async () => {
        const { unmount } = await renderPicker(DateTimePicker, props);

        unmount();

        expect(mockDialog.dismiss).toHaveBeenCalledTimes(1);
    });
}

describe(`the ${Platform.OS} picker`, Platform.OS === 'ios' ? describeSheet : describeDialog);
