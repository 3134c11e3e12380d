import type { DrawerScreenProps } from '@react-navigation/drawer';
import { useIsFocused } from '@react-navigation/native';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Undo from 'lucide-react-native/icons/undo-2';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '@/components/button';
import { Notice } from '@/components/notice';
import { Screen, ScreenFooter } from '@/components/screen';
import { LimitedAccessBanner } from '@/features/permission';
import { useViewLogFailure } from '@/features/streak';
import { type LocalDate, parseLocalDate, toLocalDate } from '@/lib/dates/local-date';
import { useAndroidBack } from '@/lib/hooks/use-android-back';
import { useToday } from '@/lib/hooks/use-today';
import type { DrawerRoutes } from '@/lib/navigation/routes';
import { useServices } from '@/lib/services/services-context';
import { DayContent } from '../components/day-content';
import { TodayHeader } from '../components/today-header';
import { useChangeEffect } from '../hooks/use-change-effect';
import { getMonthDay } from '../rules/day-matching';

function ViewLogFailureNotice() {
    const { t } = useTranslation();
    const failure = useViewLogFailure();
    return (
        failure && (
            <Notice
                isError
                icon={CircleAlert}
                message={t('memories.error.viewLog')}
                action={{ label: t('common.retry'), onPress: failure.retry }}
            />
        )
    );
}

export function TodayScreen({ route, navigation }: DrawerScreenProps<DrawerRoutes, 'Today'>) {
    const { t } = useTranslation();
    const { DateTimePicker } = useServices();
    const today = useToday();
    const isFocused = useIsFocused();
    const [isPickerOpen, setIsPickerOpen] = useState(false);
    const pickedDate = route.params?.date ?? today;
    const isToday = getMonthDay(pickedDate) === getMonthDay(today);
    const date = isToday ? today : pickedDate;

    function selectDate(selectedDate: LocalDate) {
        setIsPickerOpen(false);
        // Without a date in the route, the screen moves on at midnight.
        const followsToday = getMonthDay(selectedDate) === getMonthDay(today);
        navigation.setParams({ date: followsToday ? undefined : selectedDate });
    }
    const openPicker = () => setIsPickerOpen(true);
    // A date that was picked yesterday must not stand in for the new day's memories.
    useChangeEffect(today, () => selectDate(today));
    useAndroidBack(isFocused && !isToday, () => selectDate(today));

    return (
        <Screen>
            <TodayHeader date={date} isToday={isToday} onChooseDate={openPicker} />
            <View className="gap-2 px-3">
                <LimitedAccessBanner />
                <ViewLogFailureNotice />
            </View>
            <DayContent
                key={`${date} ${today}`}
                selection={{ date, today }}
                onSelectDate={selectDate}
                onChooseDate={openPicker}
            />
            {!isToday && (
                <ScreenFooter>
                    <Button
                        label={t('memories.backToToday')}
                        icon={Undo}
                        onPress={() => selectDate(today)}
                    />
                </ScreenFooter>
            )}
            {isPickerOpen && (
                <DateTimePicker
                    mode="date"
                    title={t('memories.chooseDate')}
                    value={parseLocalDate(date)}
                    onConfirm={(value) => selectDate(toLocalDate(value))}
                    onCancel={() => setIsPickerOpen(false)}
                />
            )}
        </Screen>
    );
}
