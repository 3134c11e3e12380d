import { screen } from '@testing-library/react-native';
import { pressButton } from '@/test/render-app';
import { renderPicker } from '@/test/render-picker';
import { FakeDateTimePicker } from '../fake-date-time-picker';

const value = new Date('2027-01-10T08:30');

async function pressButtons(...names) {
    for (const name of names) await pressButton(name);
}

test('Done confirms the selected day and does not cancel', async () => {
    const { onConfirm, onCancel } = await renderPicker(FakeDateTimePicker, { mode: 'date', value });

    await pressButtons('January 4, 2027', 'Done');

    expect(onConfirm.mock.calls).toEqual([[new Date('2027-01-04T00:00')]]);
    expect(onCancel).not.toHaveBeenCalled();
});

test('Close cancels once', async () => {
    const { onCancel } = await renderPicker(FakeDateTimePicker, { mode: 'date', value });

    await pressButton('Close');

    expect(onCancel).toHaveBeenCalledTimes(1);
});

test('the steppers move the selection by a month and by a year', async () => {
    const { onConfirm } = await renderPicker(FakeDateTimePicker, { mode: 'date', value });

    await pressButtons('Previous year', 'Next month', 'Done');

    expect(onConfirm).toHaveBeenCalledWith(new Date('2026-02-10T00:00'));
});

test('dates after maximumDate are disabled', async () => {
    await renderPicker(FakeDateTimePicker, { mode: 'date', value, maximumDate: value });

    expect(screen.getByRole('button', { name: 'January 11, 2027' })).toBeDisabled();
    expect(screen.getByRole('button', { name: 'Next year' })).toBeDisabled();
});

test('time mode confirms the selected hour, minute and half of the day', async () => {
    const { onConfirm } = await renderPicker(FakeDateTimePicker, { mode: 'time', value });

    await pressButtons('Hour 7', 'Minute 15', 'PM', 'Done');

    expect(onConfirm).toHaveBeenCalledWith(new Date('2027-01-10T19:15'));
});
