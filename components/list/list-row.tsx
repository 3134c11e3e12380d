import type { LucideIcon } from 'lucide-react-native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { ActivityIndicator, Pressable, View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';
import { Icon } from '@/components/icon';
import { Text } from '@/components/text';
import { type ListTint, listColors, listTints } from '@/theme/list-colors';
import { useTheme } from '@/theme/theme-scope';

interface RowContentProps {
    icon: LucideIcon;
    tint: ListTint;
    label: string;
    value?: string;
}

function RowContent({
    icon: Glyph,
    tint,
    label,
    value,
    children,
}: RowContentProps & { children?: ReactNode }) {
    return (
        <View className="flex-row items-center gap-3 pl-3.5">
            <View
                aria-hidden
                className="h-[30px] w-[30px] items-center justify-center rounded-[8px]"
                style={{ backgroundColor: listTints[tint] }}
            >
                <Glyph size={18} color={listColors.glyph} />
            </View>
            <View className="min-h-[52px] flex-1 flex-row items-center gap-1.5 border-border border-t py-2 pr-3.5">
                <View className="flex-1 flex-row flex-wrap justify-between gap-x-3">
                    <Text className="shrink">{label}</Text>
                    {value !== undefined && (
                        <Text color="muted" className="shrink">
                            {value}
                        </Text>
                    )}
                </View>
                {children}
            </View>
        </View>
    );
}

interface ListRowProps extends RowContentProps {
    /** Marks a row that opens another screen or a picker. */
    hasChevron?: boolean;
    isLoading?: boolean;
    /** Without it, the row only displays its value. */
    onPress?: () => void;
}

export function ListRow({ hasChevron, isLoading = false, onPress, ...content }: ListRowProps) {
    const { colors } = useTheme();
    if (!onPress) {
        return (
            <View accessible>
                <RowContent {...content} />
            </View>
        );
    }
    return (
        <Pressable
            role="button"
            aria-label={[content.label, content.value].filter(Boolean).join(', ')}
            aria-busy={isLoading}
            disabled={isLoading}
            onPress={() => onPress()}
            className="active:bg-border"
        >
            <RowContent {...content}>
                {isLoading && <ActivityIndicator aria-hidden color={colors.muted} />}
                {hasChevron && <Icon icon={ChevronRight} size={18} color="muted" />}
            </RowContent>
        </Pressable>
    );
}

const THUMB_TRAVEL = 20;

interface ListSwitchRowProps extends RowContentProps {
    isOn: boolean;
    onChange: (isOn: boolean) => void;
}

/** The whole row is the switch, which gives it a full-size touch target. */
export function ListSwitchRow({ isOn, onChange, ...content }: ListSwitchRowProps) {
    const thumbStyle = useAnimatedStyle(() => ({
        transform: [{ translateX: withTiming(isOn ? THUMB_TRAVEL : 0, { duration: 200 }) }],
    }));
    return (
        <Pressable
            role="switch"
            aria-label={content.label}
            aria-checked={isOn}
            onPress={() => onChange(!isOn)}
            className="active:bg-border"
        >
            <RowContent {...content}>
                <View
                    className="w-[51px] rounded-full p-0.5"
                    style={{ backgroundColor: isOn ? listColors.switchOn : listColors.switchOff }}
                >
                    <Animated.View style={thumbStyle}>
                        <View
                            className="h-[27px] w-[27px] rounded-full"
                            style={{ backgroundColor: listColors.switchThumb }}
                        />
                    </Animated.View>
                </View>
            </RowContent>
        </Pressable>
    );
}
