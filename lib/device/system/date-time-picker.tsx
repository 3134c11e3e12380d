import InlinePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useEffect, useEffectEvent } from 'react';
import { Platform } from 'react-native';
import { PickerSheet } from '@/components/picker-sheet';
import type { DateTimePickerProps } from '@/lib/services/system-services';
import { useTheme } from '@/theme/theme-scope';

/** iOS has no picker dialog, so the inline picker is presented in a sheet. */
function SheetPicker({ mode, minimumDate, maximumDate, ...sheetProps }: DateTimePickerProps) {
    const { scheme, colors } = useTheme();
    return (
        <PickerSheet
            {...sheetProps}
            renderPicker={(value, onChange) => (
                <InlinePicker
                    mode={mode}
                    display={mode === 'date' ? 'inline' : 'spinner'}
                    value={value}
                    minimumDate={minimumDate}
                    maximumDate={maximumDate}
                    onValueChange={(_event, date) => onChange(date)}
                    accentColor={colors.accent}
                    themeVariant={scheme}
                    style={{ alignSelf: 'center' }}
                />
            )}
        />
    );
}

/** Opens the dialog once: the library's component resets the selection on each render. */
function DialogPicker(props: DateTimePickerProps) {
    const { mode, value, minimumDate, maximumDate } = props;
    const { colors } = useTheme();
    const confirm = useEffectEvent(props.onConfirm);
    const cancel = useEffectEvent(props.onCancel);
    const openDialog = useEffectEvent(() =>
        DateTimePickerAndroid.open({
            mode,
            value,
            minimumDate,
            maximumDate,
            positiveButton: { textColor: colors.accent },
            negativeButton: { textColor: colors.accent },
            onValueChange: (_event, date) => confirm(date),
            onDismiss: () => cancel(),
            onError: () => cancel(),
        })
    );
    useEffect(() => {
        openDialog();
        return () => {
            DateTimePickerAndroid.dismiss(mode);
        };
    }, [mode]);
    return null;
}

export const DateTimePicker = Platform.OS === 'ios' ? SheetPicker : DialogPicker;
