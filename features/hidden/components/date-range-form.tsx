import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import { Button } from '@/components/button';
import { ListGroup } from '@/components/list/list-group';
import { Text } from '@/components/text';
import { formatFullDate } from '@/lib/dates/format-date';
import { type LocalDate, parseLocalDate, toLocalDate } from '@/lib/dates/local-date';
import { useAnnouncement } from '@/lib/hooks/use-announcement';
import { useServices } from '@/lib/services/services-context';
import { formatEntryDates } from '../format-entry-dates';
import { type HiddenEntry, setRangeBound } from '../hidden-entry';
import { useHideMutation } from '../hooks/use-hidden-entries';
import { WriteFailureNotice } from './write-failure-notice';

interface DateFieldProps {
    bound: 'start' | 'end';
    date: LocalDate | undefined;
    onChange(date: LocalDate): void;
}

function DateField({ bound, date, onChange }: DateFieldProps) {
    const { t } = useTranslation();
    const { DateTimePicker } = useServices();
    const [pickerDate, setPickerDate] = useState<Date | null>(null);
    const label = t(`hidden.form.${bound}`);
    const value = date ? formatFullDate(date) : t('hidden.form.choose');
    return (
        <>
            <Pressable
                role="button"
                aria-label={t('hidden.form.dateLabel', { label, date: value })}
                onPress={() => setPickerDate(date ? parseLocalDate(date) : new Date())}
                className="min-h-14 flex-row flex-wrap items-center justify-between gap-x-3 py-2.5 active:opacity-60"
            >
                <Text>{label}</Text>
                <View className="shrink rounded-thumbnail bg-control px-3 py-1.5">
                    <Text color={date ? 'foreground' : 'accent'}>{value}</Text>
                </View>
            </Pressable>
            {pickerDate && (
                <DateTimePicker
                    mode="date"
                    title={t(`hidden.form.${bound}Title`)}
                    value={pickerDate}
                    onCancel={() => setPickerDate(null)}
                    onConfirm={(pickedDate) => {
                        setPickerDate(null);
                        onChange(toLocalDate(pickedDate));
                    }}
                />
            )}
        </>
    );
}

export function DateRangeForm() {
    const { t } = useTranslation();
    const [range, setRange] = useState<HiddenEntry | null>(null);
    const { mutate: hide, isPending, isError, isSuccess, variables } = useHideMutation();
    useAnnouncement(
        isSuccess ? t('hidden.form.done', { dates: formatEntryDates(t, variables) }) : undefined
    );

    function submitRange() {
        if (range) hide(range, { onSuccess: () => setRange(null) });
    }

    return (
        <ListGroup
            title={t('hidden.form.title')}
            footer={t('hidden.form.note')}
            notice={isError && <WriteFailureNotice operation="hide" onRetry={submitRange} />}
        >
            <View className="px-3.5">
                <DateField
                    bound="start"
                    date={range?.startDate}
                    onChange={(date) => setRange(setRangeBound(range, 'start', date))}
                />
                <View className="h-px bg-border" />
                <DateField
                    bound="end"
                    date={range?.endDate}
                    onChange={(date) => setRange(setRangeBound(range, 'end', date))}
                />
                {range && (
                    <Button
                        size="small"
                        label={t('hidden.form.submit')}
                        isLoading={isPending}
                        onPress={submitRange}
                        className="mb-3.5 mt-1"
                    />
                )}
            </View>
        </ListGroup>
    );
}
