import { render, screen } from '@testing-library/react-native';
import { useState } from 'react';
import { I18nextProvider } from 'react-i18next';
import { AccessibilityInfo } from 'react-native';
import { i18n } from '@/lib/i18n';
import { performAccessibilityEscape } from '@/test/accessibility-escape';
import { pressButton } from '@/test/render-app';
import { Button } from '../button';
import { Sheet, SheetHost } from '../sheet';

const HIDDEN_TOO = { includeHiddenElements: true };

function SheetOwner({ unmountsOnClose }) {
    const [isOpen, setIsOpen] = useState(false);
    const [count, setCount] = useState(0);
    return (
        <>
            <Button label="Open" onPress={() => setIsOpen(true)} />
            {(isOpen || !unmountsOnClose) && (
                <Sheet isOpen={isOpen} title="Options" onClose={() => setIsOpen(false)}>
                    <Button label={`Count ${count}`} onPress={() => setCount(count + 1)} />
                </Sheet>
            )}
        </>
    );
}

async function openSheet({ unmountsOnClose = false } = {}) {
    jest.useFakeTimers();
    render(
        <I18nextProvider i18n={i18n}>
            <SheetHost>
                <SheetOwner unmountsOnClose={unmountsOnClose} />
            </SheetHost>
        </I18nextProvider>
    );
    await pressButton('Open');
}

test('an open sheet hides the screen behind it from screen readers', async () => {
    await openSheet();

    expect(screen.getByRole('heading', { name: 'Options' })).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Open' })).toBeNull();
});

test('an opening sheet announces its title', async () => {
    await openSheet();

    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith('Options');
});

test('VoiceOver’s escape gesture closes the sheet', async () => {
    await openSheet();

    await performAccessibilityEscape(screen.getByRole('heading', { name: 'Options' }));

    expect(screen.queryByText('Options', HIDDEN_TOO)).toBeNull();
});

test('an open sheet follows changes of its content', async () => {
    await openSheet();

    await pressButton('Count 0');

    expect(screen.getByRole('button', { name: 'Count 1' })).toBeOnTheScreen();
});

describe.each([
    ['sets isOpen to false', false],
    ['unmounts it', true],
])('a sheet whose owner %s', (_name, unmountsOnClose) => {
    test('is removed after Close', async () => {
        await openSheet({ unmountsOnClose });

        await pressButton('Close');

        expect(screen.queryByText('Options', HIDDEN_TOO)).toBeNull();
        expect(screen.getByRole('button', { name: 'Open' })).toBeOnTheScreen();
    });

    test('opens again', async () => {
        await openSheet({ unmountsOnClose });
        await pressButton('Close');

        await pressButton('Open');

        expect(screen.getByRole('heading', { name: 'Options' })).toBeOnTheScreen();
    });
});
