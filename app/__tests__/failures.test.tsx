import { screen } from '@testing-library/react-native';
import { pressButton, renderApp } from '@/test/render-app';
import { openEmptyDatabase } from '@/test/test-database';

function ThrowingPicker() {
    throw new Error('Injected render error');
}

test('Retry starts the app after a failed migration', async () => {
    const database = await openEmptyDatabase();
    database.failurePattern = /CREATE TABLE/;
    await renderApp({ database });
    expect(screen.getByText('Couldn’t open your saved data')).toBeOnTheScreen();

    database.failurePattern = null;
    await pressButton('Retry');

    expect(screen.getByRole('heading', { name: 'January 10' })).toBeOnTheScreen();
});

test('Retry restarts the app after a render error', async () => {
    const consoleError = jest.spyOn(console, 'error').mockImplementation(() => {});
    await renderApp({ services: { DateTimePicker: ThrowingPicker } });
    await pressButton('Choose a date');
    expect(screen.getByText('Something went wrong')).toBeOnTheScreen();

    await pressButton('Retry');

    expect(screen.getByRole('heading', { name: 'January 10' })).toBeOnTheScreen();
    consoleError.mockRestore();
});
