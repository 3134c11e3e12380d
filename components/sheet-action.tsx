import type { LucideIcon } from 'lucide-react-native';
import { ActivityIndicator, Pressable, View } from 'react-native';
import { useTheme } from '@/theme/theme-scope';
import { Icon } from './icon';
import { Text } from './text';

interface SheetActionProps {
    icon: LucideIcon;
    label: string;
    description?: string;
    isLoading?: boolean;
    onPress: () => void;
}

/** One entry of a menu in a sheet. */
export function SheetAction({
    icon,
    label,
    description,
    isLoading = false,
    onPress,
}: SheetActionProps) {
    const { colors } = useTheme();
    return (
        <Pressable
            role="button"
            aria-label={label}
            accessibilityHint={description}
            aria-busy={isLoading}
            disabled={isLoading}
            onPress={onPress}
            className="min-h-14 flex-row items-center gap-3.5 rounded-card bg-control px-4 py-3 active:opacity-70"
        >
            <Icon icon={icon} size={22} />
            <View className="flex-1">
                <Text weight="semibold">{label}</Text>
                {description !== undefined && (
                    <Text variant="caption" color="muted">
                        {description}
                    </Text>
                )}
            </View>
            {isLoading && <ActivityIndicator aria-hidden color={colors.muted} />}
        </Pressable>
    );
}
