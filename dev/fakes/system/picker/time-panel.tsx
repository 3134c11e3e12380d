import { set } from 'date-fns/set';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from '@/components/text';
import { formatTime } from '@/lib/dates/format-date';
import { Option } from './option';

const HOURS = Array.from({ length: 12 }, (_, index) => index + 1);
const MINUTES = Array.from({ length: 12 }, (_, index) => index * 5);
const PERIODS = [
    { name: 'AM', startHour: 0 },
    { name: 'PM', startHour: 12 },
];

function OptionGroup({ title, children }: { title: string; children: ReactNode }) {
    return (
        <View>
            <Text variant="caption" weight="semibold" color="muted" style={styles.groupTitle}>
                {title}
            </Text>
            <View style={styles.options}>{children}</View>
        </View>
    );
}

export function TimePanel({ value, onChange }: { value: Date; onChange: (value: Date) => void }) {
    const hourInPeriod = value.getHours() % 12;
    const periodStartHour = value.getHours() - hourInPeriod;
    const setHours = (hours: number) => onChange(set(value, { hours }));

    return (
        <>
            <View style={styles.summary}>
                <Text variant="title" style={styles.time}>
                    {formatTime(value)}
                </Text>
                <View style={styles.periods}>
                    {PERIODS.map(({ name, startHour }) => (
                        <View key={name} style={styles.period}>
                            <Option
                                text={name}
                                label={name}
                                isSelected={startHour === periodStartHour}
                                onPress={() => setHours(startHour + hourInPeriod)}
                            />
                        </View>
                    ))}
                </View>
            </View>
            <OptionGroup title="Hour">
                {HOURS.map((hour) => (
                    <View key={hour} style={styles.option}>
                        <Option
                            text={hour}
                            label={`Hour ${hour}`}
                            isSelected={hour % 12 === hourInPeriod}
                            onPress={() => setHours(periodStartHour + (hour % 12))}
                        />
                    </View>
                ))}
            </OptionGroup>
            <OptionGroup title="Minute">
                {MINUTES.map((minutes) => (
                    <View key={minutes} style={styles.option}>
                        <Option
                            text={String(minutes).padStart(2, '0')}
                            label={`Minute ${minutes}`}
                            isSelected={minutes === value.getMinutes()}
                            onPress={() => onChange(set(value, { minutes }))}
                        />
                    </View>
                ))}
            </OptionGroup>
        </>
    );
}

const styles = StyleSheet.create({
    summary: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: 4 },
    time: { flexGrow: 1, paddingHorizontal: 4 },
    periods: { flexDirection: 'row', gap: 4 },
    period: { minWidth: 64 },
    groupTitle: { padding: 4 },
    options: { flexDirection: 'row', flexWrap: 'wrap' },
    option: { width: '16.66%' },
});
