import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { DateTimePickerProps } from '@/lib/services/system-services';
import { Button } from './button';
import { Sheet } from './sheet';

interface PickerSheetProps
    extends Pick<DateTimePickerProps, 'title' | 'value' | 'onConfirm' | 'onCancel'> {
    renderPicker: (value: Date, onChange: (value: Date) => void) => ReactNode;
}

/** Holds the value of an inline picker until "Done". */
export function PickerSheet({
    title,
    value: initialValue,
    onConfirm,
    onCancel,
    renderPicker,
}: PickerSheetProps) {
    const { t } = useTranslation();
    const [value, setValue] = useState(initialValue);

    return (
        <Sheet isOpen title={title} onClose={onCancel}>
            {renderPicker(value, setValue)}
            <Button label={t('common.done')} onPress={() => onConfirm(value)} />
        </Sheet>
    );
}
