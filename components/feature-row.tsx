import type { LucideIcon } from 'lucide-react-native';
import { View } from 'react-native';
import type { ColorName } from '@/theme/colors';
import { Icon } from './icon';
import { Text } from './text';

interface FeatureRowProps {
    icon: LucideIcon;
    iconColor?: ColorName;
    title: string;
    message: string;
}

/** One point of an explanation: an icon, a title and a sentence or two. */
export function FeatureRow({ icon, iconColor = 'accent', title, message }: FeatureRowProps) {
    return (
        <View accessible className="flex-row gap-4">
            <View className="pt-0.5">
                <Icon icon={icon} size={24} color={iconColor} />
            </View>
            <View className="flex-1">
                <Text weight="semibold">{title}</Text>
                <Text variant="secondary" color="muted">
                    {message}
                </Text>
            </View>
        </View>
    );
}
