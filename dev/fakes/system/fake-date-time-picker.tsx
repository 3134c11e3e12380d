import type { DateTimePickerProps } from '@/lib/services/system-services';

export function FakeDateTimePicker(_props: DateTimePickerProps) {
    return null;
}
