import { useNavigation } from '@react-navigation/native';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { useTranslation } from 'react-i18next';
import { Pressable, useWindowDimensions, View } from 'react-native';
import { Flower } from '@/components/flower/flower';
import { DrawerHeaderBar } from '@/components/header';
import { Icon } from '@/components/icon';
import { Text } from '@/components/text';
import { useStreak } from '@/features/streak';
import { formatMonthDay, formatShortMonthDay } from '@/lib/dates/format-date';
import type { LocalDate } from '@/lib/dates/local-date';

/** The width in points of everything beside the date, and of one character of the date. */
const CONTROLS_WIDTH = 205;
const CHARACTER_WIDTH = 15;

function StreakChip() {
    const { t } = useTranslation();
    const navigation = useNavigation();
    const count = useStreak()?.current ?? 0;
    return (
        <Pressable
            role="button"
            aria-label={t('memories.streakButton', { count })}
            onPress={() => navigation.navigate('Main', { screen: 'Streak' })}
            className="min-h-11 flex-row items-center gap-1.5 rounded-full bg-control pr-3.5 pl-3 active:opacity-60"
        >
            <Flower size={24} />
            <Text weight="bold" maxFontSizeMultiplier={1} className="text-[17px] leading-[24px]">
                {count}
            </Text>
        </Pressable>
    );
}

interface TodayHeaderProps {
    date: LocalDate;
    isToday: boolean;
    onChooseDate: () => void;
}

export function TodayHeader({ date, isToday, onChooseDate }: TodayHeaderProps) {
    const { t } = useTranslation();
    const monthDay = formatMonthDay(date);
    const fitsFullMonth =
        useWindowDimensions().width >= CONTROLS_WIDTH + monthDay.length * CHARACTER_WIDTH;
    return (
        <DrawerHeaderBar>
            <Pressable
                role="button"
                aria-label={t('memories.dateButton', { date: monthDay })}
                onPress={onChooseDate}
                className="flex-1 active:opacity-60"
            >
                <Text variant="caption" weight="semibold" color={isToday ? 'muted' : 'accent'}>
                    {t(isToday ? 'memories.onThisDay' : 'memories.anotherDay')}
                </Text>
                <View className="flex-row items-center gap-1">
                    <Text
                        role="heading"
                        variant="title"
                        numberOfLines={1}
                        adjustsFontSizeToFit
                        maxFontSizeMultiplier={1}
                        className="shrink text-[28px] leading-[34px]"
                    >
                        {fitsFullMonth ? monthDay : formatShortMonthDay(date)}
                    </Text>
                    <Icon icon={ChevronDown} size={18} color="muted" />
                </View>
            </Pressable>
            <StreakChip />
        </DrawerHeaderBar>
    );
}
