import { render } from '@testing-library/react-native';
import { useState } from 'react';
import { I18nextProvider } from 'react-i18next';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SheetHost } from '@/components/sheet';
import { i18n } from '@/lib/i18n';
import { advanceTime } from './render-app';

/** Mounts `Picker` until it confirms or cancels, as a screen does. */
export async function renderPicker(Picker, props) {
    jest.useFakeTimers();
    const onConfirm = jest.fn();
    const onCancel = jest.fn();

    function Host() {
        const [isOpen, setIsOpen] = useState(true);
        const closeAfter =
            (callback) =>
            (...parameters) => {
                callback(...parameters);
                setIsOpen(false);
            };
        return (
            isOpen && (
                <Picker
                    title="Choose"
                    onConfirm={closeAfter(onConfirm)}
                    onCancel={closeAfter(onCancel)}
                    {...props}
                />
            )
        );
    }

    const createTree = () => (
        <I18nextProvider i18n={i18n}>
            <GestureHandlerRootView>
                <SheetHost>
                    <Host />
                </SheetHost>
            </GestureHandlerRootView>
        </I18nextProvider>
    );
    const { rerender, unmount } = render(createTree());
    await advanceTime();
    return { onConfirm, onCancel, unmount, rerender: () => rerender(createTree()) };
}
