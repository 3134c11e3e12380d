import { type ReactNode, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { DateTimePickerProps } from '@/lib/services/system-services';
import { Button } from './button';
import { Sheet } from './sheet';

interface PickerSheetProps
    extends Pick<DateTimePickerProps, 'title' | 'value' | 'onConfirm' | 'onCancel'> {
    renderPicker: (value: Date, onChange: (value: Date) => void) => ReactNode;
}

/** Holds the value of an inline picker until "Done". Calls `onConfirm` or `onCancel`, once. */
export function PickerSheet({
    title,
    value: initialValue,
    onConfirm,
    onCancel,
    renderPicker,
}: PickerSheetProps) {
    const { t } = useTranslation();
    const [value, setValue] = useState(initialValue);
    // The sheet also reports the dismissal that follows its unmount.
    const isSettled = useRef(false);

    function settlePicker(callback: () => void) {
        if (isSettled.current) return;
        isSettled.current = true;
        callback();
    }

    return (
        <Sheet isOpen title={title} onClose={() => settlePicker(onCancel)}>
            {renderPicker(value, setValue)}
            <Button label={t('common.done')} onPress={() => settlePicker(() => onConfirm(value))} />
        </Sheet>
    );
}
