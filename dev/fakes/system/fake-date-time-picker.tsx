import { PickerSheet } from '@/components/picker-sheet';
import type { DateTimePickerProps } from '@/lib/services/system-services';
import { DatePanel } from './picker/date-panel';
import { TimePanel } from './picker/time-panel';

export function FakeDateTimePicker({
    mode,
    minimumDate,
    maximumDate,
    ...sheetProps
}: DateTimePickerProps) {
    return (
        <PickerSheet
            {...sheetProps}
            renderPicker={(value, onChange) =>
                mode === 'date' ? (
                    <DatePanel
                        value={value}
                        minimumDate={minimumDate}
                        maximumDate={maximumDate}
                        onChange={onChange}
                    />
                ) : (
                    <TimePanel value={value} onChange={onChange} />
                )
            }
        />
    );
}
