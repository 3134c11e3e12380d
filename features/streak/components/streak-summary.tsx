import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Flower } from '@/components/flower/flower';
import { Text } from '@/components/text';
import { mergeClasses } from '@/lib/merge-classes';
import type { Streak } from '../streak-rules';

interface StatisticProps {
    count: number;
    unit: string;
    label: string;
    numberClassName: string;
}

function Statistic({ count, unit, label, numberClassName }: StatisticProps) {
    const { t } = useTranslation();
    return (
        <View
            accessible
            role="group"
            aria-label={label}
            className="max-w-full justify-end py-4 pl-4"
        >
            {/* The number is already larger than the largest text size. */}
            <Text variant="title" maxFontSizeMultiplier={1} className={numberClassName}>
                {t('streak.number', { count })}
            </Text>
            <Text variant="secondary" color="muted">
                {unit}
            </Text>
        </View>
    );
}

export function StreakSummary({ current, longest }: Streak) {
    const { t } = useTranslation();
    return (
        <View className="flex-row flex-wrap gap-3">
            <View className="max-w-full grow-[3] flex-row overflow-hidden rounded-card bg-card">
                <Statistic
                    count={current}
                    unit={t('streak.currentUnit', { count: current })}
                    label={t('streak.currentLabel', { count: current })}
                    numberClassName="text-[60px] leading-[68px] tracking-[-2.5px]"
                />
                {/* The card clips more of the flower as the text takes more width. */}
                <View className="ml-auto w-16 max-w-[100px] grow">
                    <View
                        className={mergeClasses(
                            'absolute -top-3 left-2',
                            current === 0 && 'opacity-20'
                        )}
                    >
                        <Flower size={108} />
                    </View>
                </View>
            </View>
            <View className="grow flex-row rounded-card bg-card pr-4">
                <Statistic
                    count={longest}
                    unit={t('streak.longestUnit')}
                    label={t('streak.longestLabel', { count: longest })}
                    numberClassName="text-[30px] leading-[40px]"
                />
            </View>
        </View>
    );
}
